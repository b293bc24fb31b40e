import { listWeekDays } from '@sunbula/core';
import { parseISO } from 'date-fns/parseISO';
import Svg, { Circle, Polygon } from 'react-native-svg';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { formatWeekday } from '@/lib/dates';
import { useThemeColors } from '@/lib/hooks/use-theme-colors';
import { useTranslation } from '@/lib/hooks/use-translation';
import { useGameResults } from '@/lib/sync/hooks';

const RAY_COUNT = 12;
const SUN_POINTS = Array.from({ length: 2 * RAY_COUNT }, (_, index) => {
  const angle = (Math.PI * index) / RAY_COUNT;
  const radius = index % 2 === 0 ? 20 : 15.5;
  return [radius * Math.sin(angle), radius * Math.cos(angle)].map((value) => value.toFixed(1)).join(',');
}).join(' ');

function DayMark({ date, isActive, isToday }: { date: string; isActive: boolean; isToday: boolean }) {
  const { t } = useTranslation();
  const colors = useThemeColors();
  return (
    <View testID={`${isActive ? 'active' : 'inactive'}-day-${date}`} className="h-11 flex-1 justify-center">
      <View className="absolute inset-0">
        <Svg width="100%" height="100%" viewBox="-21 -21 42 42">
          {isActive ? (
            <Polygon
              points={SUN_POINTS}
              fill={colors.highlight}
              stroke={colors.gold}
              strokeLinejoin="round"
            />
          ) : (
            <Circle
              r={17.5}
              fill={colors.background}
              stroke={isToday ? colors.gold : 'none'}
              strokeWidth={2}
            />
          )}
        </Svg>
      </View>
      <Text variant="figure" color={isActive ? 'ink' : 'muted'} isCentered>
        {formatWeekday(parseISO(date), t, 'narrow').charAt(0)}
      </Text>
    </View>
  );
}

interface WeekRowProps {
  childId: string;
  today: string;
  activeDates: string[];
}

/** The week from Saturday, with a sun on each day that had an answer or a game floor. */
export function WeekRow({ childId, today, activeDates }: WeekRowProps) {
  const { t } = useTranslation();
  const gameResults = useGameResults(childId).data ?? [];
  const days = listWeekDays(today, activeDates, gameResults);
  const activeNames = days
    .filter(({ isActive }) => isActive)
    .map(({ date }) => formatWeekday(parseISO(date), t));
  return (
    <View
      testID="week-row"
      accessible
      role="img"
      aria-label={
        activeNames.length > 0
          ? t('today.week', { days: activeNames.join(t('common.listSeparator')) })
          : t('today.emptyWeek')
      }
      className="flex-row"
    >
      {days.map((day) => (
        <DayMark key={day.date} {...day} isToday={day.date === today} />
      ))}
    </View>
  );
}
