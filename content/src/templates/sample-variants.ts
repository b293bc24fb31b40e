import type { LessonFile } from '../lesson-file/lesson-schema';

function sumNumerals(text = ''): number {
  return (text.match(/=[\d.]+/g) ?? []).reduce((sum, match) => sum + Number.parseFloat(match.slice(1)), 0);
}

/**
 * Lists the indices, through the sequence and then the bank, of what a review looks at: every step and
 * plain question, and each template's variants with the smallest and the largest values.
 */
export function listSampleIndices({ steps, bank }: LessonFile): number[] {
  const entries = bank
    .map(({ entryNumber, variant }, index) => ({ entryNumber, index, sum: sumNumerals(variant?.values) }))
    .sort((left, right) => left.entryNumber - right.entryNumber || left.sum - right.sum);
  const extremes = entries.filter(({ entryNumber }, index) =>
    [entries[index - 1], entries[index + 1]].some((neighbour) => neighbour?.entryNumber !== entryNumber),
  );
  return [...steps.keys(), ...extremes.map(({ index }) => steps.length + index)];
}
