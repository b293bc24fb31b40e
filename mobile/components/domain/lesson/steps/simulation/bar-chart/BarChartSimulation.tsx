import { snapBarValue } from '@sunbula/core';
import { useState } from 'react';
import Svg, { Line, Rect } from 'react-native-svg';
import { DragArea } from '@/components/ui/DragArea';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useDrawingScale } from '@/lib/hooks/use-drawing-scale';
import { useThemeColors } from '@/lib/hooks/use-theme-colors';
import { useTranslation } from '@/lib/hooks/use-translation';
import { getSeriesColor } from '@/lib/theme';
import { SimulationFrame } from '../parts/SimulationFrame';
import type { SimulationProps } from '../simulation-view';
import { BarControls } from './BarControls';

/** With its controls, the chart fits a 360×640 screen. */
const MAX_CHART_HEIGHT = 220;
const MAX_TICK_HEIGHT = 30;

export function BarChartSimulation({ config, stepProps }: SimulationProps<'barChart'>) {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const { maxValue, tickInterval, categories } = config;
  const [values, setValues] = useState(() => categories.map(() => 0));
  const ticks = Array.from({ length: maxValue / tickInterval + 1 }, (_, index) => index * tickInterval);
  const tickHeight = Math.min(MAX_TICK_HEIGHT, MAX_CHART_HEIGHT / ticks.length) * useDrawingScale();
  const isGoalReached = categories.every(({ value }, index) => value === values[index]);
  const chartHeight = ticks.length * tickHeight;
  const getY = (value: number) => ((maxValue - value) / tickInterval + 0.5) * tickHeight;

  function setBarValue(barIndex: number, value: number) {
    setValues(values.map((current, index) => (index === barIndex ? snapBarValue(value, config) : current)));
  }

  return (
    <SimulationFrame
      stepProps={stepProps}
      guidance={t(isGoalReached ? 'simulations.chartComplete' : 'simulations.raiseBars')}
      isGoalReached={isGoalReached}
    >
      <View className="flex-row">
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
              <DragArea
                testID={`bar-${index}`}
                isHorizontal
                onTap={({ y }) => setBarValue(index, maxValue - (y / tickHeight - 0.5) * tickInterval)}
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
                  </Svg>
                </View>
              </DragArea>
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
    </SimulationFrame>
  );
}
