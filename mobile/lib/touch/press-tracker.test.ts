import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createPressTracker } from './press-tracker';

const ORIGIN = { x: 0, y: 0 };

test('of any overlapping presses, only the first to be released is a tap', () => {
  const property = fc.property(fc.shuffledSubarray([0, 1, 2, 3], { minLength: 4 }), (releaseOrder) => {
    const tracker = createPressTracker();
    for (const touchId of [0, 1, 2, 3]) tracker.startPress(touchId, ORIGIN);
    expect(releaseOrder.filter(tracker.releasePress)).toEqual([releaseOrder[0]]);
  });
  fc.assert(property, { seed: 14, numRuns: 50 });
});

test.each([
  ['thumb', ['finger']],
  ['finger', []],
])('after a swipe of the %s, the taps are %j', (movedId, expectedIds) => {
  const tracker = createPressTracker();
  const touchIds = ['thumb', 'finger'];
  for (const touchId of touchIds) tracker.startPress(touchId, ORIGIN);
  tracker.movePress(movedId, { x: 0, y: 40 });
  expect(touchIds.filter(tracker.releasePress)).toEqual(expectedIds);
});
