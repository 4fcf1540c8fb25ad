/** Byte order. SQLite has it built in, and the first migration gives PostgreSQL one of the same name. */
export const BYTE_ORDER = 'BINARY';
