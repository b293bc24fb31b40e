import type { Dashboard } from '@sunbula/core';
import { parseISO } from 'date-fns/parseISO';
import Svg, { Rect } from 'react-native-svg';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { formatMinutes, formatWeekday } from '@/lib/dates';
import { useThemeColors } from '@/lib/hooks/use-theme-colors';
import { useTranslation } from '@/lib/hooks/use-translation';
import { useWidthClass } from '@/lib/hooks/use-width-class';

const BAR_WIDTH = 28;
const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 80;

export function WeeklyChart({ week }: Pick<Dashboard, 'week'>) {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const widthClass = useWidthClass();
  // Seven enlarged labels would run into each other.
  const labelVariant = widthClass === 'narrow' ? 'figure' : 'caption';
  const labelWidth = widthClass === 'regular' ? 'short' : 'narrow';
  const maxMinutes = Math.max(1, ...week.map(({ minutes }) => minutes));
  const totalMinutes = week.reduce((sum, { minutes }) => sum + minutes, 0);

  return (
    <View testID="weekly-chart" className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text role="heading" variant="label">
          {t('dashboard.week')}
        </Text>
        {totalMinutes > 0 && (
          <Text variant="caption" color="muted">
            {formatMinutes(totalMinutes, t)}
          </Text>
        )}
      </View>
      <View className="-mx-2 flex-row items-end">
        {week.map(({ date, minutes }) => {
          const height = MIN_BAR_HEIGHT + ((MAX_BAR_HEIGHT - MIN_BAR_HEIGHT) * minutes) / maxMinutes;
          const value = t('common.number', { value: minutes });
          return (
            <View
              key={date}
              accessible
              role="img"
              aria-label={`${formatWeekday(parseISO(date), t)}: ${value}`}
              className="grow items-center"
            >
              {minutes > 0 && (
                <Text variant={labelVariant} color="muted">
                  {value}
                </Text>
              )}
              <Svg width={BAR_WIDTH} height={height}>
                <Rect
                  width={BAR_WIDTH}
                  height={height}
                  rx={Math.min(6, height / 2)}
                  fill={colors[minutes > 0 ? 'success-border' : 'border']}
                />
              </Svg>
              <Text variant={labelVariant}>{formatWeekday(parseISO(date), t, labelWidth)}</Text>
            </View>
          );
        })}
      </View>
    </View>
  );
}
