import type {
  DeletedList,
  EntryConflict,
  EntryFacts,
  HistoryEntry,
  HistoryList,
  StatLine,
  StatList,
  VersionList,
} from '@cantera/domain/history/replies';
import { api } from './api';
import { replyOf } from './refusal';

export const fetchHistory = (): Promise<HistoryList> => api.get('/me/history');

export const addEntry = (facts: EntryFacts, draftId: string): Promise<HistoryEntry> =>
  api.create<HistoryEntry>('/me/history', facts, { id: draftId, amend: (made) => changeEntry(made, facts) });

export const changeEntry = (
  { id, version }: HistoryEntry,
  changes: Partial<EntryFacts>,
): Promise<HistoryEntry> => api.patch(`/me/history/${id}`, { ...changes, version });

export const deleteEntry = ({ id, version }: HistoryEntry): Promise<void> =>
  api.delete(`/me/history/${id}`, { params: { expectedVersion: version } });

export const fetchDeleted = (): Promise<DeletedList> => api.get('/me/history/deleted');

export const undoDelete = (id: string): Promise<HistoryEntry> => api.post(`/me/history/${id}/restore`, {});

export const restoreVersion = (entry: HistoryEntry, version: number): Promise<HistoryEntry> =>
  api.post(`/me/history/${entry.id}/restore`, { version, expectedVersion: entry.version });

export const fetchVersions = (id: string): Promise<VersionList> => api.get(`/me/history/${id}/versions`);

export const reorderEntries = (entries: HistoryEntry[]): Promise<HistoryList> =>
  api.put('/me/history/order', { entries: entries.map(({ id }) => ({ id })) });

export const requestConfirmation = (id: string): Promise<HistoryEntry> =>
  api.post(`/me/history/${id}/confirmation`);

export const fetchHistoryCsv = (): Promise<string> => api.get('/me/history/export');

export const fetchStats = (): Promise<StatList> => api.get('/me/stats');

export const putStatLine = (line: StatLine): Promise<StatList> => api.put('/me/stats', line);

export function conflictOf(error: unknown): EntryConflict | undefined {
  const reply = replyOf(error);
  return reply?.statusCode === 409 && 'entry' in reply ? (reply as EntryConflict) : undefined;
}
