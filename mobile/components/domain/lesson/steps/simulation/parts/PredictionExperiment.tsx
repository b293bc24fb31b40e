import type { ReactNode } from 'react';
import type { ExperimentProps } from '../simulation-view';
import { ChoiceButtons } from './ChoiceButtons';
import { TaskFrame } from './TaskFrame';
import { useTasks, type TaskList } from './use-tasks';

interface PredictionExperimentProps<Task, Choice> extends ExperimentProps {
  trials: TaskList<Task>;
  choices: readonly Choice[];
  getChoiceLabel(choice: Choice): string;
  describeTrial(
    task: Task,
    choice: Choice | undefined,
  ): { request: string; explanation: string; isCorrect: boolean };
  renderScene(task: Task, choice: Choice | undefined): ReactNode;
}

/** The pupil commits to a choice before the scene shows what happens. */
export function PredictionExperiment<Task, Choice extends string>({
  stepProps,
  trials,
  choices,
  getChoiceLabel,
  describeTrial,
  renderScene,
}: PredictionExperimentProps<Task, Choice>) {
  const tasks = useTasks<Task, Choice | undefined>(trials, undefined, { isResetPerTask: true });
  const { request, explanation } = describeTrial(tasks.task, tasks.state);

  function selectChoice(choice: Choice) {
    if (tasks.state) return;
    tasks.changeState(choice);
    tasks.recordVerdict(describeTrial(tasks.task, choice).isCorrect);
  }

  return (
    <TaskFrame stepProps={stepProps} tasks={tasks} request={request} explanation={explanation}>
      {renderScene(tasks.task, tasks.state)}
      <ChoiceButtons
        testID="prediction"
        label={request}
        choices={choices}
        selectedChoice={tasks.state}
        getLabel={getChoiceLabel}
        onSelect={selectChoice}
      />
    </TaskFrame>
  );
}
