import {
  createSeededRandom,
  detectTextDirection,
  shuffleItems,
  stripTashkeel,
  type QuestionItem,
  type TextDirection,
} from '@sunbula/core';
import { useMemo } from 'react';
import { useDirection } from '@/lib/hooks/use-direction';

/** The visible length of the longest item, which decides between columns and rows. */
export function getMaxTextLength(items: readonly QuestionItem[]): number {
  return Math.max(...items.map(({ text = '' }) => stripTashkeel(text).length));
}

/** Cards run in the direction of their own words: an English sentence is ordered left to right. */
export function useItemsDirection(items: readonly QuestionItem[]): TextDirection {
  return detectTextDirection(items.map(({ text }) => text).join(' '), useDirection());
}

export function useShuffledItems<Item>(items: readonly Item[], seed: string): Item[] {
  return useMemo(() => shuffleItems(items, createSeededRandom(seed)), [items, seed]);
}
