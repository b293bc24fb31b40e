import { createContext, useContext } from 'react';
import { THEMES, type ThemeColors } from '@/lib/theme';

export const ThemeColorsContext = createContext(THEMES.light);

/** Colour values for SVG and native props. Views and text use class names instead. */
export function useThemeColors(): ThemeColors {
  return useContext(ThemeColorsContext);
}
