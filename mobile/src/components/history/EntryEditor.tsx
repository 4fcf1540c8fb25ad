import { alertsModerators, changesBetween } from '@cantera/domain/history/changes';
import type { HistoryEntry } from '@cantera/domain/history/replies';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useId, useRef, useState, type ReactElement } from 'react';
import { useEntryForm, type EntryValues } from '../../hooks/useEntryForm';
import { useEntryWrites } from '../../hooks/useEntryWrites';
import { useHistoryCache } from '../../hooks/useHistory';
import type { KeptDraft } from '../../hooks/useKeptDraft';
import { useMe } from '../../hooks/useMe';
import { useCommonTexts } from '../../i18n/common';
import { useEditorTexts } from '../../i18n/history-editor';
import { useEntryTexts } from '../../i18n/history-entry';
import { addEntry, changeEntry } from '../../services/history';
import { flashMessage } from '../../store/overlays';
import { SubmitButton } from '../form/SubmitButton';
import { Screen } from '../layout/Screen';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';
import { ConflictSheet } from './ConflictSheet';
import { EntryFields } from './EntryFields';

export interface EntryDraft {
  values: EntryValues;
  /** The copy that the typing started from, so that a change made elsewhere since is still noticed. */
  entry?: HistoryEntry;
}

interface Props {
  title: string;
  /** What to start from when there is no draft. */
  fresh: EntryDraft;
  draft: KeptDraft<EntryDraft>;
  entries: HistoryEntry[];
}

function EntryFormScreen({
  title,
  fresh,
  draft: { found, keep },
  entries,
  onDiscard,
}: Props & { onDiscard: () => void }): ReactElement {
  const t = useEditorTexts();
  const common = useCommonTexts();
  const fields = useEntryTexts();
  const navigation = useNavigation();
  const { verified } = useMe();
  const cache = useHistoryCache();
  const [{ values: initialValues, entry }] = useState(found ?? fresh);
  const draftId = useId();
  const finished = useRef(false);

  const finish = (): void => {
    finished.current = true;
    keep(null);
    navigation.goBack();
  };
  const saved = (stored: HistoryEntry): void => {
    cache.put(stored);
    flashMessage({ message: t('saved') });
  };
  const writes = useEntryWrites(finish);
  const form = useEntryForm(initialValues, (facts) => {
    if (!entry) return addEntry(facts, draftId).then(saved).then(finish);
    const changes = changesBetween(entry, facts);
    return writes.change(entry, changes, (current) => changeEntry(current, changes).then(saved));
  });

  const { values, reading } = form;
  useEffect(() => {
    if (finished.current) return;
    keep(found || JSON.stringify(values) !== JSON.stringify(initialValues) ? { values, entry } : null);
  }, [values, initialValues, entry, found, keep]);

  return (
    <Screen
      scroll
      title={title}
      actions={
        entry && (
          <IconButton
            icon="trash-outline"
            ink="error"
            label={common('delete')}
            onPress={() => writes.remove(entry)}
          />
        )
      }
      footer={
        <>
          <Notice tone="warning" message={entry && writes.warningFor(entry, reading.facts)} />
          <SubmitButton form={form} label={common('save')} />
        </>
      }
    >
      {found && (
        <Notice message={t('draftBack')}>
          <Button compact variant="secondary" label={common('discard')} onPress={onDiscard} />
        </Notice>
      )}
      <EntryFields form={form} autoFocus={!entry} spells={entries.filter(({ kind }) => kind === 'club')} />
      {alertsModerators(entry ?? null, reading.facts, verified) && (
        <Notice message={fields('federatedNotice')} />
      )}
      <ConflictSheet conflict={writes.conflict} />
    </Screen>
  );
}

/** The screen that adds or changes one entry. What is typed stays on the device until it is saved or discarded. */
export function EntryEditor({ draft, ...props }: Props): ReactElement {
  const [discarded, setDiscarded] = useState(false);
  return (
    <EntryFormScreen
      {...props}
      key={String(discarded)}
      draft={discarded ? { ...draft, found: null } : draft}
      onDiscard={() => setDiscarded(true)}
    />
  );
}
