import { useEffect } from 'react';
import { useStableCallback } from '@/lib/hooks/use-stable-callback';
import { runAfterPaint } from '@/lib/run-after-paint';
import { useLessonSession } from './hooks';

/** Calls `onActivate` each time the step has been painted as the displayed one, with no re-render. */
export function useStepActivation(stepIndex: number, onActivate: () => unknown): void {
  const { store } = useLessonSession();
  const handleActivation = useStableCallback(onActivate);
  useEffect(() => {
    let cancelActivation =
      store.getState().stepIndex === stepIndex ? runAfterPaint(handleActivation) : undefined;
    const unsubscribe = store.subscribe((state, previous) => {
      if (state.stepIndex === previous.stepIndex) return;
      cancelActivation?.();
      if (state.stepIndex === stepIndex) cancelActivation = runAfterPaint(handleActivation);
    });
    return () => {
      unsubscribe();
      cancelActivation?.();
    };
  }, [store, stepIndex, handleActivation]);
}
