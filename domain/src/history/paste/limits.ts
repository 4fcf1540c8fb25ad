export const PASTE_MAX = 100_000;
/** Cantera's own export is allowed more: 500 entries with every text at its longest, and their stats. */
export const EXPORT_MAX = 1_500_000;
/** Lines with content in one paste: room for titles and totals around a full history. */
export const PASTE_LINES_MAX = 2000;
/** The body of a preview or an import, which must hold the longest export. */
export const PASTE_BODY_MB = 3;

export type PasteLimit = 'characters' | 'lines' | 'entries';
