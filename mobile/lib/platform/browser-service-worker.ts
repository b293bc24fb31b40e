import { logFailure } from '../services/storage';

/** Registers the production build's service worker after the page has loaded, so precaching delays nothing. */
export function registerServiceWorker(): void {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  window.addEventListener('load', () => {
    navigator.serviceWorker
      .register(`${process.env.EXPO_BASE_URL}/service-worker.js`)
      .catch(logFailure('register the service worker'));
  });
}
