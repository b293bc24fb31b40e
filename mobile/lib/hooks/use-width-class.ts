import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { usePlatform } from '../platform/adapters';
import { CONTENT_MAX_WIDTH } from '../theme';

const MIN_COMPACT_WIDTH = 300;
const MIN_REGULAR_WIDTH = 375;

/** Classifies the content's width divided by the font scale. Only enlarged text makes a phone `narrow`. */
export function useWidthClass(): 'narrow' | 'compact' | 'regular' {
  const { width, fontScale } = useWindowDimensions();
  const [platformFontScale] = useState(usePlatform().getFontScale);
  const scaledWidth = Math.min(width, CONTENT_MAX_WIDTH) / (platformFontScale ?? fontScale);
  if (scaledWidth < MIN_COMPACT_WIDTH) return 'narrow';
  return scaledWidth < MIN_REGULAR_WIDTH ? 'compact' : 'regular';
}
