export const ENTRIES_MAX = 500;
export const ENTRY_NOTE_MAX = 500;
export const TYPED_SEASON_MAX = 80;
/** Earlier versions kept of each entry. */
export const VERSIONS_KEPT = 50;
/** Deleted entries of each account that can still be brought back. */
export const DELETED_KEPT = 100;
/** A line is one season's figures at one club, or a spell's total. */
export const STAT_LINES_MAX = 500;
