const SENTINEL_STATE = 'sunbula';

/**
 * Gives the browser's Back button the behaviour of Android's. Screens have no URLs, so that no
 * address can bypass the parent PIN; one sentinel history entry intercepts Back instead.
 */
export function createBrowserBackRegistry() {
  const handlers: (() => boolean)[] = [];
  const pushSentinel = () => history.pushState(SENTINEL_STATE, '');

  if (history.state !== SENTINEL_STATE) pushSentinel();
  window.addEventListener('popstate', ({ state }) => {
    if (state === SENTINEL_STATE) return;
    if (handlers.some((handleBack) => handleBack())) pushSentinel();
    else history.back();
  });
  // Back on the first screen of a new tab removes the sentinel without leaving the page.
  window.addEventListener('pointerdown', () => history.state !== SENTINEL_STATE && pushSentinel());

  return function addBackHandler(handleBack: () => boolean): () => void {
    handlers.unshift(handleBack);
    return () => void handlers.splice(handlers.indexOf(handleBack), 1);
  };
}
