import {
  createSeededRandom,
  detectTextDirection,
  shuffleItems,
  stripTashkeel,
  type QuestionItem,
  type TextDirection,
} from '@sunbula/core';
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useDirection } from '@/lib/hooks/use-direction';

const LARGE_DIGITS_PER_ROW = 15;
const BASE_WINDOW_HEIGHT = 680;
const MAX_PICTURE_SCALE = 1.8;

/** The visible length of the longest item, which decides between columns and rows. */
export function getMaxTextLength(items: readonly QuestionItem[]): number {
  return Math.max(...items.map(({ text = '' }) => stripTashkeel(text).replace(/[[\]^]/g, '').length));
}

/** Arabic-Indic digits are small and zero is a dot, so numbers and sums are enlarged whenever they fit. */
export function areShortNumbers(items: readonly QuestionItem[], columnCount = 2): boolean {
  return (
    getMaxTextLength(items) * columnCount <= LARGE_DIGITS_PER_ROW &&
    items.every(({ text = '', audio }) => !audio && !/\p{L}/u.test(text))
  );
}

/** The factor for the cards' pictures. A taller window than a small phone's gets larger ones. */
export function usePictureScale(): number {
  return Math.min(Math.max(useWindowDimensions().height / BASE_WINDOW_HEIGHT, 1), MAX_PICTURE_SCALE);
}

/** Cards run in the direction of their own words: an English sentence is ordered left to right. */
export function useItemsDirection(items: readonly QuestionItem[]): TextDirection {
  return detectTextDirection(items.map(({ text }) => text).join(' '), useDirection());
}

export function shuffleBySeed<Item>(items: readonly Item[], seed: string): Item[] {
  return shuffleItems(items, createSeededRandom(seed));
}

export function useShuffledItems<Item>(items: readonly Item[], seed: string): Item[] {
  return useMemo(() => shuffleBySeed(items, seed), [items, seed]);
}
