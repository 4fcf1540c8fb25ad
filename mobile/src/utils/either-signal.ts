/** Aborts when either does. Hermes has no `AbortSignal.any`. */
export function eitherSignal(one?: AbortSignal, other?: AbortSignal): AbortSignal | undefined {
  if (!one || !other || one === other) return one ?? other;
  const either = new AbortController();
  for (const signal of [one, other]) {
    if (signal.aborted) either.abort();
    else signal.addEventListener('abort', () => either.abort());
  }
  return either.signal;
}
