export const WATCHED_MAX = 1000;
export const WATCH_NOTE_MAX = 2000;
