import { findHeatingMistake, INITIAL_HEAT, MAX_HEAT, PHASE_CHANGES } from '@sunbula/core';
import IconFlame from '@tabler/icons-react-native/IconFlame';
import IconSnowflake from '@tabler/icons-react-native/IconSnowflake';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { View } from '@/components/ui/View';
import { useTranslation } from '@/lib/hooks/use-translation';
import { TaskFrame } from '../parts/TaskFrame';
import { useTasks } from '../parts/use-tasks';
import type { SimulationProps } from '../simulation-view';
import { HeatingScene } from './HeatingScene';

export function HeatingSimulation({ config: { changes }, stepProps }: SimulationProps<'heating'>) {
  const { t } = useTranslation();
  const [isHeating, setIsHeating] = useState<boolean>();
  const tasks = useTasks(changes, INITIAL_HEAT[PHASE_CHANGES[changes[0]].from]);
  const { state: heat, task } = tasks;
  const mistake = findHeatingMistake(heat, task);

  function addHeat(amount: number) {
    setIsHeating(amount > 0);
    tasks.changeState(heat + amount);
  }

  return (
    <TaskFrame
      stepProps={stepProps}
      tasks={tasks}
      request={t(`experiments.heating.requests.${task}`)}
      explanation={t(`experiments.heating.explanations.${mistake ?? task}`)}
      isSolved={!mistake}
    >
      <HeatingScene heat={heat} isHeating={isHeating} />
      <View className="flex-row flex-wrap gap-2">
        <Button
          testID="heating-heat"
          variant="outline"
          icon={IconFlame}
          label={t('experiments.heating.heat')}
          disabled={heat === MAX_HEAT}
          onPress={() => addHeat(1)}
          className="grow"
        />
        <Button
          testID="heating-cool"
          variant="outline"
          icon={IconSnowflake}
          label={t('experiments.heating.cool')}
          disabled={heat === 0}
          onPress={() => addHeat(-1)}
          className="grow"
        />
      </View>
    </TaskFrame>
  );
}
