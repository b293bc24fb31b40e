import { getDistance, MAX_TAP_DISTANCE, type Point } from '../touch/geometry';
import { createPressTracker } from '../touch/press-tracker';

/** A touch this soon after a swipe's last scroll event may be stopping its fling. */
const SCROLL_IDLE_MS = 150;
const PASSIVE_CAPTURE = { capture: true, passive: true };

const toPoint = ({ clientX, clientY }: Touch | MouseEvent): Point => ({ x: clientX, y: clientY });

export function findButton(target: EventTarget | null): HTMLElement | null {
  return target instanceof Element ? target.closest('button') : null;
}

/**
 * Clicks a button as soon as the finger leaves it, as on a phone. The browser would first replay the tap
 * as mouse events, with a hit test and a layout around each, and would ignore a long press, a slip and a
 * tap beside a resting thumb.
 */
export function clickButtonsOnRelease(): void {
  const tracker = createPressTracker<number>();
  let lastScrollTime = -Infinity;
  let hasTouchMoved = false;

  function startPresses({ changedTouches, touches, timeStamp }: TouchEvent) {
    // The browser's own tap moves the focus, which closes the on-screen keyboard.
    const isTyping = document.activeElement?.matches('input:not([inputmode=none]), textarea');
    const isFlinging = hasTouchMoved && timeStamp - lastScrollTime < SCROLL_IDLE_MS;
    hasTouchMoved = false;
    if (touches.length === 1 && (isTyping || isFlinging)) return;
    for (const touch of changedTouches) {
      const button = findButton(touch.target);
      tracker.startPress(touch.identifier, toPoint(touch), button?.hasAttribute('data-key'));
      // A removed text field leaves its caret, for which Chromium searches a position in every frame.
      if (button && document.activeElement === document.body) getSelection()?.removeAllRanges();
    }
  }

  function movePresses({ changedTouches }: TouchEvent) {
    hasTouchMoved = true;
    for (const touch of changedTouches) tracker.movePress(touch.identifier, toPoint(touch));
  }

  function cancelPresses({ changedTouches }: TouchEvent) {
    for (const { identifier } of changedTouches) tracker.cancelPress(identifier);
  }

  function releasePresses(event: TouchEvent) {
    // The browser clicks by itself after a stationary touch whose end cannot be cancelled.
    if (event.cancelable || hasTouchMoved)
      for (const touch of event.changedTouches) {
        if (!findButton(touch.target) || !tracker.releasePress(touch.identifier)) continue;
        if (event.cancelable) event.preventDefault();
        const { clientX, clientY } = touch;
        touch.target.dispatchEvent(
          new MouseEvent('click', { bubbles: true, cancelable: true, detail: 1, clientX, clientY }),
        );
      }
    cancelPresses(event);
  }

  window.addEventListener('scroll', ({ timeStamp }) => (lastScrollTime = timeStamp), PASSIVE_CAPTURE);
  window.addEventListener('touchstart', startPresses, PASSIVE_CAPTURE);
  window.addEventListener('touchmove', movePresses, PASSIVE_CAPTURE);
  window.addEventListener('touchcancel', cancelPresses, PASSIVE_CAPTURE);
  window.addEventListener('touchend', releasePresses, { passive: false });
}

/** A `DragArea` captures the mouse, so the browser would click the button on which a drag began. */
export function suppressClicksAfterDrags(): void {
  let origin: Point | undefined;
  let hasDragged = false;

  function startDrag(event: PointerEvent) {
    origin = findButton(event.target)?.closest('[data-drag-area]') ? toPoint(event) : undefined;
    hasDragged = false;
  }

  function trackDrag(event: MouseEvent) {
    if (origin && event.buttons) hasDragged ||= getDistance(origin, toPoint(event)) > MAX_TAP_DISTANCE;
  }

  window.addEventListener('pointerdown', startDrag, PASSIVE_CAPTURE);
  window.addEventListener('mousemove', trackDrag, PASSIVE_CAPTURE);
  // The `detail` of a keyboard's click is 0.
  window.addEventListener(
    'click',
    (event) => hasDragged && event.detail > 0 && event.stopPropagation(),
    true,
  );
}
