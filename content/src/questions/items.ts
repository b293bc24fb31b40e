import { createSeededRandom, hasDuplicates, shuffleUnsolved } from '@sunbula/core';
import { z } from 'zod';
import type { Item } from '../lesson-file/fields';
import { getPictureKey } from '../pictures/picture-key';

export function getItemKey({ picture, text }: Item): string {
  return JSON.stringify([getPictureKey(picture), text.display || (picture ? '' : text.speech)]);
}

export function hasEqualItems(items: Item[]): boolean {
  return hasDuplicates(items.map(getItemKey));
}

/** Returns a permutation other than the identity, because files list items in the correct order. */
export function reorderItems<Value>(items: Value[], seed: string): Value[] {
  return shuffleUnsolved(items, createSeededRandom(seed), (order) =>
    order.every((item, index) => item === items[index]),
  );
}

export function createTextItem(display: string): Item {
  return { text: { display, speech: '', spokenTokens: [] }, hasAudio: false };
}

/** Splits at each comma that a space follows, so that `٠,٥` stays whole. */
export function splitList(source: string): string[] {
  return source.split(/\s*[,،]\s+/);
}

/** Accepts a YAML list, or one text whose values are separated by commas. */
export function createListSchema<Schema extends z.ZodType>(valueSchema: Schema) {
  return z.preprocess(
    (input) => (typeof input === 'string' ? splitList(input) : input),
    z.array(valueSchema).min(1),
  );
}
