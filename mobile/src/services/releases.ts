/** A phone's releases come from its store, and never replace a running app. */
export const keepAppOnDevice = (): void => undefined;
export const reloadIfReplaced = (): boolean => false;
