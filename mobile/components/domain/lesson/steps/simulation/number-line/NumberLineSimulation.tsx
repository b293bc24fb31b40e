import { listReachablePositions } from '@sunbula/core';
import IconArrowLeft from '@tabler/icons-react-native/IconArrowLeft';
import IconArrowRight from '@tabler/icons-react-native/IconArrowRight';
import { useMemo, useState, type PropsWithChildren } from 'react';
import Svg, { Path } from 'react-native-svg';
import { DirectionView } from '@/components/layout/DirectionView';
import { Button } from '@/components/ui/Button';
import { Illustration } from '@/components/ui/Illustration';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useDrawingScale } from '@/lib/hooks/use-drawing-scale';
import { useThemeColors } from '@/lib/hooks/use-theme-colors';
import { useTranslation } from '@/lib/hooks/use-translation';
import { SimulationFrame } from '../parts/SimulationFrame';
import type { SimulationProps } from '../simulation-view';

const WIDTH = 300;
const HEIGHT = 120;
const AXIS_Y = 76;
const LABEL_CHARACTERS_PER_LINE = 22;

function LineAnchor({ ratio, top, children }: PropsWithChildren<{ ratio: number; top: number }>) {
  const scale = useDrawingScale();
  return (
    <View
      className="pointer-events-none absolute -ml-10 w-20 items-center"
      style={{ left: `${ratio * 100}%`, top: top * scale }}
    >
      {children}
    </View>
  );
}

/** The line ascends to the right in both languages. */
export function NumberLineSimulation({ config, stepProps }: SimulationProps<'numberLine'>) {
  const { t } = useTranslation();
  const scale = useDrawingScale();
  const colors = useThemeColors();
  const { min, max, start, target, jumpSizes } = config;
  const positions = useMemo(() => listReachablePositions(config), [config]);
  const [visitedPositions, setVisitedPositions] = useState([start]);
  const position = visitedPositions[visitedPositions.length - 1] ?? start;
  const getRatio = (value: number) => (value - min) / (max - min);
  const getX = (value: number) => getRatio(value) * WIDTH;
  const labelInterval = Math.ceil((positions.length * String(max).length) / LABEL_CHARACTERS_PER_LINE);

  function moveMarker(value: number) {
    // Returning to a visited position erases the jumps made since.
    const visitIndex = visitedPositions.indexOf(value);
    setVisitedPositions(
      visitIndex === -1 ? [...visitedPositions, value] : visitedPositions.slice(0, visitIndex + 1),
    );
  }

  const arcs = visitedPositions.map((value, index) => {
    const previous = visitedPositions[index - 1];
    return previous === undefined
      ? `M${getX(value)} ${AXIS_Y}`
      : `Q${getX((previous + value) / 2)} ${AXIS_Y - 50} ${getX(value)} ${AXIS_Y}`;
  });
  const jumps = jumpSizes.flatMap((size) => [-size, size]).sort((left, right) => left - right);

  return (
    <SimulationFrame
      stepProps={stepProps}
      guidance={t('simulations.position', { position, target })}
      isGoalReached={position === target}
    >
      <DirectionView direction="ltr" className="gap-3">
        <View testID="number-line" aria-hidden className="mx-6">
          <Svg
            width="100%"
            height={HEIGHT * scale}
            viewBox={`-1 0 ${WIDTH + 2} ${HEIGHT}`}
            preserveAspectRatio="none"
          >
            <Path
              d={`M0 ${AXIS_Y}H${WIDTH}${positions.map((value) => `M${getX(value)} ${AXIS_Y - 7}v14`).join('')}`}
              stroke={colors.foreground}
              strokeWidth={2}
            />
            <Path d={arcs.join('')} fill="none" stroke={colors['accent-text']} strokeWidth={3} />
          </Svg>
          {positions
            .filter((_, index) => index % labelInterval === 0)
            .map((value) => (
              <LineAnchor key={value} ratio={getRatio(value)} top={AXIS_Y + 10}>
                <Text variant="figure" color={value === position ? 'accent-text' : 'foreground'}>
                  {t('common.number', { value })}
                </Text>
              </LineAnchor>
            ))}
          <LineAnchor ratio={getRatio(target)} top={AXIS_Y - 40}>
            <Illustration name="star" size={30 * scale} />
          </LineAnchor>
          <LineAnchor ratio={getRatio(position)} top={AXIS_Y - 62}>
            <Illustration name="rabbit" size={52 * scale} />
          </LineAnchor>
        </View>
        <View className="flex-row flex-wrap gap-2">
          {jumps.map((jump) => (
            <Button
              key={jump}
              testID={`jump-${jump > 0 ? 'forward' : 'back'}-${Math.abs(jump)}`}
              variant="accent"
              icon={jump > 0 ? IconArrowRight : IconArrowLeft}
              label={`${jump > 0 ? '+' : '−'} ${t('common.number', { value: Math.abs(jump) })}`}
              aria-label={t(jump > 0 ? 'simulations.jumpForward' : 'simulations.jumpBack', {
                size: Math.abs(jump),
              })}
              disabled={position + jump < min || position + jump > max}
              onPress={() => moveMarker(position + jump)}
              className="grow"
            />
          ))}
        </View>
      </DirectionView>
    </SimulationFrame>
  );
}
