import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { usePlatform } from '../platform/adapters';

const MIN_COMPACT_WIDTH = 300;
const MIN_REGULAR_WIDTH = 375;

/** Classifies the window's width divided by the font scale. Only enlarged text makes a phone `narrow`. */
export function useWidthClass(): 'narrow' | 'compact' | 'regular' {
  const { width, fontScale } = useWindowDimensions();
  const [platformFontScale] = useState(usePlatform().getFontScale);
  const scaledWidth = width / (platformFontScale ?? fontScale);
  if (scaledWidth < MIN_COMPACT_WIDTH) return 'narrow';
  return scaledWidth < MIN_REGULAR_WIDTH ? 'compact' : 'regular';
}
