import type { Sport } from '@cantera/domain/catalog/enums';
import type { EntryKind } from '@cantera/domain/history/enums';
import { onDemand, type RouteTable } from '../route-table';

export type HistoryParams = {
  HistoryEditor: undefined;
  NewEntry: { kind: EntryKind; spellId?: string };
  EditEntry: { id: string };
  EntryVersions: { id: string };
  HistoryPaste: undefined;
  Stats: undefined;
  DeletedEntries: undefined;
  /** With `sport`, the line to edit. With `spellId` alone, a new line for that spell. */
  SeasonStats: { season?: string; sport?: Sport; spellId?: string } | undefined;
  ConfirmationQueue: undefined;
};

export const HISTORY_ROUTES: RouteTable<HistoryParams> = {
  HistoryEditor: onDemand('history', () => import('../../screens/History/HistoryEditorScreen')),
  NewEntry: onDemand('history/new/:kind', () => import('../../screens/History/NewEntryScreen')),
  EditEntry: onDemand('history/entries/:id', () => import('../../screens/History/EditEntryScreen')),
  EntryVersions: onDemand(
    'history/entries/:id/versions',
    () => import('../../screens/History/EntryVersionsScreen'),
  ),
  DeletedEntries: onDemand('history/deleted', () => import('../../screens/History/DeletedEntriesScreen')),
  HistoryPaste: onDemand('history/paste', () => import('../../screens/History/HistoryPasteScreen')),
  Stats: onDemand('stats', () => import('../../screens/History/StatsScreen')),
  SeasonStats: onDemand('stats/season', () => import('../../screens/History/SeasonStatsScreen')),
  ConfirmationQueue: onDemand('confirmations', () => import('../../screens/History/ConfirmationQueueScreen')),
};
