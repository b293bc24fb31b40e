import { expect, test } from 'vitest';
import { computeStatusRefreshDelay, getDisplayedTime } from './schedule';

const NOW = new Date(2027, 0, 8, 23).getTime();

function createChallenge(status, startOffsetMs, endOffsetMs) {
  return {
    status,
    startsAt: new Date(NOW + startOffsetMs).toISOString(),
    endsAt: new Date(NOW + endOffsetMs).toISOString(),
  };
}

test.each([
  [
    'the nearest start or end',
    [createChallenge('active', -1, 90_000), createChallenge('upcoming', 5000, 9000)],
    6000,
  ],
  ['an end that the server has not reached', [createChallenge('active', -9000, -5000)], 30_000],
  ['a distant end', [createChallenge('active', -1, 2 ** 32)], 120_000],
  ['only closed challenges', [createChallenge('closed', -9000, -5000)], 120_000],
])('computes the refresh delay for %s', (_name, challenges, expectedDelay) => {
  expect(computeStatusRefreshDelay(challenges, NOW)).toBe(expectedDelay);
});

test('an end at midnight is shown on the last day of the challenge', () => {
  expect(getDisplayedTime(createChallenge('active', -1, 3_600_000))).toEqual(new Date(2027, 0, 8, 23, 59));
  expect(getDisplayedTime(createChallenge('active', -1, 1_800_000))).toEqual(new Date(2027, 0, 8, 23, 30));
  expect(getDisplayedTime(createChallenge('upcoming', 3_600_000, 2 ** 32))).toEqual(new Date(2027, 0, 9));
});
