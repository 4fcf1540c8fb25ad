import { unparse } from 'papaparse';

export type Cell = string | number | null | undefined;

/** Without it, Excel misreads accents. */
export const BYTE_ORDER_MARK = '\ufeff';

/** A leading apostrophe is guarded too, so that taking one off on pasting is always right. */
const FORMULA_START = /^[=+\-@\t\r']/;

/** Lines of CSV in which no text runs as a formula. */
export const csvLines = (rows: Cell[][]): string =>
  rows.length === 0 ? '' : `${unparse(rows, { escapeFormulae: FORMULA_START })}\r\n`;
