import { Fragment, memo } from 'react';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { View } from '@/components/ui/View';
import { useDirection } from '@/lib/hooks/use-direction';
import { useThemeColors } from '@/lib/hooks/use-theme-colors';
import { FIELD_COLORS } from '@/lib/theme';
import { WheatRow } from './Wheat';

const WIDTH = 330;
const HEIGHT = 220;
const SOIL_TOP = 112;
const MARGIN = 14;
const MIN_ROW_COUNT = 3;
const PLANTS_PER_ROW_RATIO = 3;
/** Beyond this, an ear would be too small to see. */
const MAX_ROW_COUNT = 15;
const OLIVE_TREE_TRANSFORMS = [
  'translate(44 92)',
  'translate(92 84) scale(0.7)',
  'translate(292 98) scale(0.85)',
];

function Landscape() {
  const colors = useThemeColors();
  return (
    <>
      <Rect width={WIDTH} height={HEIGHT} fill={colors.sky} />
      <Circle cx={236} cy={38} r={28} fill={colors.highlight} opacity={0.3} />
      <Circle cx={236} cy={38} r={19} fill={colors.highlight} />
      <Path d="M126 44a9 9 0 0 1 2-18a13 13 0 0 1 24-2a10 10 0 0 1 8 20Z" fill={colors.cloud} />
      <Path d="M0 84Q70 48 170 86T330 72V130H0Z" fill={colors.grass} opacity={0.55} />
      <Path d="M0 98Q90 78 190 98T330 92V130H0Z" fill={colors.grass} />
      {OLIVE_TREE_TRANSFORMS.map((transform) => (
        <G key={transform} transform={transform}>
          <Path d="M-5 4q4-12 0-26h10q-4 14 0 26Z" fill={FIELD_COLORS.furrow} />
          <Ellipse cy={-28} rx={24} ry={12} fill={FIELD_COLORS.olive} />
          <Ellipse cy={-38} rx={15} ry={11} fill={FIELD_COLORS.olive} />
        </G>
      ))}
      <Path d={`M0 ${SOIL_TOP}q165-12 330 0V${HEIGHT}H0Z`} fill={FIELD_COLORS.soil} />
    </>
  );
}

/** One ear per mastered skill, from the front row back. A full field gets another row and smaller plants. */
export const FieldScene = memo(function FieldScene({ earCount }: { earCount: number }) {
  const neededRowCount = Math.ceil(Math.sqrt(earCount / PLANTS_PER_ROW_RATIO));
  const rowCount = Math.min(MAX_ROW_COUNT, Math.max(MIN_ROW_COUNT, neededRowCount));
  const plantCount = rowCount * PLANTS_PER_ROW_RATIO;
  const rowHeight = (HEIGHT - SOIL_TOP) / rowCount;
  const [startX, endX] = useDirection() === 'rtl' ? [WIDTH - MARGIN, MARGIN] : [MARGIN, WIDTH - MARGIN];
  return (
    <View
      testID="field-scene"
      aria-hidden
      className="overflow-hidden rounded-xl"
      style={{ aspectRatio: WIDTH / HEIGHT }}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Landscape />
        {Array.from({ length: rowCount }, (_, depth) => {
          const rowIndex = rowCount - 1 - depth;
          const y = SOIL_TOP + (depth + 0.65) * rowHeight;
          return (
            <Fragment key={rowIndex}>
              <Rect y={y - rowHeight / 8} width={WIDTH} height={rowHeight / 4} fill={FIELD_COLORS.furrow} />
              <WheatRow
                {...{ rowIndex, plantCount, startX, endX, y }}
                earCount={earCount - rowIndex * plantCount}
                earHeight={(2.2 * rowHeight + 20) * (1 - (0.4 * rowIndex) / rowCount)}
              />
            </Fragment>
          );
        })}
      </Svg>
    </View>
  );
});
