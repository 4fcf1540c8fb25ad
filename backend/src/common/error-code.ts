const SQLITE_CODES: Record<number, string> = {
  5: 'SQLITE_BUSY',
  13: 'SQLITE_FULL',
  4874: 'SQLITE_IOERR_SHMSIZE',
};

/** The library gives no number for a statement that returns rows, only SQLite's own words. */
const SQLITE_NUMBERS: Record<string, number> = { 'database is locked': 5, 'database or disk is full': 13 };

/** The code of an error from the system or either database. SQLite's library gives a number, beside one code for all. */
export function codeOf(error: unknown): string {
  const {
    code = '',
    errcode,
    message = '',
  } = (error ?? {}) as { code?: string; errcode?: number; message?: string };
  const number = code === 'ERR_SQLITE_ERROR' ? (errcode ?? SQLITE_NUMBERS[message]) : undefined;
  return number === undefined ? code : (SQLITE_CODES[number] ?? `SQLITE_${number}`);
}
