import { assertExpectedSize, type FileCache } from '../offline/file-cache';

const CACHE_NAME = 'sunbula-lessons';

function toRequestUrl(key: string): string {
  return new URL(`/file-cache/${encodeURIComponent(key)}`, window.location.origin).href;
}

function requestPersistence(): void {
  void navigator.storage?.persist?.();
}

/** Chrome and Safari grant an installed app the persistence that they refuse a tab. */
export function persistInstalledAppStorage(): void {
  if (window.matchMedia('(display-mode: standalone)').matches) requestPersistence();
  window.addEventListener('appinstalled', requestPersistence);
}

/** Stores files in Cache Storage, which browsers offer only on https and localhost. */
export function createBrowserFileCache(): FileCache {
  const isAvailable = 'caches' in window;
  const objectUrls = new Map<string, string>();

  async function findResponse(key: string): Promise<Response | undefined> {
    return isAvailable ? caches.match(toRequestUrl(key), { cacheName: CACHE_NAME }) : undefined;
  }

  async function storeResponse(key: string, response: Response): Promise<void> {
    await (await caches.open(CACHE_NAME)).put(toRequestUrl(key), response);
    // Not revoked: a player may still be reading the previous version.
    objectUrls.delete(toRequestUrl(key));
  }

  function revokeObjectUrl(requestUrl: string): void {
    const objectUrl = objectUrls.get(requestUrl);
    if (objectUrl) URL.revokeObjectURL(objectUrl);
    objectUrls.delete(requestUrl);
  }

  return {
    isAvailable,
    requestPersistence,
    readText: async (key) => (await findResponse(key))?.text(),
    writeText: (key, text) => storeResponse(key, new Response(text)),

    async downloadFile(key, source, { signal, onProgress }) {
      const { url } = source;
      // `no-cache` revalidates the HTTP cache, which may hold a file that an editor has replaced.
      const response = await fetch(url, { signal, cache: 'no-cache' });
      if (!response.ok || !response.body) throw new Error(`GET ${url} returned status ${response.status}`);
      let byteCount = 0;
      const counter = new TransformStream<Uint8Array, Uint8Array>({
        transform(chunk, controller) {
          byteCount += chunk.byteLength;
          onProgress(byteCount);
          controller.enqueue(chunk);
        },
        flush: () => assertExpectedSize(source, byteCount),
      });
      const headers = { 'Content-Type': response.headers.get('Content-Type') ?? '' };
      await storeResponse(key, new Response(response.body.pipeThrough(counter), { headers }));
      return byteCount;
    },

    // An object URL is seekable without a service worker, and its blob stays on disk.
    async getFileUri(key) {
      const requestUrl = toRequestUrl(key);
      if (!objectUrls.has(requestUrl)) {
        const blob = await (await findResponse(key))?.blob();
        if (blob && !objectUrls.has(requestUrl)) objectUrls.set(requestUrl, URL.createObjectURL(blob));
      }
      return objectUrls.get(requestUrl);
    },

    async deleteFilesExcept(keys) {
      const retainedUrls = new Set(keys.map(toRequestUrl));
      const cache = await caches.open(CACHE_NAME);
      const requests = (await cache.keys()).filter(({ url }) => !retainedUrls.has(url));
      requests.forEach(({ url }) => revokeObjectUrl(url));
      await Promise.all(requests.map((request) => cache.delete(request)));
    },
  };
}
