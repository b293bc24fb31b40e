import { cacheNames, clientsClaim } from 'workbox-core';
import {
  addPlugins,
  createHandlerBoundToURL,
  getCacheKeyForURL,
  precacheAndRoute,
  type PrecacheEntry,
} from 'workbox-precaching';
import { RangeRequestsPlugin } from 'workbox-range-requests';
import { NavigationRoute, registerRoute } from 'workbox-routing';

/** The WebWorker type library conflicts with the app's DOM library. */
declare const self: {
  __WB_MANIFEST: PrecacheEntry[];
  skipWaiting(): Promise<void>;
  addEventListener(type: 'message', listener: (event: MessageEvent) => void): void;
  addEventListener(
    type: 'fetch',
    listener: (event: { request: Request; waitUntil(task: Promise<void>): void }) => void,
  ): void;
};

const entries = self.__WB_MANIFEST;

/** Workbox fills the precache only on installation. `integrity` rejects a file of another release. */
async function repairPrecache(): Promise<void> {
  const cache = await caches.open(cacheNames.precache);
  const storedKeys = new Set((await cache.keys()).map(({ url }) => url));
  for (const { url, integrity } of entries) {
    const key = getCacheKeyForURL(url);
    if (key && !storedKeys.has(key)) await cache.put(key, await fetch(url, { integrity }));
  }
}

// Precedes Workbox's listener, whose response stops the event's propagation.
self.addEventListener('fetch', (event) => {
  if (event.request.mode === 'navigate') event.waitUntil(repairPrecache().catch(console.warn));
});
// Unless a page asks for it, a new release activates once every tab is closed, so an open tab keeps its chunks.
self.addEventListener('message', ({ data }) => data === 'skipWaiting' && self.skipWaiting());
clientsClaim();
// Safari plays a bundled clip only if its Range request is answered with 206.
addPlugins([new RangeRequestsPlugin()]);
// With `integrity`, the network fallback for a deleted entry would reject the page of a newer release.
precacheAndRoute(entries.map(({ url, revision }) => ({ url, revision })));
registerRoute(new NavigationRoute(createHandlerBoundToURL('index.html')));
