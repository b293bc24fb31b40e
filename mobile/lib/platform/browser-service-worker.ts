import { logFailure } from '../storage/key-value-storage';

/** Registers the production build's service worker after the page has loaded, so precaching delays nothing. */
export function registerServiceWorker(): void {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  window.addEventListener('load', () => {
    navigator.serviceWorker
      .register(`${process.env.EXPO_BASE_URL}/service-worker.js`)
      .catch(logFailure('register the service worker'));
  });
}

/** Installs the server's service worker, if it differs, and activates it without waiting for the tabs to close. */
export async function activateLatestServiceWorker(): Promise<void> {
  const registration = await navigator.serviceWorker?.getRegistration();
  await registration?.update();
  const worker = registration?.installing ?? registration?.waiting;
  while (worker && worker.state !== 'activated') {
    if (worker.state === 'redundant') throw new Error(`${worker.scriptURL} failed to install`);
    if (worker.state === 'installed') worker.postMessage('skipWaiting');
    await new Promise((resolve) => worker.addEventListener('statechange', resolve, { once: true }));
  }
}
