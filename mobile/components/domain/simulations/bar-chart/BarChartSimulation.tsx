import { snapBarValue } from '@sunbula/core';
import IconMinus from '@tabler/icons-react-native/IconMinus';
import IconPlus from '@tabler/icons-react-native/IconPlus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { DragTrack } from '@/components/ui/DragTrack';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useThemeColors } from '@/lib/hooks/use-theme-colors';
import type { SimulationProps } from '../simulation-view';

const TICK_HEIGHT = 26;

export function BarChartSimulation({ config, onGoalReached }: SimulationProps<'barChart'>) {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const { maxValue, tickInterval, categories } = config;
  const [values, setValues] = useState(() => categories.map(() => 0));
  const ticks = Array.from({ length: maxValue / tickInterval + 1 }, (_, index) => index * tickInterval);
  const chartHeight = ticks.length * TICK_HEIGHT;
  const getY = (value: number) => ((maxValue - value) / tickInterval + 0.5) * TICK_HEIGHT;

  function setBarValue(barIndex: number, value: number, isFinal = true) {
    const nextValues = values.map((current, index) =>
      index === barIndex ? snapBarValue(value, config) : current,
    );
    setValues(nextValues);
    if (isFinal && categories.every((category, index) => category.value === nextValues[index]))
      onGoalReached();
  }

  return (
    <View className="flex-row">
      <View aria-hidden className="w-8 flex-col-reverse" style={{ height: chartHeight }}>
        {ticks.map((tick) => (
          <View key={tick} className="justify-center" style={{ height: TICK_HEIGHT }}>
            <Text variant="figure" color="muted" isCentered>
              {t('common.number', { value: tick })}
            </Text>
          </View>
        ))}
      </View>
      {categories.map(({ label, value: expectedValue }, index) => {
        const value = values[index] ?? 0;
        const isMatched = value === expectedValue;
        return (
          <View key={index} className="flex-1 items-center gap-1">
            <DragTrack
              testID={`bar-${index}`}
              axis="y"
              className="self-stretch"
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
                    rx={3}
                    fill={isMatched ? colors['success-border'] : colors['accent-text']}
                  />
                </Svg>
              </View>
            </DragTrack>
            <Text
              variant="label"
              color={isMatched ? 'success-text' : 'foreground'}
              isCentered
              className="grow self-stretch"
            >
              {`${label}\n${t('common.number', { value: expectedValue })}${isMatched ? ' ✓' : ''}`}
            </Text>
            <IconButton
              testID={`bar-${index}-increase`}
              icon={IconPlus}
              label={t('simulations.increase', { label })}
              onPress={() => setBarValue(index, value + tickInterval)}
            />
            <IconButton
              testID={`bar-${index}-decrease`}
              icon={IconMinus}
              label={t('simulations.decrease', { label })}
              onPress={() => setBarValue(index, value - tickInterval)}
            />
          </View>
        );
      })}
    </View>
  );
}
