import type { LessonDetail, Step } from '@sunbula/core';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { pauseAudio } from '@/lib/audio/audio-focus';
import { createId } from '@/lib/create-id';
import { useRecorder } from '@/lib/sync/hooks';
import { createForegroundTimer } from './foreground-timer';
import { createLessonSession, type LessonSession } from './lesson-session';

/**
 * Resumes the child's unfinished attempt at `lesson` or starts one. The session keeps the steps that
 * it opened with, so an edit never changes a lesson under the pupil.
 */
export function useAttemptSession(childId: string, lesson: LessonDetail, steps: Step[]): LessonSession {
  const recorder = useRecorder();
  const [timer] = useState(() => createForegroundTimer());
  const [session] = useState(() =>
    createLessonSession({
      childId,
      lesson,
      steps,
      recorder,
      unfinishedAttempt: recorder
        .getProgress(childId)
        ?.unfinishedAttempts.find(({ lessonId }) => lessonId === lesson.id),
      createId,
      getForegroundMs: timer.getElapsedMs,
    }),
  );

  useEffect(() => {
    session.openAttempt();
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      timer.setIsRunning(appState === 'active');
      session.saveMinutes();
    });
    const unsubscribe = session.store.subscribe(
      (state, previous) => state.stepIndex !== previous.stepIndex && pauseAudio(),
    );
    return () => {
      appStateSubscription.remove();
      unsubscribe();
      session.saveMinutes();
    };
  }, [session, timer]);

  return session;
}
