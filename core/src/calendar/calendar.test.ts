import { expect, test } from 'vitest';
import { listWeekDates, toDateKey } from './dates';
import { correctTimestamp } from './device-time';

test.each([
  ['2027-01-08T21:59:59Z', '2027-01-08', '2027-01-02'],
  ['2027-01-08T22:00:00Z', '2027-01-09', '2027-01-09'],
  ['2027-06-30T21:00:00Z', '2027-07-01', '2027-06-26'],
])('%s is on %s, in the week from %s', (time, expectedDate, expectedSaturday) => {
  expect(toDateKey(time)).toBe(expectedDate);
  expect(listWeekDates(expectedDate)[0]).toBe(expectedSaturday);
});

test.each([
  ['a correct clock', '2027-01-06T10:00:00Z', undefined, '2027-01-06T10:00:00.000Z'],
  ['a clock that is still wrong', '2020-01-01T10:00:00Z', '2020-01-02T10:00:00Z', '2027-01-07T12:00:00.000Z'],
  [
    'a clock that has been corrected',
    '2020-01-01T10:00:00Z',
    '2027-01-08T12:00:00Z',
    '2027-01-08T12:00:00.000Z',
  ],
  ['a clock that has been reset', '2027-01-06T10:00:00Z', '2020-01-01T10:00:00Z', '2027-01-08T12:00:00.000Z'],
])('a timestamp from %s is converted', (_name, timestamp, sentAt, expected) => {
  expect(correctTimestamp(timestamp, sentAt, new Date('2027-01-08T12:00:00Z'))).toBe(expected);
});
