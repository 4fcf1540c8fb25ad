// Keeps the app's own files, so that it launches at once and offline. Every other request passes it by.
import { clientsClaim } from 'workbox-core';
import { createHandlerBoundToURL, precacheAndRoute, type PrecacheEntry } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';

declare const self: ServiceWorkerGlobalScope;
/** Listed by scripts/service-worker.js. */
declare const APP_FILES: PrecacheEntry[];

/** The API with its media, the socket, and the public pages. */
const SERVER_PATH = /^\/(api|socket\.io|o|s)([/?]|$)|^\/robots\.txt/i;

precacheAndRoute(APP_FILES);
registerRoute(new NavigationRoute(createHandlerBoundToURL('/index.html'), { denylist: [SERVER_PATH] }));
clientsClaim();

// A new release waits to be asked, because taking over deletes the files that a running app may still need.
self.addEventListener('message', ({ data }) => {
  if (data === 'take-over') void self.skipWaiting();
});
