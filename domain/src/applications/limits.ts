export const APPLICATION_NOTE_MAX = 1000;
export const TRIAL_PLACE_MAX = 200;
export const TRIAL_NOTE_MAX = 1000;
/** The applications that one request decides. */
export const DECISIONS_MAX = 200;
