import {
  computeStartMark,
  findMeasuringMistake,
  INITIAL_MEASURING,
  MAX_TOOL_POSITION,
  MEASURING_TOOLS,
} from '@sunbula/core';
import { DirectionView } from '@/components/layout/DirectionView';
import { useTranslation } from '@/lib/hooks/use-translation';
import { LevelSlider } from '../parts/LevelSlider';
import { TaskFrame } from '../parts/TaskFrame';
import { useTasks } from '../parts/use-tasks';
import type { SimulationProps } from '../simulation-view';
import { ProtractorScene, RulerScene } from './MeasuringScenes';

export function MeasuringSimulation({ config: { tool, values }, stepProps }: SimulationProps<'measuring'>) {
  const { t } = useTranslation();
  const tasks = useTasks(values, INITIAL_MEASURING, { isResetPerTask: true });
  const { state, task: value, changeState } = tasks;
  const { interval, maxReading } = MEASURING_TOOLS[tool];
  const mistake = findMeasuringMistake(tool, state, value);
  const startMark = computeStartMark(tool, state);
  const ToolScene = tool === 'ruler' ? RulerScene : ProtractorScene;
  return (
    <TaskFrame
      stepProps={stepProps}
      tasks={tasks}
      request={t(`experiments.${tool}.request`)}
      explanation={t(
        mistake === 'otherScale'
          ? 'experiments.protractor.otherScale'
          : `experiments.${tool}.${mistake ?? 'correct'}`,
        { value },
      )}
      isSolved={!mistake}
    >
      <ToolScene
        value={value}
        startMark={startMark}
        description={t('experiments.marks', { start: startMark, end: startMark + value })}
      />
      <DirectionView direction="ltr">
        <LevelSlider
          testID="measuring-position"
          label={t(`experiments.${tool}.position`)}
          value={state.toolPosition}
          maxValue={MAX_TOOL_POSITION}
          onChange={(toolPosition) => changeState({ ...state, toolPosition })}
        />
      </DirectionView>
      <LevelSlider
        testID="measuring-reading"
        label={t(`experiments.${tool}.reading`, { value: state.reading })}
        value={state.reading / interval}
        maxValue={maxReading / interval}
        onChange={(stepCount) => changeState({ ...state, reading: stepCount * interval })}
      />
    </TaskFrame>
  );
}
