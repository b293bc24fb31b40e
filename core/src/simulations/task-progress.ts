/** A simulation's tasks. The first pending one is current, and `isCorrect` is its verdict once checked. */
export interface TaskProgress {
  pendingIndices: number[];
  isCorrect?: boolean;
}

export function createTaskProgress(taskCount: number): TaskProgress {
  return { pendingIndices: Array.from({ length: taskCount }, (_, index) => index) };
}

/** A missed task comes again after the others. */
export function advanceTask({ pendingIndices, isCorrect }: TaskProgress): TaskProgress {
  return { pendingIndices: [...pendingIndices.slice(1), ...(isCorrect ? [] : pendingIndices.slice(0, 1))] };
}

export function areTasksComplete({ pendingIndices, isCorrect }: TaskProgress): boolean {
  return pendingIndices.length === 1 && isCorrect === true;
}
