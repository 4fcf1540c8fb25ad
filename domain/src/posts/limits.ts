import { millisecondsInMinute } from 'date-fns/constants';

export const POST_MAX = 2000;
export const COMMENT_MAX = 1000;

const EDIT_WINDOW_MS = 15 * millisecondsInMinute;

/** The last instant at which a post can still be edited. */
export const editWindowEnd = (createdAt: number): number => createdAt + EDIT_WINDOW_MS;
