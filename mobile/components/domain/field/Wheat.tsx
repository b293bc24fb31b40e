import { createSeededRandom } from '@sunbula/core';
import Svg, { Path } from 'react-native-svg';
import { View } from '@/components/ui/View';
import { FIELD_COLORS } from '@/lib/theme';

// Both plants stand on the origin, and an ear is 100 high.
const GRAIN_PAIRS = [-50, -61, -72].map((y) => `M0 ${y}q-14-2-12-17q12 3 12 17q14-2 12-17q-12 3-12 17Z`);
const EAR_PATH = `M-1.2 0V-80h2.4V0ZM0-14q3-20 18-26q-3 18-18 26Z${GRAIN_PAIRS.join('')}M0-79q-9-10 0-21q9 11 0 21Z`;
const SPROUT_PATH = 'M-1.2 0v-16h2.4V0ZM0-13q-14 0-15-14q14 0 15 14ZM0-16q0-16 15-17q0 16-15 17Z';
const MAX_LEAN_DEGREES = 9;

function Plant({ isGrown, transform }: { isGrown: boolean; transform?: string }) {
  const { ear, earBorder, sprout } = FIELD_COLORS;
  return isGrown ? (
    <Path
      testID="wheat-ear"
      d={EAR_PATH}
      transform={transform}
      fill={ear}
      stroke={earBorder}
      strokeLinejoin="round"
      strokeWidth={1.2}
    />
  ) : (
    <Path d={SPROUT_PATH} transform={transform} fill={sprout} />
  );
}

export function WheatIcon({ size }: { size: number }) {
  return (
    <View aria-hidden>
      <Svg width={size * 0.6} height={size} viewBox="-18 -102 36 60">
        <Path
          d={EAR_PATH}
          fill={FIELD_COLORS.ear}
          stroke={FIELD_COLORS.earBorder}
          strokeLinejoin="round"
          strokeWidth={2}
        />
      </Svg>
    </View>
  );
}

interface WheatRowProps {
  rowIndex: number;
  /** The ears of this row. The other plants are sprouts. */
  earCount: number;
  plantCount: number;
  /** The row runs from `startX` to `endX`, in either direction. */
  startX: number;
  endX: number;
  y: number;
  earHeight: number;
}

/** One row of plants inside an `Svg`. Each plant keeps its height and lean as the row fills. */
export function WheatRow({ rowIndex, earCount, plantCount, startX, endX, y, earHeight }: WheatRowProps) {
  const random = createSeededRandom(`row ${rowIndex}`);
  const stagger = [0.5, 0.1, 0.85][rowIndex % 3] ?? 0;
  return Array.from({ length: plantCount }, (_, index) => {
    const x = startX + ((endX - startX) * (index + stagger)) / plantCount;
    const lean = (2 * random() - 1) * MAX_LEAN_DEGREES;
    const scale = (earHeight / 100) * (1 - random() / 6);
    return (
      <Plant
        key={index}
        isGrown={index < earCount}
        transform={`translate(${x} ${y}) rotate(${lean}) scale(${scale})`}
      />
    );
  });
}
