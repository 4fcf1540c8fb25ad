import { latestSpell } from '@cantera/domain/history/career';
import { halfOf, hasBegun } from '@cantera/domain/history/seasons';
import { latestLines, statLineKey } from '@cantera/domain/history/stat-lines';
import type { ProfilePage } from '@cantera/domain/profiles/replies';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useEntryWording } from '../../hooks/useEntryWording';
import { useStatWording } from '../../hooks/useStatWording';
import { useCareerTexts } from '../../i18n/career';
import { palette } from '../../theme';
import { deviceDate } from '../../utils/plain-date';
import { dotted } from '../../utils/text';
import { Column, Row } from '../ui/Layout';
import { Panel } from '../ui/Panel';
import { Text } from '../ui/Text';
import { CareerFigures } from './CareerFigures';
import { Emblem } from './Emblem';
import { CareerMarks, Marks } from './Marks';
import { StatTiles } from './StatFigures';

/** What fits on the first screen: two rows of three figures. */
const ROWS = 2;
const FIGURES_A_ROW = 3;

/** What a scout wants first: the current club, the career in one line, and the latest season's figures. */
export function CareerGlance({ profile }: { profile: ProfilePage }): ReactElement | null {
  const t = useCareerTexts();
  const wording = useEntryWording();
  const statWording = useStatWording();
  const { history, stats, sport, career, accountType } = profile;
  const today = deviceDate();
  const spell = useMemo(() => latestSpell(history, halfOf(today)), [history, today]);
  const next = history.find((entry) => entry.spellType === 'team' && !hasBegun(entry, today));
  const latest = useMemo(
    () => (accountType === 'player' ? latestLines(stats, history, sport).slice(0, ROWS) : []),
    [accountType, stats, history, sport],
  );
  const hasCareer = career && career.since !== null;
  if (!hasCareer && latest.length === 0) return null;
  // The club's own marks say it all, unless another entry has more.
  const addsMarks =
    !spell ||
    (career?.confirmed && spell.confirmation !== 'confirmed') ||
    (career?.federated && !spell.federated);
  return (
    <Panel role="group" aria-label={t('glance')} style={styles.panel}>
      {spell && (
        <Row style={styles.club}>
          <Emblem entry={spell} size={48} />
          <Column grow gap="none">
            <Text variant="tag" ink={spell.current ? 'accentText' : 'muted'}>
              {t(spell.current ? 'currentClub' : 'lastClub')}
            </Text>
            <Text variant="heading" numberOfLines={2}>
              {spell.name}
            </Text>
            <Text variant="caption" ink="muted" numberOfLines={2}>
              {dotted(wording.seasons(spell), wording.details(spell, sport))}
            </Text>
            <Marks entry={spell} />
          </Column>
        </Row>
      )}
      {next && (
        <Text variant="small" ink="muted" numberOfLines={2}>
          {`${t('nextClub')}: ${dotted(next.name, next.season)}`}
        </Text>
      )}
      {hasCareer && (
        <Column gap="none">
          <CareerFigures career={career} />
          {addsMarks && <CareerMarks career={career} />}
        </Column>
      )}
      {hasCareer && latest.length > 0 && <View style={styles.rule} />}
      {latest.map(({ line, spell: club }) => (
        <StatTiles
          key={statLineKey(line)}
          line={line}
          title={dotted(statWording.title(line, sport), club?.name)}
          most={(ROWS * FIGURES_A_ROW) / latest.length}
        />
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 12 },
  club: { gap: 12, alignItems: 'flex-start' },
  rule: { height: 1, backgroundColor: palette.hairline },
});
