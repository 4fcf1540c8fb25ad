import type { Sport } from '@cantera/domain/catalog/enums';
import { catalogOf, type Metric } from '@cantera/domain/catalog/sports';
import type { StatValue } from '@cantera/domain/history/replies';
import { SeasonStatsInput } from '@cantera/domain/history/stat-inputs';
import { SEASON_FAULTS } from '@cantera/domain/history/season-faults';
import { readOneSeason } from '@cantera/domain/history/season-reader';
import { statValueFault } from '@cantera/domain/history/stat-rules';
import type { FieldFaults } from '@cantera/domain/input/check';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCatalog } from '../../hooks/useCatalog';
import { useErrorToast } from '../../hooks/useErrorMessage';
import { useForm } from '../../hooks/useForm';
import { useEntryOwner, useHistoryCache } from '../../hooks/useHistory';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useCareerTexts } from '../../i18n/career';
import { useCommonTexts } from '../../i18n/common';
import { useEditorTexts } from '../../i18n/history-editor';
import { useEntryTexts } from '../../i18n/history-entry';
import { putSeasonStats } from '../../services/history';
import { flashMessage } from '../../store/overlays';
import { SubmitButton } from '../form/SubmitButton';
import { TextField } from '../form/TextField';
import { Screen } from '../layout/Screen';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { SeasonBox } from './SeasonBox';
import type { StatSeason } from './timeline-rows';

/** The season, and each metric's text under its code. `values` is empty: it only satisfies the input class. */
type Typed = Record<string, string | never[]> & { season: string };

interface Props {
  sport: Sport;
  season: string;
  /** Absent for a new season. */
  edited?: StatSeason;
  seasons: StatSeason[];
}

const valuesIn = (season?: StatSeason): StatValue[] =>
  season?.stats.map(({ metricCode, value }) => ({ metricCode, value })) ?? [];

export function SeasonStatsForm({ sport, season, edited, seasons }: Props): ReactElement {
  const t = useEditorTexts();
  const career = useCareerTexts();
  const fields = useEntryTexts();
  const common = useCommonTexts();
  const labels = useCatalog();
  const navigation = useNavigation();
  const cache = useHistoryCache();
  const showError = useErrorToast();
  const { today } = useEntryOwner();
  const [finished, setFinished] = useState(false);
  const { metrics } = catalogOf(sport);

  const figuresIn = (typed: Typed): { metric: Metric; value: number }[] =>
    metrics.flatMap((metric) => {
      const text = String(typed[metric.code] ?? '').trim();
      return text ? [{ metric, value: Number(text.replace(',', '.')) }] : [];
    });
  const takenBy = (typed: Typed): StatSeason | undefined => {
    const read = readOneSeason(typed.season, today);
    return edited || read.fault
      ? undefined
      : seasons.find((other) => other.sport === sport && other.season === read.season);
  };
  const put = (label: string, values: StatValue[]): Promise<void> =>
    putSeasonStats({ sport, season: label, values }).then(cache.putStats);

  const form = useForm<SeasonStatsInput, Typed>({
    inputClass: SeasonStatsInput,
    initialValues: {
      ...Object.fromEntries(valuesIn(edited).map(({ metricCode, value }) => [metricCode, String(value)])),
      season,
      values: [],
    },
    moreFaults: (_, typed) => {
      const { fault } = readOneSeason(typed.season, today);
      const faults: FieldFaults = fault ? { season: SEASON_FAULTS[fault] } : {};
      for (const { metric, value } of figuresIn(typed)) {
        const valueFault = statValueFault(metric, value);
        if (valueFault) faults[metric.code] = valueFault;
      }
      return faults;
    },
    onSubmit: async (_, typed) => {
      const given = figuresIn(typed).map(({ metric, value }) => ({ metricCode: metric.code, value }));
      const kept = valuesIn(takenBy(typed)).filter(
        (old) => !given.some(({ metricCode }) => metricCode === old.metricCode),
      );
      await put(typed.season, [...kept, ...given]);
      flashMessage({ message: t('saved') });
      setFinished(true);
    },
  });
  useLeaveGuard(form.unsaved && !finished);
  useEffect(() => {
    if (finished) navigation.goBack();
  }, [finished, navigation]);

  async function remove(): Promise<void> {
    await put(season, []);
    flashMessage({
      message: t('deleted', { name: season }),
      action: { label: t('undo'), onPress: () => void put(season, valuesIn(edited)).catch(showError) },
    });
    setFinished(true);
  }

  const taken = takenBy(form.values);
  return (
    <Screen
      scroll
      title={edited ? season : career('stats')}
      actions={
        edited && (
          <IconButton
            icon="trash-outline"
            ink="error"
            label={common('delete')}
            onPress={() => void remove().catch(showError)}
          />
        )
      }
      footer={
        <SubmitButton form={form} label={common('save')} disabled={figuresIn(form.values).length === 0} />
      }
    >
      {!edited && <SeasonBox label={fields('season')} like={form.values.season} {...form.field('season')} />}
      <Notice message={taken && t('seasonTaken', { season: taken.season })} />
      <Text variant="small" ink="muted">
        {t('statsHint')}
      </Text>
      <Row wrap gap="md" style={styles.metrics}>
        {metrics.map((metric) => {
          const field = form.field(metric.code);
          return (
            <View key={metric.code} style={styles.metric}>
              <TextField
                {...field}
                value={String(field.value ?? '')}
                label={labels.term(metric)}
                placeholder={metric.unit}
                inputMode={metric.min < 0 ? 'text' : metric.decimals > 0 ? 'decimal' : 'numeric'}
              />
            </View>
          );
        })}
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({
  metrics: { alignItems: 'flex-end' },
  metric: { flexGrow: 1, flexBasis: '45%' },
});
