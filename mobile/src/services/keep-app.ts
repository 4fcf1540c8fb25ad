/** The first screen has the network to itself until then. */
const HEAD_START_MS = 4000;

/** Has the web's service worker keep the app's files. Browsers offer one on https and localhost only. */
export function keepAppOnDevice(): void {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  // Without it the app still works online, and the next launch tries again.
  setTimeout(
    () => navigator.serviceWorker.register('/service-worker.js').catch(() => undefined),
    HEAD_START_MS,
  );
}
