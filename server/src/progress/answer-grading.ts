import {
  canListLesson,
  gradeParsedAnswer,
  isRepeatedTry,
  MAX_ATTEMPT_ANSWER_COUNT,
  MAX_ATTEMPT_STEP_COUNT,
  parseAnswer,
  type AnswerBatchResult,
  type AnswerSubmission,
  type GradedAnswer,
  type Lesson,
} from '@sunbula/core';
import { findStepLesson } from '../catalog/catalog';
import { requireFound } from '../http/api-error';
import type { AnswerState } from '../models/attempt-state.model';
import type { RevisionRow } from '../models/curriculum.model';
import { iterateShownQuestions } from './question-revisions';
import type { UpdateScope } from './update-progress';

export type AnswerScope = UpdateScope<AnswerState & { revisionRows: RevisionRow[] }>;

export interface BatchItem {
  /** The id as the client sent it. */
  id: string;
  /** Undefined if the item is malformed. `answeredAt` is in the server's time. */
  submission: AnswerSubmission | undefined;
}

export interface AcceptedAnswer extends GradedAnswer {
  lesson: Lesson;
  isRepeat: boolean;
}

/** Returns undefined if the attempt cannot list the step, or if the answer is invalid for the question. */
function gradeSubmission(
  { catalog, state: { attempt, revisionRows } }: AnswerScope,
  submission: AnswerSubmission,
) {
  const record = catalog.stepsById.get(submission.stepId);
  const lesson = findStepLesson(catalog, submission.stepId);
  const attemptLesson = requireFound(catalog.lessonsById.get(attempt.lessonId), 'Lesson').lesson;
  if (!record || !lesson) return undefined;
  if (!canListLesson(attempt.kind, attemptLesson, lesson) && !attempt.stepIds?.includes(record.id))
    return undefined;

  for (const { revision, question } of iterateShownQuestions(record, revisionRows, submission)) {
    const answer = parseAnswer(question, submission.answer);
    const { status } = gradeParsedAnswer(question, answer);
    if (status === 'invalid') continue;
    return {
      answer: { ...submission, answer, revision, isCorrect: status === 'correct' },
      skill: catalog.skillsById.get(record.skillId ?? '') ?? null,
      lessonId: lesson.id,
      lesson,
    };
  }
  return undefined;
}

/** Returns the status of each item, and the answers to store. */
export function gradeBatch(scope: AnswerScope, items: readonly BatchItem[]) {
  const { attempt, repeatCount } = scope.state;
  const attemptIdByAnswerId = new Map(Object.entries(scope.state.attemptIdByAnswerId));
  const stepIds = new Set(attempt.stepIds);
  const tries = [...scope.state.tries];
  const acceptedAnswers: AcceptedAnswer[] = [];

  function acceptSubmission(submission: AnswerSubmission): AnswerBatchResult['results'][number]['status'] {
    const storedAttemptId = attemptIdByAnswerId.get(submission.id);
    if (storedAttemptId) return storedAttemptId === attempt.id ? 'duplicate' : 'rejected';
    const graded = gradeSubmission(scope, submission);
    if (!graded) return 'rejected';
    const isRepeat = isRepeatedTry(tries, graded.answer);
    if (isRepeat && repeatCount + tries.length >= MAX_ATTEMPT_ANSWER_COUNT) return 'rejected';
    if (!stepIds.has(submission.stepId) && stepIds.size >= MAX_ATTEMPT_STEP_COUNT) return 'rejected';

    attemptIdByAnswerId.set(submission.id, attempt.id);
    stepIds.add(submission.stepId);
    tries.push(graded.answer);
    acceptedAnswers.push({ ...graded, isRepeat });
    return 'stored';
  }

  const results = items.map(({ id, submission }) => ({
    id,
    status: submission ? acceptSubmission(submission) : ('rejected' as const),
  }));
  return { results, acceptedAnswers };
}
