import { dropsConfirmation } from '@cantera/domain/history/changes';
import type { EntryFacts, HistoryEntry } from '@cantera/domain/history/replies';
import { useState } from 'react';
import { useEditorTexts } from '../i18n/history-editor';
import { conflictOf, deleteEntry, undoDelete } from '../services/history';
import { askToConfirm, flashMessage } from '../store/overlays';
import { useErrorToast } from './useErrorMessage';
import { useEntryOwner, useHistoryCache } from './useHistory';

export interface OpenConflict {
  /** Null stands for a deleted entry, on either side. */
  theirs: HistoryEntry | null;
  mine: EntryFacts | null;
  /** Why keeping mine would cost a confirmation, if it would. */
  warning: string | undefined;
  keepMine: () => void;
  keepTheirs: () => void;
  close: () => void;
}

type Changes = Partial<EntryFacts>;
type Send = (current: HistoryEntry) => Promise<unknown>;

interface EntryWrites {
  conflict: OpenConflict | undefined;
  warningFor: (entry: HistoryEntry, after: EntryFacts) => string | undefined;
  /** Asks first if the change drops a confirmation. A stale copy opens `conflict`; other failures are thrown. */
  change: (entry: HistoryEntry, changes: Changes, send: Send) => Promise<void>;
  remove: (entry: HistoryEntry) => void;
}

/** Changes to an entry that never overwrite another device's silently. `onSettled` follows a write, or a choice to drop it. */
export function useEntryWrites(onSettled?: () => void): EntryWrites {
  const t = useEditorTexts();
  const cache = useHistoryCache();
  const { today } = useEntryOwner();
  const showError = useErrorToast();
  const [conflict, setConflict] = useState<OpenConflict>();
  const close = (): void => setConflict(undefined);

  const warningFor: EntryWrites['warningFor'] = (entry, after) => {
    if (!dropsConfirmation(entry, after, today)) return undefined;
    if (entry.confirmation === 'confirmed') return t('dropsConfirmed');
    return entry.confirmation === 'pending' ? t('dropsPending') : undefined;
  };

  async function write(entry: HistoryEntry, changes: Changes | null, send: Send): Promise<void> {
    try {
      await send(entry);
      onSettled?.();
    } catch (error) {
      const refusal = conflictOf(error);
      if (!refusal) throw error;
      cache.refresh();
      const theirs = refusal.code === 'entry_deleted' ? null : refusal.entry;
      const mine = changes && { ...refusal.entry, ...changes };
      if (!theirs && !mine) return onSettled?.();
      const overwrite = async (): Promise<void> =>
        write(theirs ?? (await undoDelete(entry.id)), changes, send);
      setConflict({
        theirs,
        mine,
        warning: theirs && mine ? warningFor(theirs, mine) : undefined,
        close,
        keepMine: () => {
          close();
          overwrite().catch(showError);
        },
        keepTheirs: () => {
          close();
          onSettled?.();
        },
      });
    }
  }

  async function sendDelete(entry: HistoryEntry): Promise<void> {
    await deleteEntry(entry);
    cache.remove(entry);
    flashMessage({
      message: t('deleted', { name: entry.name }),
      action: { label: t('undo'), onPress: () => void undoDelete(entry.id).then(cache.put, showError) },
    });
  }

  return {
    conflict,
    warningFor,
    change: async (entry, changes, send) => {
      const hint = warningFor(entry, { ...entry, ...changes });
      if (
        !hint ||
        (await askToConfirm({ title: t('dropsTitle'), hint, confirmLabel: t('goAhead'), destructive: true }))
      )
        await write(entry, changes, send);
    },
    remove: (entry) => void write(entry, null, sendDelete).catch(showError),
  };
}
