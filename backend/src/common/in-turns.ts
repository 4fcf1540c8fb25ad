import { setImmediate } from 'node:timers/promises';

/** Repeats a short step while it says that more is left, and lets other requests run between steps. */
export async function inTurns(step: () => Promise<boolean>): Promise<void> {
  while (await step()) await setImmediate();
}

const TURN_MS = 5;

/** Runs a computation that yields wherever it can pause, and lets other requests run every few milliseconds. */
export async function paced<Result>(steps: Generator<void, Result>): Promise<Result> {
  let turnEnds = performance.now() + TURN_MS;
  for (let step = steps.next(); ; step = steps.next()) {
    if (step.done) return step.value;
    if (performance.now() < turnEnds) continue;
    await setImmediate();
    turnEnds = performance.now() + TURN_MS;
  }
}

/** `map`, for `paced`. */
export function* eachInSteps<Item, Result>(
  items: Item[],
  work: (item: Item, index: number) => Result,
): Generator<void, Result[]> {
  const results: Result[] = [];
  for (const [index, item] of items.entries()) {
    results.push(work(item, index));
    yield;
  }
  return results;
}
