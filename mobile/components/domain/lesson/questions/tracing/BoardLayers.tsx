import { listModelStrokes, TRACING_SIZE, type GlyphModel, type Stroke } from '@sunbula/core';
import { getBearing, getDistance, interpolatePoints, roundValue, type Point } from '@sunbula/core/pictures';
import { memo, type PropsWithChildren } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { View } from '@/components/ui/View';
import { useThemeColors } from '@/lib/hooks/use-theme-colors';
import type { ColorName } from '@/lib/theme';

const [INK_WIDTH, DOT_WIDTH, GUIDE_WIDTH] = [5.5, 8, 11];
/** In points of the model, which are one unit apart. */
const [FIRST_ARROW_INDEX, ARROW_INTERVAL] = [11, 22];
const MIN_ARROW_DISTANCE = 8;
const LINE_PROPS = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

/** Curves through the midpoints of `stroke`, which hides the rounding of its coordinates. */
function toSubpath(stroke: Stroke): string {
  const formatPoint = (point: Point) => point.map((value) => roundValue(value, 1)).join(' ');
  const segments = stroke.map((point, index) =>
    index === 0
      ? `M${formatPoint(point)}`
      : `Q${formatPoint(point)} ${formatPoint(interpolatePoints(point, stroke[index + 1] ?? point))}`,
  );
  // A dot gets a tiny length, so that every renderer draws its round cap.
  return `${segments.join('')}h0.01`;
}

const toPath = (strokes: Stroke[]) => strokes.map(toSubpath).join('');

function Layer({ children, testID }: PropsWithChildren<{ testID?: string }>) {
  return (
    <View testID={testID} className="pointer-events-none absolute inset-0">
      <Svg width="100%" height="100%" viewBox={`0 0 ${TRACING_SIZE} ${TRACING_SIZE}`}>
        {children}
      </Svg>
    </View>
  );
}

export function RuledLines({ model }: { model: GlyphModel }) {
  const colors = useThemeColors();
  return (
    <Layer>
      {model.ruledLines.map((y, index) => (
        <Path
          key={y}
          d={`M0 ${y}H${TRACING_SIZE}`}
          stroke={colors['input-border']}
          strokeWidth={0.5}
          strokeDasharray={index > 0 ? [2, 2] : undefined}
        />
      ))}
    </Layer>
  );
}

/** Where the pen retraces a line, only the arrow of its first pass is drawn. */
function listArrows(lines: Stroke[]): { point: Point; degrees: number }[] {
  return lines.flatMap((line) =>
    line.flatMap((point, index) => {
      const [before, after] = [line[index - 3], line[index + 3]];
      if (index % ARROW_INTERVAL !== FIRST_ARROW_INDEX || !before || !after) return [];
      const isAtCorner = getDistance(before, after) < 5;
      const isRetraced = line
        .slice(0, index - MIN_ARROW_DISTANCE)
        .some((other) => getDistance(point, other) < 4);
      return isAtCorner || isRetraced ? [] : { point, degrees: -getBearing(before, after) };
    }),
  );
}

/** The glyph as a pale track, with arrows along it. */
export const GuideLayer = memo(function GuideLayer({ model }: { model: GlyphModel }) {
  const colors = useThemeColors();
  return (
    <Layer testID="tracing-guide">
      <Path
        {...LINE_PROPS}
        d={toPath(listModelStrokes(model))}
        stroke={colors.border}
        strokeWidth={GUIDE_WIDTH}
      />
      <Path
        {...LINE_PROPS}
        d={toPath(listModelStrokes(model))}
        stroke={colors['input-border']}
        strokeWidth={1.3}
        strokeDasharray={[0.1, 2.6]}
      />
      {listArrows(model.lines).map(({ point, degrees }, index) => (
        <Path
          {...LINE_PROPS}
          key={index}
          d="M-1.6 -2.6L1.4 0L-1.6 2.6"
          transform={`translate(${point.join(' ')}) rotate(${degrees})`}
          stroke={colors.muted}
          strokeWidth={1.3}
        />
      ))}
    </Layer>
  );
});

export function InkLayer({
  strokes,
  color,
  testID,
}: {
  strokes: Stroke[];
  color: ColorName;
  testID?: string;
}) {
  const stroke = useThemeColors()[color];
  const dots = strokes.filter(({ length }) => length <= 2).map((points) => points.slice(0, 1));
  return (
    strokes.length > 0 && (
      <Layer testID={testID}>
        <Path {...LINE_PROPS} d={toPath(strokes)} stroke={stroke} strokeWidth={INK_WIDTH} />
        <Path {...LINE_PROPS} d={toPath(dots)} stroke={stroke} strokeWidth={DOT_WIDTH} />
      </Layer>
    )
  );
}

/** The green circle where the pen starts or continues. */
export function StartLayer({ start }: { start: Point | undefined }) {
  const colors = useThemeColors();
  return (
    start && (
      <Layer>
        <Circle
          cx={start[0]}
          cy={start[1]}
          r={5}
          fill={colors['success-border']}
          stroke={colors.card}
          strokeWidth={1}
        />
      </Layer>
    )
  );
}
