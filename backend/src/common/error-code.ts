const SQLITE_CODES: Record<number, string> = {
  5: 'SQLITE_BUSY',
  13: 'SQLITE_FULL',
  4874: 'SQLITE_IOERR_SHMSIZE',
};

/** The code of an error from the system or either database. SQLite's library gives a number, beside one code for all. */
export function codeOf(error: unknown): string {
  const { code = '', errcode } = (error ?? {}) as { code?: string; errcode?: number };
  return errcode === undefined ? code : (SQLITE_CODES[errcode] ?? `SQLITE_${errcode}`);
}
