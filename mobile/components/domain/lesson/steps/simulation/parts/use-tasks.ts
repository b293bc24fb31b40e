import { advanceTask, areTasksComplete, createTaskProgress } from '@sunbula/core';
import { useState } from 'react';
import { usePlayVerdict } from './use-play-verdict';

export type TaskList<Task> = readonly Task[] & { 0: NoInfer<Task> };

/** Holds an experiment's `state` and its progress through `tasks`. A change of state withdraws the verdict. */
export function useTasks<Task, State>(
  tasks: TaskList<Task>,
  initialState: State,
  { isResetPerTask = false } = {},
) {
  const playVerdict = usePlayVerdict();
  const [state, setState] = useState(initialState);
  const [progress, setProgress] = useState(() => createTaskProgress(tasks.length));
  const { pendingIndices, isCorrect } = progress;

  return {
    state,
    task: tasks[pendingIndices[0] ?? 0] ?? tasks[0],
    isCorrect,
    isComplete: areTasksComplete(progress),
    solvedShare: (tasks.length - pendingIndices.length + Number(isCorrect ?? false)) / tasks.length,
    changeState(nextState: State) {
      setState(nextState);
      setProgress({ pendingIndices });
    },
    recordVerdict(isCorrect: boolean) {
      setProgress({ pendingIndices, isCorrect });
      if (!areTasksComplete({ pendingIndices, isCorrect })) playVerdict(isCorrect);
    },
    startNextTask() {
      if (isResetPerTask) setState(initialState);
      setProgress(advanceTask(progress));
    },
  };
}

export type Tasks = Omit<ReturnType<typeof useTasks>, 'changeState'>;
