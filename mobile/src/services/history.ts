import type { SeasonStatsInput } from '@cantera/domain/history/stat-inputs';
import type {
  EntryConflict,
  EntryFacts,
  HistoryEntry,
  HistoryList,
  StatList,
  VersionList,
} from '@cantera/domain/history/replies';
import { api } from './api';
import { replyOf } from './refusal';

export const fetchHistory = (): Promise<HistoryList> => api.get('/me/history');

export const addEntry = (facts: EntryFacts): Promise<HistoryEntry> => api.post('/me/history', facts);

export const changeEntry = ({ id, version }: HistoryEntry, facts: EntryFacts): Promise<HistoryEntry> =>
  api.patch(`/me/history/${id}`, { ...facts, version });

export const deleteEntry = ({ id, version }: HistoryEntry): Promise<void> =>
  api.delete(`/me/history/${id}`, { params: { expectedVersion: version } });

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

export const putSeasonStats = (input: SeasonStatsInput): Promise<StatList> => api.put('/me/stats', input);

export function conflictOf(error: unknown): EntryConflict | undefined {
  const reply = replyOf(error);
  return reply?.statusCode === 409 && 'entry' in reply ? (reply as EntryConflict) : undefined;
}
