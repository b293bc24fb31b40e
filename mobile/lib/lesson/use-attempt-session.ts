import type { UnfinishedAttempt } from '@sunbula/core';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { pauseAudio } from '@/lib/audio/audio-focus';
import { createId } from '@/lib/create-id';
import type { LessonBundle } from '@/lib/offline/bundle';
import { useServices } from '@/lib/services';
import { createForegroundTimer } from './foreground-timer';
import { createLessonSession, type LessonSession } from './lesson-session';

/** The session keeps the `bundles` that it opened with, so an edit never changes a lesson under the pupil. */
export function useAttemptSession(
  childId: string,
  attempt: UnfinishedAttempt,
  bundles: LessonBundle[],
): LessonSession {
  const { recorder, progress } = useServices().sync;
  const [timer] = useState(() => createForegroundTimer());
  const [session] = useState(() =>
    createLessonSession({
      childId,
      attempt,
      bundles,
      recorder,
      createId,
      getForegroundMs: timer.getElapsedMs,
    }),
  );

  useEffect(() => {
    session.adoptProgress();
    session.openAttempt();
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      timer.setIsRunning(appState === 'active');
      session.saveMinutes();
    });
    const unsubscribe = session.store.subscribe(
      (state, previous) => state.stepIndex !== previous.stepIndex && pauseAudio(),
    );
    const unsubscribeFromProgress = progress.subscribeToRefresh(session.adoptProgress);
    return () => {
      unsubscribeFromProgress();
      appStateSubscription.remove();
      unsubscribe();
      session.saveMinutes();
    };
  }, [session, timer, progress]);

  return session;
}
