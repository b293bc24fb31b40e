import { useThemeColors } from '@/lib/hooks/use-theme-colors';
import type { ColorName } from '@/lib/theme';
import { View } from './View';

/** A decorative bar for a `value` from 0 to 1 that adjacent text states. */
export function ProgressBar({ value, color = 'success-border' }: { value: number; color?: ColorName }) {
  const colors = useThemeColors();
  return (
    <View aria-hidden className="h-3 overflow-hidden rounded-full bg-border">
      <View
        className="h-3 rounded-full"
        style={{ width: `${value * 100}%`, backgroundColor: colors[color] }}
      />
    </View>
  );
}
