/** A page does not vibrate. */
export function signalOutcome(_outcome: 'success' | 'error'): void {}
