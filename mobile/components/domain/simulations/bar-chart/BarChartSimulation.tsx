import { snapBarValue } from '@sunbula/core';
import { useState } from 'react';
import Svg, { Circle, Line, Rect } from 'react-native-svg';
import { DragTrack } from '@/components/ui/DragTrack';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useDrawingScale } from '@/lib/hooks/use-drawing-scale';
import { useThemeColors } from '@/lib/hooks/use-theme-colors';
import { useTranslation } from '@/lib/hooks/use-translation';
import { getSeriesColor } from '@/lib/theme';
import type { SimulationProps } from '../simulation-view';
import { BarControls } from './BarControls';

const TICK_HEIGHT = 26;

export function BarChartSimulation({ config, onGoalReached }: SimulationProps<'barChart'>) {
  const { t } = useTranslation();
  const tickHeight = TICK_HEIGHT * useDrawingScale();
  const colors = useThemeColors();
  const { maxValue, tickInterval, categories } = config;
  const [values, setValues] = useState(() => categories.map(() => 0));
  const ticks = Array.from({ length: maxValue / tickInterval + 1 }, (_, index) => index * tickInterval);
  const chartHeight = ticks.length * tickHeight;
  const getY = (value: number) => ((maxValue - value) / tickInterval + 0.5) * tickHeight;

  function setBarValue(barIndex: number, value: number, isFinal = true) {
    const nextValues = values.map((current, index) =>
      index === barIndex ? snapBarValue(value, config) : current,
    );
    setValues(nextValues);
    if (isFinal && categories.every((category, index) => category.value === nextValues[index]))
      onGoalReached();
  }

  return (
    <View className="-mx-2 flex-row">
      <View aria-hidden className="w-8 flex-col-reverse" style={{ height: chartHeight }}>
        {ticks.map((tick) => (
          <View key={tick} className="justify-center" style={{ height: tickHeight }}>
            <Text variant="figure" color="muted" isCentered>
              {t('common.number', { value: tick })}
            </Text>
          </View>
        ))}
      </View>
      {categories.map(({ label, value: expectedValue }, index) => {
        const value = values[index] ?? 0;
        return (
          <View key={index} className="flex-1">
            <DragTrack
              testID={`bar-${index}`}
              axis="y"
              onPoint={(ratio, isFinal) =>
                setBarValue(index, maxValue - (ratio * ticks.length - 0.5) * tickInterval, isFinal)
              }
            >
              <View
                accessible
                role="img"
                aria-live="polite"
                aria-label={`${label} ${t('common.number', { value })}`}
              >
                <Svg width="100%" height={chartHeight}>
                  {ticks.map((tick) => (
                    <Line
                      key={tick}
                      x1={0}
                      x2="100%"
                      y1={getY(tick)}
                      y2={getY(tick)}
                      stroke={tick === 0 ? colors.muted : colors.border}
                    />
                  ))}
                  <Rect
                    x="22%"
                    width="56%"
                    y={getY(value) - 2}
                    height={getY(0) - getY(value) + 4}
                    rx={4}
                    fill={getSeriesColor(index)}
                  />
                  <Circle
                    cx="50%"
                    cy={getY(value)}
                    r={9}
                    fill={colors.white}
                    stroke={getSeriesColor(index)}
                    strokeWidth={4}
                  />
                </Svg>
              </View>
            </DragTrack>
            <BarControls
              index={index}
              label={label}
              expectedValue={expectedValue}
              isMatched={value === expectedValue}
              onStep={(tickCount) => setBarValue(index, value + tickCount * tickInterval)}
            />
          </View>
        );
      })}
    </View>
  );
}
