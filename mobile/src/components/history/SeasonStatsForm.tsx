import { catalogOf } from '@cantera/domain/catalog/sports';
import type { StatLine } from '@cantera/domain/history/replies';
import { SeasonStatsInput } from '@cantera/domain/history/stat-inputs';
import { statLineKey, statLinesOf } from '@cantera/domain/history/stat-lines';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCatalog } from '../../hooks/useCatalog';
import { useEntryWording } from '../../hooks/useEntryWording';
import { useErrorToast } from '../../hooks/useErrorMessage';
import { useForm } from '../../hooks/useForm';
import { useHistoryCache } from '../../hooks/useHistory';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useLocale } from '../../hooks/useLocale';
import { useCareerTexts } from '../../i18n/career';
import { useCommonTexts } from '../../i18n/common';
import { useEditorTexts } from '../../i18n/history-editor';
import { useEntryTexts } from '../../i18n/history-entry';
import { fetchStats, putStatLine } from '../../services/history';
import { flashMessage } from '../../store/overlays';
import { dotted } from '../../utils/text';
import { ChoiceField } from '../form/ChoiceField';
import { SubmitButton } from '../form/SubmitButton';
import { SwitchField } from '../form/SwitchField';
import { TextField } from '../form/TextField';
import { Screen } from '../layout/Screen';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { Emblem } from './Emblem';
import { EntrySummary } from './EntrySummary';
import { SeasonBox } from './SeasonBox';
import { figureTexts, readStatDraft, withUntouched, type StatContext, type StatValues } from './stat-draft';

/** `season` is the one to start with. */
export function SeasonStatsForm({ season, ...context }: StatContext & { season: string }): ReactElement {
  const t = useEditorTexts();
  const career = useCareerTexts();
  const fields = useEntryTexts();
  const common = useCommonTexts();
  const labels = useCatalog();
  const wording = useEntryWording();
  const { tag } = useLocale();
  const navigation = useNavigation();
  const cache = useHistoryCache();
  const showError = useErrorToast();
  const [finished, setFinished] = useState(false);
  const { sport, fixed, edited } = context;
  const put = (line: StatLine): Promise<void> => putStatLine(line).then(cache.putStats);

  // The empty `values` only satisfies the input class.
  const form = useForm<SeasonStatsInput, StatValues & { values: never[] }>({
    inputClass: SeasonStatsInput,
    initialValues: {
      ...figureTexts(edited, tag),
      season,
      spellId: edited?.spellId ?? null,
      wholeSpell: edited?.season === null,
      values: [],
    },
    moreFaults: (_, values) => readStatDraft(values, context).faults,
    onSubmit: async (_, values) => {
      // A line is saved whole, so what was not touched here is taken from the server's latest.
      const lines = statLinesOf((await fetchStats()).items);
      const latest = edited && lines.find((each) => statLineKey(each) === statLineKey(edited));
      const rebased = latest
        ? withUntouched(values, figureTexts(edited, tag), figureTexts(latest, tag))
        : values;
      const { line, leftBehind } = readStatDraft(rebased, { ...context, lines });
      await put(line);
      for (const old of leftBehind) await put({ ...old, values: [] });
      flashMessage({ message: t('saved') });
      setFinished(true);
    },
  });
  useLeaveGuard(form.unsaved && !finished);
  useEffect(() => {
    if (finished) navigation.goBack();
  }, [finished, navigation]);

  async function remove(line: StatLine): Promise<void> {
    await put({ ...line, values: [] });
    flashMessage({
      message: t('deleted', { name: line.season ?? career('wholeSpell') }),
      action: { label: t('undo'), onPress: () => void put(line).catch(showError) },
    });
    setFinished(true);
  }

  const { choices, spell, merged } = readStatDraft(form.values, context);
  const { metrics } = catalogOf(sport);
  const isBlank = metrics.every(({ code }) => !form.values[`figure_${code}`]?.trim());
  return (
    <Screen
      scroll
      title={career('stats')}
      actions={
        edited && (
          <IconButton
            icon="trash-outline"
            ink="error"
            label={common('delete')}
            onPress={() => void remove(edited).catch(showError)}
          />
        )
      }
      footer={<SubmitButton form={form} label={common('save')} disabled={isBlank} />}
    >
      {fixed && (
        <Row gap="md">
          <Emblem entry={fixed} />
          <EntrySummary entry={{ ...fixed, note: null }} />
        </Row>
      )}
      {fixed && (fixed.current || fixed.endSeason || form.values.wholeSpell) && (
        <SwitchField label={career('wholeSpell')} hint={t('wholeSpellHint')} {...form.field('wholeSpell')} />
      )}
      {!form.values.wholeSpell && (
        <SeasonBox label={fields('season')} like={season} {...form.field('season')} />
      )}
      {!fixed && choices.length > 0 && (
        <ChoiceField
          label={fields('club')}
          options={choices.map((choice) => ({
            value: choice.id,
            label: dotted(
              choice.name,
              choices.some((other) => other !== choice && other.name === choice.name) &&
                (wording.details(choice) || wording.seasons(choice)),
            ),
          }))}
          {...form.field('spellId')}
          value={spell?.id}
        />
      )}
      <Notice message={merged && !finished && !form.submitting ? t('lineTaken') : undefined} />
      <Text variant="small" ink="muted">
        {t('statsHint')}
      </Text>
      <Row wrap gap="md" style={styles.metrics}>
        {metrics.map((metric) => {
          const field = form.field(`figure_${metric.code}`);
          return (
            <View key={metric.code} style={styles.metric}>
              <TextField
                {...field}
                value={field.value ?? ''}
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
