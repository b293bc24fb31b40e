import { getDistance, MAX_TAP_DISTANCE, type Point } from './geometry';

/** For this long after a press, a control that has appeared under the finger ignores it. */
export const DOUBLE_TAP_GUARD_MS = 350;

/**
 * Decides which of several simultaneous touches is a tap. The first to be released in place is, and it
 * discards the others, so neither a resting thumb nor an overlapping press acts.
 */
export function createPressTracker<TouchId>() {
  let presses: { touchId: TouchId; origin: Point; isKey: boolean }[] = [];
  const findPressIndex = (touchId: TouchId) => presses.findIndex((press) => press.touchId === touchId);

  function cancelPress(touchId: TouchId): void {
    presses = presses.filter((press) => press.touchId !== touchId);
  }

  return {
    cancelPress,

    /** `isKey` keeps the press when an earlier one is released, as in typing with two thumbs. */
    startPress(touchId: TouchId, origin: Point, isKey = false): void {
      cancelPress(touchId);
      presses.push({ touchId, origin, isKey });
    },

    /** A swipe discards its own press and those of the fingers that already rested on the screen. */
    movePress(touchId: TouchId, point: Point): void {
      const index = findPressIndex(touchId);
      const origin = presses[index]?.origin;
      if (origin && getDistance(origin, point) > MAX_TAP_DISTANCE) presses = presses.slice(index + 1);
    },

    /** Returns whether the touch is a tap. */
    releasePress(touchId: TouchId): boolean {
      const index = findPressIndex(touchId);
      if (index >= 0) presses = presses.slice(index + 1).filter(({ isKey }) => isKey);
      return index >= 0;
    },
  };
}
