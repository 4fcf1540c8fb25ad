// Installs the hook below. Without a bare import, Expo would not run until its first use.
import 'expo';

/** Metro's hook for downloading a piece of the bundle. It fetches each piece once, and again after a failure. */
const metro = globalThis as unknown as { __loadBundleAsync: (path: string) => Promise<unknown> };

/** The build takes the code that on-demand screens share out of the page, and names it in a meta tag instead. */
export function loadSharedCodeOnDemand(): void {
  const sharedPath = document.querySelector<HTMLMetaElement>('meta[name="shared-code"]')?.content;
  if (!sharedPath) return;
  const load = metro.__loadBundleAsync;
  // In turn: once a screen's own piece is there, importing that screen no longer waits for anything.
  metro.__loadBundleAsync = (path) => load(sharedPath).then(() => load(path));
}
