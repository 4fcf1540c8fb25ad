/** A closed page runs nothing. */
export const scheduleBackgroundCheck = (): Promise<void> => Promise.resolve();
