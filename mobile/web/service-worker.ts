// Keeps the app's own files, so that it launches at once and offline. Every other request passes it by.
import { cacheNames, clientsClaim, setCacheNameDetails } from 'workbox-core';
import { createHandlerBoundToURL, precacheAndRoute, type PrecacheEntry } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';

declare const self: ServiceWorkerGlobalScope;
/** Both come from scripts/service-worker.js. */
declare const APP_FILES: PrecacheEntry[];
declare const RELEASE: string;

/** The API with its media, the socket, and the public pages. */
const SERVER_PATH = /^\/(api|socket\.io|o|s)([/?]|$)|^\/robots\.txt/i;
const HASHED_FILE = /^\/(_expo|assets)\//;

setCacheNameDetails({ prefix: 'cantera', suffix: RELEASE });
precacheAndRoute(APP_FILES);
registerRoute(new NavigationRoute(createHandlerBoundToURL('/index.html'), { denylist: [SERVER_PATH] }));

// A release takes over as soon as it has all its files. A page of the last one may be open, so its files stay too.
registerRoute(
  ({ url, sameOrigin }) => sameOrigin && HASHED_FILE.test(url.pathname),
  async ({ request }) => (await caches.match(request, { ignoreVary: true })) ?? fetch(request),
);

async function dropOlderReleases(): Promise<void> {
  const earlier = (await caches.keys()).filter((name) => name !== cacheNames.precache);
  await Promise.all(earlier.slice(0, -1).map((name) => caches.delete(name)));
}

self.addEventListener('install', () => void self.skipWaiting());
self.addEventListener('activate', (event) => event.waitUntil(dropOlderReleases()));
clientsClaim();
