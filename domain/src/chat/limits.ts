export const MESSAGE_MAX_LENGTH = 4000;

/** The most that a sequence column holds. */
export const MAX_SEQUENCE = 2 ** 31 - 1;
