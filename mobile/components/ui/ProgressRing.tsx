import type { PropsWithChildren } from 'react';
import Svg, { Circle } from 'react-native-svg';
import { useThemeColors } from '@/lib/hooks/use-theme-colors';
import type { ColorName } from '@/lib/theme';
import { View } from './View';

interface ProgressRingProps extends PropsWithChildren {
  /** From 0 to 1. */
  value: number;
  size: number;
  color?: ColorName;
}

export function ProgressRing({ value, size, color = 'accent-text', children }: ProgressRingProps) {
  const colors = useThemeColors();
  const strokeWidth = size / 11;
  const center = size / 2;
  const circle = { cx: center, cy: center, r: center - strokeWidth / 2, strokeWidth, fill: 'none' };
  const circumference = 2 * Math.PI * circle.r;
  return (
    <View className="items-center justify-center" style={{ width: size, height: size }}>
      <View aria-hidden className="absolute inset-0">
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.border} />
          {value > 0 && (
            <Circle
              {...circle}
              stroke={colors[color]}
              strokeDasharray={[circumference * value, circumference]}
              transform={`rotate(-90 ${center} ${center})`}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}
