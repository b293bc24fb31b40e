import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getWeek } from './time';

test('weeks start on Saturday and cover all time without overlap, across daylight saving changes', () => {
  const timeArbitrary = fc.date({
    min: new Date('2026-01-01'),
    max: new Date('2036-01-01'),
    noInvalidDate: true,
  });
  const property = fc.property(timeArbitrary, (now) => {
    const { startsAt, endsAt, dates } = getWeek(now);
    expect(startsAt <= now && now < endsAt).toBe(true);
    expect(getWeek(endsAt).startsAt).toEqual(endsAt);
    expect(dates.map((date) => new Date(date).getUTCDay())).toEqual([6, 0, 1, 2, 3, 4, 5]);
  });
  fc.assert(property, {
    seed: 2027,
    examples: [[new Date('2026-03-28T12:00Z')], [new Date('2026-10-24T12:00Z')]],
  });
});
