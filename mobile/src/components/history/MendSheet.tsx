import { ENTRY_KINDS } from '@cantera/domain/history/enums';
import type { PastedEntry } from '@cantera/domain/history/paste/replies';
import { useEffect, type ReactElement } from 'react';
import { useEntryForm, valuesOf, type EntryValues } from '../../hooks/useEntryForm';
import { useKeptDraft, type KeptDraft } from '../../hooks/useKeptDraft';
import { useCommonTexts } from '../../i18n/common';
import { usePasteTexts } from '../../i18n/history-paste';
import { useEntryTexts } from '../../i18n/history-entry';
import { ChoiceField } from '../form/ChoiceField';
import { SubmitButton } from '../form/SubmitButton';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { EntryFields } from './EntryFields';
import type { ReviewRow } from './paste-rows';

interface MendDraft {
  /** Tells which row the values belong to. */
  source: string;
  values: EntryValues;
}

interface Props {
  row: ReviewRow;
  entry: PastedEntry;
  onMended: (entry: PastedEntry) => void;
  onClose: () => void;
}

function MendForm({
  row,
  entry,
  onMended,
  onClose,
  draft: { found, keep },
}: Props & { draft: KeptDraft<MendDraft> }): ReactElement {
  const t = usePasteTexts();
  const fields = useEntryTexts();
  const common = useCommonTexts();
  const source = JSON.stringify(row);
  const asRead = {
    ...valuesOf(entry),
    spellType: entry.spellType ?? 'team',
    result: entry.result ?? 'champion',
  };
  const form = useEntryForm(found?.source === source ? found.values : asRead, async (facts) => {
    keep(null);
    onMended({ ...facts, ...(facts.kind === 'trophy' && { wonWith: entry.wonWith }) });
  });
  const { values } = form;
  useEffect(() => keep({ source, values }), [keep, source, values]);

  const kind = form.field('kind');
  return (
    <Sheet
      title={t('mendLine', { count: row.line })}
      onClose={onClose}
      footer={<SubmitButton form={form} label={common('done')} />}
    >
      <Notice
        tone={'problem' in row ? 'warning' : 'neutral'}
        icon="clipboard-outline"
        message={row.text.replace(/\s+/g, ' ')}
      >
        {'problem' in row && <Text variant="label">{row.problem}</Text>}
      </Notice>
      <ChoiceField
        label={fields('kind')}
        options={ENTRY_KINDS.map((value) => ({ value, label: fields(value) }))}
        {...kind}
        onChange={(chosen) => chosen && kind.onChange(chosen)}
      />
      <EntryFields form={form} />
    </Sheet>
  );
}

export function MendSheet(props: Props): ReactElement | null {
  const draft = useKeptDraft<MendDraft>('history.mend');
  return draft ? <MendForm {...props} draft={draft} /> : null;
}
