import {
  addClockMinutes,
  findClockMistake,
  MINUTE_INTERVAL,
  parseClockTime,
  toWesternDigits,
} from '@sunbula/core';
import IconMinus from '@tabler/icons-react-native/IconMinus';
import IconPlus from '@tabler/icons-react-native/IconPlus';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useTranslation } from '@/lib/hooks/use-translation';
import { TaskFrame } from '../parts/TaskFrame';
import { useTasks } from '../parts/use-tasks';
import type { SimulationProps } from '../simulation-view';
import { ClockFace } from './ClockFace';

const HAND_STEPS = [
  ['hour', 60],
  ['minute', MINUTE_INTERVAL],
] as const;
const DIRECTIONS = [
  ['decrease', -1, IconMinus],
  ['increase', 1, IconPlus],
] as const;

export function ClockSimulation({ config, stepProps }: SimulationProps<'clock'>) {
  const { t } = useTranslation();
  const tasks = useTasks(config.times, parseClockTime(config.times[0]) === 0 ? 180 : 0);
  const { state: time, task, changeState } = tasks;
  const mistake = findClockMistake(time, parseClockTime(task));
  const timeText = toWesternDigits(task)
    .replace(/\s/g, '')
    .replace(/\d/g, (digit) => t('common.number', { value: Number(digit) }));
  return (
    <TaskFrame
      stepProps={stepProps}
      tasks={tasks}
      request={t('experiments.clock.request', { time: timeText })}
      explanation={t(`experiments.clock.explanations.${mistake ?? 'correct'}`, { time: timeText })}
      isSolved={!mistake}
    >
      <ClockFace time={time} onChange={changeState} />
      <View className="flex-row flex-wrap justify-around gap-2">
        {HAND_STEPS.map(([hand, minuteCount]) => (
          <View key={hand} className="items-center">
            <Text color="muted">{t(`experiments.clock.${hand}`)}</Text>
            <View className="flex-row gap-2">
              {DIRECTIONS.map(([direction, sign, icon]) => (
                <IconButton
                  key={direction}
                  testID={`clock-${hand}-${direction}`}
                  icon={icon}
                  label={t(`simulations.${direction}`, { label: t(`experiments.clock.${hand}`) })}
                  onPress={() => changeState(addClockMinutes(time, sign * minuteCount))}
                />
              ))}
            </View>
          </View>
        ))}
      </View>
    </TaskFrame>
  );
}
