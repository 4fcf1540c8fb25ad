export const PASTE_MAX = 100_000;
/** Lines with content in one paste: room for titles and totals around a full history. */
export const PASTE_LINES_MAX = 2000;
