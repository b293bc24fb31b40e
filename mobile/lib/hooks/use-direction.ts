import type { Language, TextDirection } from '@sunbula/core';
import { createContext, useContext } from 'react';

export const DirectionContext = createContext<TextDirection>('rtl');

export function getLanguageDirection(language: Language): TextDirection {
  return language === 'ar' ? 'rtl' : 'ltr';
}

/** The layout direction of the nearest `DirectionView`. */
export function useDirection(): TextDirection {
  return useContext(DirectionContext);
}
