import fc from 'fast-check';
import { expect, test } from 'vitest';
import { computeRevealDistance } from './reveal-distance';

const VIEWPORT = { top: 300, bottom: 540 };

test('the first mistake is always revealed, with the whole answer if that fits, and nothing moves needlessly', () => {
  const property = fc.property(
    fc.nat(800),
    fc.array(fc.boolean(), { minLength: 1, maxLength: 8 }),
    (top, rows) => {
      const answer = { top, bottom: top + 60 * rows.length };
      const mistakes = rows.flatMap((isIncorrect, index) =>
        isIncorrect ? { top: top + 60 * index, bottom: top + 60 * (index + 1) } : [],
      );
      const distance = computeRevealDistance(VIEWPORT, [...mistakes, answer]);
      const isVisible = (span, offset) =>
        span.top - offset >= VIEWPORT.top && span.bottom - offset <= VIEWPORT.bottom;
      if (mistakes[0]) expect(isVisible(mistakes[0], distance)).toBe(true);
      expect(isVisible(answer, distance)).toBe(rows.length <= 4);
      if (isVisible(answer, 0)) expect(distance).toBe(0);
    },
  );
  fc.assert(property, { seed: 14, numRuns: 500 });
});
