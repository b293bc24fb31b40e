import {
  buildAnswerEvent,
  buildAttemptEvent,
  MAX_ATTEMPT_MINUTES,
  type Lesson,
  type Step,
  type StepAnswer,
  type StepOf,
  type UnfinishedAttempt,
} from '@sunbula/core';
import type { Recorder } from '../sync/create-sync';

export interface AttemptRecorderOptions {
  childId: string;
  /** The attempt as it was when the player opened. */
  attempt: UnfinishedAttempt;
  recorder: Pick<Recorder, 'getProgress' | 'recordAttempt' | 'recordAnswer'>;
  /** Monotonic time for which the player has been in the foreground. */
  getForegroundMs(): number;
}

/** Turns an attempt's position, minutes and answers into queue events. */
export function createAttemptRecorder(
  { childId, attempt, recorder, getForegroundMs }: AttemptRecorderOptions,
  getLesson: (owner: { lessonId: string }) => Lesson,
) {
  const { id, kind, lessonId, startedAt } = attempt;
  /** The minutes that were spent outside this session. */
  let baseMinutes = attempt.minutes;
  let recordedMinutes = attempt.minutes;

  const getMinutes = () =>
    Math.min(MAX_ATTEMPT_MINUTES, baseMinutes + Math.round(getForegroundMs() / 60_000));

  return {
    hasUnrecordedMinutes: () => getMinutes() !== recordedMinutes,

    /** The stored minutes only advance, so this session's count on top of those that another device added. */
    adoptMinutes(storedMinutes: number): void {
      if (storedMinutes <= recordedMinutes) return;
      baseMinutes += storedMinutes - recordedMinutes;
      recordedMinutes = storedMinutes;
    },

    recordPosition(
      steps: Step[],
      stepIndex: number,
      status: 'inProgress' | 'completed' = 'inProgress',
    ): void {
      const isCompleted = status === 'completed';
      const updatedAt = new Date().toISOString();
      recordedMinutes = Math.max(getMinutes(), isCompleted ? 1 : 0);
      const request = {
        childId,
        lessonId,
        kind,
        status,
        currentStep: stepIndex + 1,
        currentStepId: steps[stepIndex]?.id,
        minutes: recordedMinutes,
        startedAt,
        updatedAt,
        finishedAt: isCompleted ? updatedAt : undefined,
      };
      recorder.recordAttempt(childId, buildAttemptEvent(id, request, getLesson(attempt), steps));
    },

    recordAnswer(question: StepOf<'question'>, answer: StepAnswer): void {
      recorder.recordAnswer(childId, buildAnswerEvent(id, answer, getLesson(question), question));
    },
  };
}
