import { parseNumber } from '@sunbula/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { joinNumberParts, splitNumberParts } from './number-parts';

test('the boxes survive as text, and are a number only if the fraction is whole or absent', () => {
  const boxes = fc.record({
    whole: fc.constantFrom('', '٢'),
    numerator: fc.constantFrom('', '1'),
    denominator: fc.constantFrom('', '30'),
  });
  const property = fc.property(boxes, (parts) => {
    const value = joinNumberParts(parts);
    expect(splitNumberParts(value, true)).toEqual(parts);
    expect(parseNumber(value) === 'unparsable').toBe(!parts.numerator !== !parts.denominator);
  });
  fc.assert(property, { seed: 1 });
});
