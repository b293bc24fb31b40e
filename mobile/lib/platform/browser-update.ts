import { activateLatestServiceWorker } from './browser-service-worker';

/** Script names contain a content hash. A page without the app's scripts, such as a captive portal's, is no release. */
async function hasNewRelease(): Promise<boolean> {
  const baseUrl = `${process.env.EXPO_BASE_URL}/`;
  // The query string bypasses the service worker's precache.
  const response = await fetch(`${baseUrl}?release`, { cache: 'no-store' });
  const serverDocument = new DOMParser().parseFromString(await response.text(), 'text/html');
  const loadedUrls = [...document.scripts].map((script) => script.getAttribute('src'));
  return [...serverDocument.querySelectorAll(`script[src^="${baseUrl}_expo/"]`)].some(
    (script) => !loadedUrls.includes(script.getAttribute('src')),
  );
}

export async function updateBrowserApp(): Promise<void> {
  if (!(await hasNewRelease())) return;
  await activateLatestServiceWorker();
  window.location.reload();
  // The caller keeps its loading state until the page unloads.
  await new Promise(() => {});
}
