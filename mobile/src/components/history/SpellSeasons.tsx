import { formOf } from '@cantera/domain/history/seasons';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { EntryForm } from '../../hooks/useEntryForm';
import { useEntryWording } from '../../hooks/useEntryWording';
import { useCareerTexts } from '../../i18n/career';
import { useEntryTexts } from '../../i18n/history-entry';
import { space } from '../../theme';
import { SwitchField } from '../form/SwitchField';
import { useFieldFault } from '../form/useFieldFault';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { SeasonBox } from './SeasonBox';

/** The start and end of a spell, with how they will be read. */
export function SpellSeasons({ form }: { form: EntryForm }): ReactElement {
  const t = useEntryTexts();
  const career = useCareerTexts();
  const wording = useEntryWording();
  const { values, spread, reading } = form;
  const start = form.field('season');
  const endError = form.field('endSeason').error;
  const error = start.error ?? endError;
  const read = reading.faults.season || reading.faults.endSeason ? undefined : reading.facts;
  const retyped = read && (read.season !== values.season || (read.endSeason ?? '') !== values.endSeason);
  const ref = useFieldFault(t('seasons'), error);
  // "Clausura 2025" does not fit in half a phone's width.
  const box = read && formOf(read.season) === 'tournament' ? styles.whole : styles.half;
  return (
    <View ref={ref} style={styles.seasons}>
      <Row wrap>
        <View style={box}>
          <SeasonBox
            label={t('from')}
            value={start.value}
            onChange={start.onChange}
            invalid={Boolean(start.error)}
            like={read?.season}
          />
        </View>
        <View style={box}>
          <SeasonBox
            label={t('to')}
            value={spread.endSeason}
            placeholder={spread.current ? career('present') : read?.season}
            invalid={Boolean(endError)}
            like={read?.season}
            onChange={(endSeason) => form.change({ season: spread.season, endSeason, current: false })}
          />
        </View>
      </Row>
      <Text variant="small" ink={error ? 'error' : 'muted'} role={error ? 'alert' : undefined}>
        {error ?? (retyped ? t('readAs', { seasons: wording.seasons(read) }) : t('seasonHint'))}
      </Text>
      <SwitchField
        label={t('current')}
        value={spread.current}
        onChange={(current) =>
          form.change({ season: spread.season, endSeason: '', current, currentBySeason: false })
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  seasons: { gap: space.sm },
  half: { flexGrow: 1, flexBasis: 140 },
  whole: { flexGrow: 1, flexBasis: 200 },
});
