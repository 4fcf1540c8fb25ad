/** Phones and tablets move the focus by themselves. */
export const ROW_KEYS = {};
