import { BLANK } from '@sunbula/core';

export const NUMBER_PART_NAMES = ['whole', 'numerator', 'denominator'] as const;
export type NumberPartName = (typeof NUMBER_PART_NAMES)[number];
export type NumberParts = Record<NumberPartName, string>;

/** Splits typed text such as `2 1/3` into the stacked boxes. A lone number fills the first box. */
export function splitNumberParts(value: string, hasWholeBox: boolean): NumberParts {
  const [head = '', ...afterBar] = value.replace(BLANK, '').split('/');
  const spaceIndex = head.lastIndexOf(' ');
  if (hasWholeBox && afterBar.length === 0 && spaceIndex === -1)
    return { whole: value, numerator: '', denominator: '' };
  return {
    whole: head.slice(0, Math.max(spaceIndex, 0)),
    numerator: head.slice(spaceIndex + 1),
    denominator: afterBar.join('/'),
  };
}

/** An empty numerator is written as `BLANK`, because `2 /3` would be read as two thirds. */
export function joinNumberParts({ whole, numerator, denominator }: NumberParts): string {
  if (!numerator && !denominator) return whole;
  return `${whole ? `${whole} ` : ''}${numerator || BLANK}/${denominator}`;
}
