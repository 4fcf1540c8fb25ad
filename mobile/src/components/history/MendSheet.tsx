import { ENTRY_KINDS } from '@cantera/domain/history/enums';
import type { PastedEntry } from '@cantera/domain/history/paste/replies';
import type { EntryFacts } from '@cantera/domain/history/replies';
import { SEASON_FAULTS } from '@cantera/domain/history/season-faults';
import { readOneSeason } from '@cantera/domain/history/season-reader';
import { StatLineInput } from '@cantera/domain/history/stat-inputs';
import type { FieldFaults } from '@cantera/domain/input/check';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useEntryForm, valuesOf, type EntryValues } from '../../hooks/useEntryForm';
import { useForm } from '../../hooks/useForm';
import { useEntryOwner } from '../../hooks/useHistory';
import { useKeptDraft, type KeptDraft } from '../../hooks/useKeptDraft';
import { useCommonTexts } from '../../i18n/common';
import { useEntryTexts } from '../../i18n/history-entry';
import { usePasteTexts } from '../../i18n/history-paste';
import { ChoiceField } from '../form/ChoiceField';
import { SubmitButton } from '../form/SubmitButton';
import { SwitchField } from '../form/SwitchField';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { EntryFields } from './EntryFields';
import { factsIn, NO_LINE, withFacts, type ReviewRow } from './paste-rows';
import { PasteFigures } from './PasteFigures';
import { SeasonBox } from './SeasonBox';

interface MendDraft {
  /** Tells which row the values belong to. */
  source: string;
  values: EntryValues;
}

interface Props {
  row: ReviewRow;
  entry: PastedEntry;
  /** With `split`, the entry is only the first part of the row. */
  onMended: (entry: PastedEntry, split?: boolean) => void;
  onClose: () => void;
}

function useTitle({ line }: ReviewRow): string {
  const t = usePasteTexts();
  return line === NO_LINE ? t('addRow') : t('mendLine', { count: line });
}

function Source({ row }: { row: ReviewRow }): ReactElement {
  return (
    <Notice
      tone={'problem' in row ? 'warning' : 'neutral'}
      icon="clipboard-outline"
      message={row.text.replace(/\s+/g, ' ')}
    >
      {'problem' in row && <Text variant="label">{row.problem}</Text>}
    </Notice>
  );
}

interface FormProps extends Props {
  facts: EntryFacts;
  draft: KeptDraft<MendDraft>;
}

function EntryMending({
  row,
  entry,
  facts,
  onMended,
  onClose,
  draft: { found, keep },
}: FormProps): ReactElement {
  const t = usePasteTexts();
  const fields = useEntryTexts();
  const common = useCommonTexts();
  const isClub = useEntryOwner().accountType === 'club';
  const [keepsFigures, setKeepsFigures] = useState(true);
  const splits = useRef(false);
  const source = JSON.stringify(row);
  const asRead = {
    ...valuesOf(facts),
    kind: isClub ? 'trophy' : facts.kind,
    spellType: facts.spellType ?? 'team',
    result: facts.result ?? 'champion',
  };
  const form = useEntryForm(found?.source === source ? found.values : asRead, async (mended) => {
    keep(null);
    onMended(withFacts(entry, mended, keepsFigures), splits.current);
  });
  const { values } = form;
  useEffect(() => keep({ source, values }), [keep, source, values]);

  const submit = (split: boolean): void => {
    splits.current = split;
    form.submit();
  };
  const kind = form.field('kind');
  return (
    <Sheet
      title={useTitle(row)}
      onClose={onClose}
      footer={<SubmitButton form={{ ...form, submit: () => submit(false) }} label={common('done')} />}
    >
      <Source row={row} />
      {!isClub && (
        <ChoiceField
          label={fields('kind')}
          options={ENTRY_KINDS.map((value) => ({ value, label: fields(value) }))}
          {...kind}
          onChange={(chosen) => chosen && kind.onChange(chosen)}
        />
      )}
      <EntryFields form={form} />
      {entry.stats && values.kind === 'club' && (
        <>
          <SwitchField label={t('figures')} value={keepsFigures} onChange={setKeepsFigures} />
          {keepsFigures && <PasteFigures entry={entry} />}
        </>
      )}
      <Button variant="secondary" label={t('split')} onPress={() => submit(true)} />
      <Text variant="caption" ink="muted" centered>
        {t('splitHint')}
      </Text>
    </Sheet>
  );
}

/** Figures that stand alone have only a season to mend. */
function FiguresMending({ row, entry, onMended, onClose }: Props): ReactElement {
  const fields = useEntryTexts();
  const common = useCommonTexts();
  const { today } = useEntryOwner();
  const form = useForm({
    inputClass: StatLineInput,
    initialValues: { season: entry.season, values: [] },
    moreFaults: (_input, values): FieldFaults => {
      const { fault } = readOneSeason(values.season, today);
      return fault ? { season: SEASON_FAULTS[fault] } : {};
    },
    onSubmit: async (_input, values) => {
      const reading = readOneSeason(values.season, today);
      if (reading.fault) return;
      const { season } = reading;
      onMended({ ...entry, name: season, season, stats: entry.stats?.map((line) => ({ ...line, season })) });
    },
  });
  return (
    <Sheet
      title={useTitle(row)}
      onClose={onClose}
      footer={<SubmitButton form={form} label={common('done')} />}
    >
      <Source row={row} />
      <SeasonBox label={fields('season')} like={form.values.season} {...form.field('season')} />
      <PasteFigures entry={entry} />
    </Sheet>
  );
}

export function MendSheet(props: Props): ReactElement | null {
  const draft = useKeptDraft<MendDraft>('history.mend');
  const facts = factsIn(props.entry);
  if (!facts) return <FiguresMending {...props} />;
  return draft ? <EntryMending {...props} facts={facts} draft={draft} /> : null;
}
