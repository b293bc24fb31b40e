import {
  gradeParsedAnswer,
  parseAnswer,
  reduceProgress,
  scoreAttempt,
  type AnswerBatchResult,
  type AnswerEvent,
  type AnswerSubmission,
  type Language,
  type ProgressSnapshot,
  type StepAnswer,
  type StepTry,
} from '@sunbula/core';
import type { Catalog } from '../catalog/catalog';
import { requireFound } from '../lib/api-error';
import { MESSAGES } from '../lib/messages';
import type { AnswerRow, ProgressChanges } from '../models/progress-write.model';
import type { AttemptState } from '../models/progress.model';
import { buildBaseSnapshot, listCompletionChanges } from './snapshot';

export interface BatchItem {
  /** The id as the client sent it. */
  id: string;
  /** Undefined if the item is malformed. */
  submission: AnswerSubmission | undefined;
}

export interface BatchScope {
  catalog: Catalog;
  language: Language;
  attemptId: string;
  state: AttemptState;
  /** Converts a timestamp of the device to the server's time in epoch milliseconds. */
  correctTimeMs(timestamp: string): number;
}

/**
 * Grades against the newest revision of the question for which the answer is valid. Returns undefined if
 * there is none, or if the step is not a question of the attempt's lesson.
 */
function gradeSubmission(
  { catalog, attemptId, state }: BatchScope,
  { id, stepId, answer: input, answeredAt }: AnswerSubmission,
): AnswerEvent | undefined {
  const record = catalog.stepsById.get(stepId);
  if (record?.lessonId !== state.lessonId) return undefined;
  for (const question of record.questionRevisions) {
    const answer = parseAnswer(question, input);
    const { status } = gradeParsedAnswer(question, answer);
    if (status === 'invalid') continue;
    return {
      type: 'answer',
      attemptId,
      answer: { id, stepId, answer, answeredAt, isCorrect: status === 'correct' },
      skill: catalog.skillsById.get(record.skillId ?? '') ?? null,
    };
  }
  return undefined;
}

export function gradeBatch(scope: BatchScope, items: readonly BatchItem[]) {
  const attemptIdByAnswerId = new Map(Object.entries(scope.state.attemptIdByAnswerId));
  const events: AnswerEvent[] = [];
  const results = items.map(({ id, submission }): AnswerBatchResult['results'][number] => {
    if (!submission) return { id, status: 'rejected' };
    const storedAttemptId = attemptIdByAnswerId.get(submission.id);
    if (storedAttemptId)
      return { id, status: storedAttemptId === scope.attemptId ? 'duplicate' : 'rejected' };
    const event = gradeSubmission(scope, submission);
    if (!event) return { id, status: 'rejected' };
    attemptIdByAnswerId.set(submission.id, scope.attemptId);
    events.push(event);
    return { id, status: 'stored' };
  });
  return { results, events };
}

/** The progress rules read only the step and the correctness of an earlier answer. */
function toStepAnswer({ stepId, isCorrect }: StepTry): StepAnswer {
  return { id: '', stepId, answer: null, answeredAt: '', isCorrect };
}

/** Presents the attempt as unfinished, so that answers count even if another device has completed it. */
function buildInitialSnapshot({ catalog, attemptId, state }: BatchScope): ProgressSnapshot {
  const { lessonId } = state;
  const answers = state.tries.map(toStepAnswer);
  return {
    ...buildBaseSnapshot(catalog, state),
    recommendations: state.recommendations.map((stored) => ({
      skillId: stored.skillId,
      lessonId: stored.lessonId ?? lessonId,
      sourceLessonId: stored.sourceLessonId ?? lessonId,
    })),
    unfinishedAttempts: [{ id: attemptId, lessonId, currentStep: 1, minutes: 0, startedAt: '', answers }],
  };
}

/** Runs `events` through core's reducer and returns the rows that differ afterwards. */
export function computeBatchChanges(scope: BatchScope, events: readonly AnswerEvent[]): ProgressChanges {
  const { catalog, language, state, correctTimeMs } = scope;
  const { lesson, steps } = requireFound(catalog.lessonsById.get(state.lessonId), 'Lesson');
  const initialSnapshot = buildInitialSnapshot(scope);

  const distinctTries = [...state.tries];
  const answers: AnswerRow[] = [];
  const reducedSnapshot = events.reduce((previous, event) => {
    const next = reduceProgress(previous, event);
    const { id, stepId, answer, isCorrect, answeredAt } = event.answer;
    const isRepeat = distinctTries.some((other) => other.isCorrect === isCorrect && other.stepId === stepId);
    if (!isRepeat) distinctTries.push({ stepId, isCorrect });
    const answeredAtMs = correctTimeMs(answeredAt);
    answers.push({
      id,
      stepId,
      answer,
      isCorrect,
      answeredAtMs,
      isRepeat,
      points: next.points - previous.points,
    });
    return next;
  }, initialSnapshot);

  return {
    answers,
    // Only an answer that earns points can change the score.
    scores: reducedSnapshot.points > state.points ? [scoreAttempt(steps, distinctTries)] : [],
    mastery: Object.entries(reducedSnapshot.mastery)
      .filter(([skillId, value]) => initialSnapshot.mastery[skillId] !== value)
      .map(([skillId, value]) => ({ skillId, value })),
    completions: listCompletionChanges(state, reducedSnapshot),
    closedRecommendations: initialSnapshot.recommendations.filter(
      ({ skillId }) => !reducedSnapshot.recommendations.some((open) => open.skillId === skillId),
    ),
    openedRecommendations: reducedSnapshot.recommendations
      .filter((recommendation) => !initialSnapshot.recommendations.includes(recommendation))
      .map((recommendation) => {
        const { title } = catalog.lessonsById.get(recommendation.lessonId)?.lesson ?? lesson;
        return { ...recommendation, text: MESSAGES[language].formatRecommendation(title) };
      }),
  };
}
