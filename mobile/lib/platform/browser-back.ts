/** More than the deepest stack of screens and overlays. */
const SENTINEL_COUNT = 8;

/** A sentinel's state is its distance from the page's own history entry. */
const readDepth = () => Number(history.state) || 0;

/**
 * Gives the browser's Back button the behaviour of Android's. Screens have no URLs, so that no
 * address can bypass the parent PIN; sentinel history entries intercept Back instead.
 *
 * User input adds the sentinels in advance. Adding one on `popstate` is too late for a quick second
 * press, and Chrome's Back button skips a page that adds entries without user activation.
 */
export function createBrowserBackRegistry() {
  const handlers: (() => boolean)[] = [];
  let depth = readDepth();

  function pushSentinels() {
    while (depth < SENTINEL_COUNT) history.pushState(++depth, '');
  }

  for (const type of ['click', 'input']) window.addEventListener(type, pushSentinels, { capture: true });
  window.addEventListener('popstate', () => {
    const previousDepth = depth;
    depth = readDepth();
    if (depth >= previousDepth) return;
    // Leaving takes two traversals, because a new tab has no entry before the page's own.
    if (!handlers.some((handleBack) => handleBack())) history.go(-Math.max(1, depth));
    else if (depth === 0) pushSentinels();
  });

  return function addBackHandler(handleBack: () => boolean): () => void {
    handlers.unshift(handleBack);
    return () => void handlers.splice(handlers.indexOf(handleBack), 1);
  };
}
