/** A phone's bundle is in one piece. */
export function loadSharedCodeOnDemand(): void {}
