import { parseChoice, parseValue, type PictureArguments } from './arguments';
import { PictureError, type Point } from './drawing';
import { getBearing, getDistance, getPolarPoint } from './geometry';
import { NAMED_COLORS, type Tone } from './palette';

export function parseTone(input: PictureArguments, defaultTone: Tone): Tone {
  return input.hasOption('color')
    ? parseChoice(input.getText('color'), 'the color', NAMED_COLORS)
    : defaultTone;
}

/** Returns the labels of `option`. `_` is no label, and a bare number gets `suffix`, by default the `unit`. */
export function parseLabels(
  input: PictureArguments,
  option: string,
  maxCount: number,
  suffix = ` ${input.getText('unit')}`,
): string[] {
  const words = input.getWords(option);
  if (words.length > maxCount)
    throw new PictureError(
      `"${option}" takes at most ${maxCount} labels, got ${words.length}; quote a label that has a space`,
    );
  return words.map((word) => (word === '_' ? '' : /^[\d.,٫/ ]+$/.test(word) ? (word + suffix).trim() : word));
}

/** Parses a figure's measurements, which are either all given or all left to `defaults`. */
export function parseDimensions(words: string[], defaults: number[]): number[] {
  if (words.length === 0) return defaults;
  if (words.length === defaults.length)
    return words.map((word) => parseValue(word, 'a measurement', 0.01, 1e6));
  throw new PictureError(`expected ${defaults.length} measurements, got "${words.join(' ')}"`);
}

/** Returns a function that turns a point counterclockwise about the origin by the `rotate` option. */
export function createRotation(input: PictureArguments): (point: Point) => Point {
  const degrees = input.getValue('rotate', 0, -360, 360);
  return (point) => getPolarPoint([0, 0], getDistance([0, 0], point), getBearing([0, 0], point) + degrees);
}
