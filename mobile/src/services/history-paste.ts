import type { ImportResult, PastedEntry, PastePreview } from '@cantera/domain/history/paste/replies';
import { api } from './api';

export const previewPaste = (text: string): Promise<PastePreview> =>
  api.post('/me/history/import/preview', { text });

export const importEntries = (entries: PastedEntry[]): Promise<ImportResult> =>
  api.create('/me/history/import', { entries });
