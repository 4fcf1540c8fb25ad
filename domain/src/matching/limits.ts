export const MOST_SAVED_SEARCHES = 20;
export const SEARCH_NAME_MAX = 60;
/** Of offers, for one person in any 24 hours. One club can be behind only one of them. */
export const MOST_MATCHES_A_DAY = 5;
