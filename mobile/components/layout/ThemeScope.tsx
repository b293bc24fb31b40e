import { vars } from 'nativewind';
import { useMemo, type PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';
import { View } from '@/components/ui/View';
import { ThemeColorsContext, useThemeColors } from '@/lib/hooks/use-theme-colors';
import { createAccentColors, type ThemeColors } from '@/lib/theme';

/** Fills its parent and provides `colors` both as CSS variables and through `useThemeColors`. */
export function ThemeScope({ colors, children }: PropsWithChildren<{ colors: ThemeColors }>) {
  const variables = useMemo(
    () => vars(Object.fromEntries(Object.entries(colors).map(([name, value]) => [`--${name}`, value]))),
    [colors],
  );
  return (
    <ThemeColorsContext value={colors}>
      <View className="flex-1" style={variables}>
        {children}
      </View>
    </ThemeColorsContext>
  );
}

/** Makes a subject's colour the `accent` and `accent-text` of its subtree. */
export function AccentScope({ color, children }: PropsWithChildren<{ color: string | undefined }>) {
  const parentColors = useThemeColors();
  const isDark = useColorScheme() === 'dark';
  const colors = useMemo(
    () => (color ? { ...parentColors, ...createAccentColors(color, isDark) } : parentColors),
    [parentColors, color, isDark],
  );
  return <ThemeScope colors={colors}>{children}</ThemeScope>;
}
