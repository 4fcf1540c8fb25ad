import { setImmediate } from 'node:timers/promises';

/** Repeats a short step while it says that more is left, and lets other requests run between steps. */
export async function inTurns(step: () => Promise<boolean>): Promise<void> {
  while (await step()) await setImmediate();
}
