/** Unique among one account's requests. Not a UUID: browsers make those on https only. */
export const uniqueToken = (): string => `${Date.now()}-${Math.random().toString(36).slice(2)}`;
