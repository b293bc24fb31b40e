/** A longer movement is a swipe or a drag. */
const MAX_TAP_DISTANCE = 10;
/** A touch this soon after a swipe's last scroll event may be stopping its fling. */
const SCROLL_IDLE_MS = 150;

/**
 * Clicks a button as soon as the finger leaves it, however long it was held, as on a phone. The browser
 * would first replay the tap as mouse events, with a hit test and a layout around each, and would ignore
 * a long press. Any doubtful touch is left to the browser.
 */
export function clickButtonsOnRelease(): void {
  let press: { x: number; y: number } | undefined;
  let lastScrollTime = -Infinity;
  let hasTouchMoved = false;

  function startPress({ target, touches, timeStamp }: TouchEvent) {
    const isOnButton = target instanceof Element && target.closest('button') !== null;
    const touch = touches.length === 1 && touches[0];
    // The browser's own tap moves the focus, which closes the on-screen keyboard.
    const isTyping = document.activeElement?.matches('input:not([inputmode=none]), textarea');
    const isFlinging = hasTouchMoved && timeStamp - lastScrollTime < SCROLL_IDLE_MS;
    hasTouchMoved = false;
    const isTap = isOnButton && touch && !isTyping && !isFlinging;
    press = isTap ? { x: touch.clientX, y: touch.clientY } : undefined;
    // A removed text field leaves its caret, for which Chromium searches a position in every frame.
    if (press && document.activeElement === document.body) getSelection()?.removeAllRanges();
  }

  function trackPress({ touches: [touch] }: TouchEvent) {
    hasTouchMoved = true;
    if (press && touch && Math.hypot(touch.clientX - press.x, touch.clientY - press.y) > MAX_TAP_DISTANCE)
      press = undefined;
  }

  function endPress(event: TouchEvent) {
    if (!press || !event.cancelable) return;
    press = undefined;
    event.preventDefault();
    event.target?.dispatchEvent(new MouseEvent('click', { bubbles: true, cancelable: true }));
  }

  const options = { capture: true, passive: true };
  window.addEventListener('scroll', ({ timeStamp }) => (lastScrollTime = timeStamp), options);
  window.addEventListener('touchstart', startPress, options);
  window.addEventListener('touchmove', trackPress, options);
  window.addEventListener('touchend', endPress, { passive: false });
}
