import type { TextDirection } from '@sunbula/core';
import { createContext, useContext } from 'react';

export const DirectionContext = createContext<TextDirection>('rtl');

/** The layout direction of the nearest `DirectionView`. */
export function useDirection(): TextDirection {
  return useContext(DirectionContext);
}
