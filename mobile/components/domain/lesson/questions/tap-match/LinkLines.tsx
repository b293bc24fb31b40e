import Svg, { Path } from 'react-native-svg';
import { View } from '@/components/ui/View';
import { useDirection } from '@/lib/hooks/use-direction';
import { useThemeColors } from '@/lib/hooks/use-theme-colors';

export const GUTTER_WIDTH = 32;

const LINE_COLORS = { linked: 'accent-text', correct: 'success-border', incorrect: 'danger-border' } as const;
export type LinkStatus = keyof typeof LINE_COLORS;

/** Draws links across the gutter between the source and target columns. Incorrect ones are dashed. */
export function LinkLines({ lines }: { lines: { sourceY: number; targetY: number; status: LinkStatus }[] }) {
  const colors = useThemeColors();
  const [sourceX, targetX] = useDirection() === 'rtl' ? [GUTTER_WIDTH, 0] : [0, GUTTER_WIDTH];
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0 items-center">
      <Svg width={GUTTER_WIDTH} height="100%">
        {lines.map(({ sourceY, targetY, status }, index) => (
          <Path
            key={index}
            testID={`link-${status}`}
            d={`M${sourceX} ${sourceY}L${targetX} ${targetY}`}
            stroke={colors[LINE_COLORS[status]]}
            strokeWidth={4}
            strokeLinecap="round"
            strokeDasharray={status === 'incorrect' ? [3, 8] : undefined}
          />
        ))}
      </Svg>
    </View>
  );
}
