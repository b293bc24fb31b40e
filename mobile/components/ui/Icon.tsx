import type { Icon as TablerIcon } from '@tabler/icons-react-native';
import clsx from 'clsx';
import { memo, useMemo } from 'react';
import { Platform } from 'react-native';
import { useDirection } from '@/lib/hooks/use-direction';
import { useThemeColors } from '@/lib/hooks/use-theme-colors';
import type { ColorName } from '@/lib/theme';
import { View } from './View';

export type { TablerIcon };

const MIRRORED_STYLE = { transform: [{ scaleX: -1 }] };

interface IconProps {
  icon: TablerIcon;
  color?: ColorName;
  size?: number;
  /** Mirrors a left-to-right icon, such as an arrow, in a right-to-left layout. */
  isDirectional?: boolean;
}

export const Icon = memo(function Icon({
  icon: Glyph,
  color = 'foreground',
  size = 26,
  isDirectional,
}: IconProps) {
  const colors = useThemeColors();
  const isMirrored = useDirection() === 'rtl' && isDirectional;
  // In a browser the paths inherit the colour, so changing it does not render them again.
  const glyphColor = Platform.OS === 'web' ? 'currentColor' : colors[color];
  const glyph = useMemo(() => <Glyph color={glyphColor} size={size} />, [Glyph, glyphColor, size]);
  const styleProps =
    Platform.OS === 'web'
      ? { className: clsx(`text-${color}`, isMirrored && 'web:[transform:scaleX(-1)]') }
      : { style: isMirrored ? MIRRORED_STYLE : undefined };
  return (
    <View aria-hidden {...styleProps}>
      {glyph}
    </View>
  );
});
