import Svg, { Path } from 'react-native-svg';
import { useThemeColors } from '@/lib/hooks/use-theme-colors';

/** The fingertip's position, in fractions of the hand's size. */
export const FINGERTIP = { x: 0.35, y: 0.06 };

export function PointingHand({ size }: { size: number }) {
  const { white, ink } = useThemeColors();
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Path
        d="M6.5 14V3a2 2 0 0 1 4 0v7V9a1.7 1.7 0 0 1 3.4 0v2-1a1.7 1.7 0 0 1 3.4 0v2-.8a1.6 1.6 0 0 1 3.2 0V17c0 4-2.5 6-6 6h-2c-2.5 0-4-1-5.5-3l-4.3-6c-1-1.8 1-3 2.3-1.7z"
        fill={white}
        stroke={ink}
        strokeWidth={1.2}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
