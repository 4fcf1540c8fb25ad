/** The first screen has the network to itself until then. */
const HEAD_START_MS = 4000;
/** Later than this after launch, the user may have begun to type. */
const LAUNCH_MS = 3000;

let isReplaced = false;

/**
 * Has the service worker keep the app's files. A new release downloads in the background, and takes over at the
 * next launch.
 */
export function keepAppOnDevice(): void {
  // Browsers offer it on https and localhost only.
  const workers = navigator.serviceWorker as ServiceWorkerContainer | undefined;
  if (!workers || __DEV__) return;

  let isKept = workers.controller !== null;
  workers.addEventListener('controllerchange', () => {
    [isReplaced, isKept] = [isKept, true];
    if (performance.now() < LAUNCH_MS) reloadIfReplaced();
  });
  void workers.getRegistration().then((registration) => registration?.waiting?.postMessage('take-over'));
  // Without it the app still works online, and the next launch tries again.
  setTimeout(() => workers.register('/service-worker.js').catch(() => undefined), HEAD_START_MS);
}

/** For when a screen's code cannot be had: another tab may have let a new release delete it. */
export function reloadIfReplaced(): boolean {
  if (isReplaced) window.location.reload();
  return isReplaced;
}
