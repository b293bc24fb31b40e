import {
  computeBulbPowers,
  findWiringMistake,
  INITIAL_CIRCUIT,
  WIRING_TASKS,
  WIRINGS,
  type CircuitState,
} from '@sunbula/core';
import IconBulb from '@tabler/icons-react-native/IconBulb';
import IconPower from '@tabler/icons-react-native/IconPower';
import { View } from '@/components/ui/View';
import { useTranslation } from '@/lib/hooks/use-translation';
import { ChoiceButtons, ToggleButton } from '../parts/ChoiceButtons';
import { Scene } from '../parts/Scene';
import { TaskFrame } from '../parts/TaskFrame';
import { useTasks } from '../parts/use-tasks';
import type { ExperimentProps } from '../simulation-view';
import { Bulb, PowerSupply, Wire } from './CircuitParts';

function WiringScene({ state }: { state: CircuitState }) {
  const { t } = useTranslation();
  const powers = computeBulbPowers(state);
  const isSeries = state.wiring === 'series';
  return (
    <Scene
      height={180}
      description={t('experiments.circuit.litBulbs', { value: powers.filter(Boolean).length })}
    >
      <PowerSupply top={58} isClosed={state.isSwitchClosed} hasCurrent={powers[0] > 0} />
      <Wire path="M40 58H280" hasCurrent={powers[0] > 0} />
      {!isSeries && <Wire path="M40 116H280" hasCurrent={powers[1] > 0} />}
      <Bulb x={115} y={58} power={powers[0]} />
      <Bulb x={205} y={isSeries ? 58 : 116} power={state.hasSecondBulb ? powers[1] : undefined} />
    </Scene>
  );
}

export function WiringExperiment({ stepProps }: ExperimentProps) {
  const { t } = useTranslation();
  const tasks = useTasks(WIRING_TASKS, INITIAL_CIRCUIT);
  const { state, task, changeState } = tasks;
  const mistake = findWiringMistake(state, task);
  return (
    <TaskFrame
      stepProps={stepProps}
      tasks={tasks}
      request={t(`experiments.circuit.requests.${task}`)}
      explanation={t(`experiments.circuit.explanations.${mistake ?? task}`)}
      isSolved={!mistake}
    >
      <WiringScene state={state} />
      <View className="flex-row flex-wrap gap-2">
        <ToggleButton
          testID="circuit-switch"
          icon={IconPower}
          label={t('experiments.circuit.switch')}
          isChecked={state.isSwitchClosed}
          onPress={() => changeState({ ...state, isSwitchClosed: !state.isSwitchClosed })}
        />
        <ToggleButton
          testID="circuit-bulb"
          icon={IconBulb}
          label={t('experiments.circuit.secondBulb')}
          isChecked={state.hasSecondBulb}
          onPress={() => changeState({ ...state, hasSecondBulb: !state.hasSecondBulb })}
        />
      </View>
      <ChoiceButtons
        testID="circuit"
        label={t('experiments.circuit.wiring')}
        choices={WIRINGS}
        selectedChoice={state.wiring}
        getLabel={(wiring) => t(`experiments.circuit.${wiring}`)}
        onSelect={(wiring) => changeState({ ...state, wiring })}
      />
    </TaskFrame>
  );
}
