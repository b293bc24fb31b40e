import { TOUCH_TARGET_SIZE } from '../theme';
import { DOUBLE_TAP_GUARD_MS } from '../touch/press-tracker';
import { findButton } from './browser-taps';

/**
 * Once a tapped button is no longer under the finger, covers that spot until `DOUBLE_TAP_GUARD_MS` has
 * passed, so that the second tap of a double tap reaches nothing. A button that stays takes every tap.
 */
function guardTap({ target, detail, clientX, clientY }: MouseEvent): void {
  const button = findButton(target);
  if (!button || detail === 0) return;
  const cover = document.createElement('div');

  function coverVacatedPoint() {
    if (cover.isConnected || button?.contains(document.elementFromPoint(clientX, clientY))) return;
    cover.style.cssText = `position: fixed; z-index: 10000; left: ${clientX}px; top: ${clientY}px;
      padding: ${TOUCH_TARGET_SIZE / 2}px; border-radius: 50%; transform: translate(-50%, -50%);
      touch-action: manipulation`;
    // Keeps the focus and the selection as they are.
    cover.onmousedown = (event) => event.preventDefault();
    document.body.append(cover);
  }

  const observer = new MutationObserver(coverVacatedPoint);
  observer.observe(document.body, { childList: true, subtree: true });
  // Unlike a timer, an animation starts with the frame that shows the tap's result, however slow its render.
  document.body.animate(null, DOUBLE_TAP_GUARD_MS).onfinish = () => {
    observer.disconnect();
    cover.remove();
  };
}

export function guardDoubleTaps(): void {
  window.addEventListener('click', guardTap, true);
}
