import IconArrowRight from '@tabler/icons-react-native/IconArrowRight';
import IconCheck from '@tabler/icons-react-native/IconCheck';
import type { PropsWithChildren } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { View } from '@/components/ui/View';
import { useTranslation } from '@/lib/hooks/use-translation';
import type { ExperimentProps } from '../simulation-view';
import { SimulationFrame } from './SimulationFrame';
import type { Tasks } from './use-tasks';

interface TaskFrameProps extends ExperimentProps, PropsWithChildren {
  tasks: Tasks;
  request: string;
  /** What the model shows, once the task has a verdict. */
  explanation: string;
  /** The verdict that the check button gives. A prediction has no such button, and is not retried at once. */
  isSolved?: boolean;
}

export function TaskFrame({ tasks, request, explanation, isSolved, children, stepProps }: TaskFrameProps) {
  const { t } = useTranslation();
  const { isCorrect, isComplete, solvedShare } = tasks;
  const hasVerdict = isCorrect !== undefined;

  function renderAction() {
    if (isSolved !== undefined && !isCorrect) {
      return (
        <IconButton
          key="check"
          testID="simulation-check"
          variant="accent"
          icon={IconCheck}
          label={t('simulations.check')}
          onPress={() => tasks.recordVerdict(isSolved)}
        />
      );
    }
    if (!hasVerdict || isComplete) return undefined;
    return (
      <IconButton
        key="continue"
        testID="simulation-continue"
        variant="primary"
        icon={IconArrowRight}
        isDirectional
        label={t('simulations.nextTask')}
        onPress={tasks.startNextTask}
      />
    );
  }

  return (
    <SimulationFrame
      stepProps={stepProps}
      guidance={hasVerdict ? explanation : request}
      tone={hasVerdict ? (isCorrect ? 'correct' : 'incorrect') : 'neutral'}
      action={renderAction()}
      isGoalReached={isComplete}
    >
      <View aria-hidden className="mx-2 h-1.5 flex-row overflow-hidden rounded-full bg-border">
        <View className="bg-success-border" style={{ width: `${100 * solvedShare}%` }} />
      </View>
      {children}
    </SimulationFrame>
  );
}
