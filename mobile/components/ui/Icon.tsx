import type { Icon as TablerIcon } from '@tabler/icons-react-native';
import { memo } from 'react';
import { View } from 'react-native';
import { useDirection } from '@/lib/hooks/use-direction';
import { useThemeColors } from '@/lib/hooks/use-theme-colors';
import type { ColorName } from '@/lib/theme';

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
  return (
    <View aria-hidden style={isMirrored ? MIRRORED_STYLE : undefined}>
      <Glyph color={colors[color]} size={size} />
    </View>
  );
});
