import { randomUUID } from 'node:crypto';
import * as core from '@sunbula/core';
import { requireValue, type ChildRecord, type State, type StoredAttempt } from './state';

export function correctTimestamp(timestamp: string | undefined, sentAt: string | undefined): string {
  return core.correctTimestamp(timestamp, sentAt, new Date());
}

export function listPublishedLessons(state: State, subjectId: string, grade: number): core.Lesson[] {
  return [...state.lessons.values()]
    .map(({ lesson: { textbookTitle, textbookPages, ...lesson } }) => lesson)
    .filter((lesson) => lesson.published && lesson.subjectId === subjectId && lesson.grade === grade)
    .sort(
      (left, right) => left.semester - right.semester || left.unit - right.unit || left.order - right.order,
    );
}

function findStep(state: State, stepId: string) {
  for (const { lesson, steps, questions = [], archivedSteps = [] } of state.lessons.values()) {
    const step = [...steps, ...questions, ...archivedSteps].find(({ id }) => id === stepId);
    if (step) return { lesson, step, isArchived: archivedSteps.includes(step) };
  }
}

function canListStep(state: State, lessonId: string, stepId: string, kind: core.AttemptKind): boolean {
  const stepLesson = findStep(state, stepId)?.lesson;
  return Boolean(stepLesson && core.canListLesson(kind, state.lessons.get(lessonId).lesson, stepLesson));
}

const listSteps = (state: State, { stepIds }: StoredAttempt) =>
  stepIds.flatMap((id) => findStep(state, id)?.step ?? []);

export function scoreAttempt(state: State, attempt: StoredAttempt): core.AttemptResult {
  return core.scoreStoredAttempt(attempt, attempt.answers, (stepId) => {
    const found = findStep(state, stepId);
    return found?.step.kind === 'question' && !found.isArchived;
  });
}

export function buildSnapshot(state: State, record: ChildRecord): core.ProgressSnapshot {
  const attempts = [...record.attempts.values()]
    .reverse()
    .map((attempt) => ({ ...attempt, lessonIds: core.listStepLessonIds(listSteps(state, attempt)) }));
  // The schema removes the fields that a snapshot does not have.
  return core.progressSnapshotSchema.parse({
    ...record.progress,
    points: record.child.points,
    unfinishedAttempts: core.orderUnfinishedAttempts(
      attempts.filter(({ status, isSuperseded }) => status === 'inProgress' && !isSuperseded),
    ),
    completedAttempts: attempts
      .filter(({ status }) => status === 'completed')
      .slice(0, core.MAX_COMPLETED_ATTEMPT_COUNT)
      .map((attempt) => ({ ...attempt, ...scoreAttempt(state, attempt) })),
  });
}

/** Makes `attempt` the most recently updated one, and applies what follows from its state. */
function storeAttempt(state: State, record: ChildRecord, attempt: StoredAttempt): void {
  const toRival = (other: StoredAttempt) => ({ ...other, hasAnswers: other.answers.length > 0 });
  record.attempts.delete(attempt.id);
  for (const other of record.attempts.values())
    other.isSuperseded ||= core.supersedesAttempt(toRival(attempt), toRival(other));
  record.attempts.set(attempt.id, Object.assign(attempt, { isSuperseded: false }));

  const { kind, lessonId } = attempt;
  const { lesson } = state.lessons.get(lessonId);
  if (attempt.status === 'completed') {
    const skillIds = core.listAssessedSkillIds(kind, lesson, listSteps(state, attempt));
    record.progress = core.applyCompletion(record.progress, { ...attempt, skillIds });
  }
  const lessons = listPublishedLessons(state, lesson.subjectId, lesson.grade);
  record.progress = core.unlockLessons(record.progress, [
    ...(kind === 'lesson' ? [lessonId] : []),
    ...core.listSuccessorIds(lessons, new Set(record.progress.passedLessonIds)),
  ]);
}

export function saveAttempt(
  state: State,
  record: ChildRecord,
  request: core.AttemptRequest & { id: string },
) {
  const { steps } = requireValue(state.lessons.get(request.lessonId));
  const stored = record.attempts.get(request.id);
  if (stored?.status === 'completed') return stored;
  const { attempt } = core.mergeAttemptRequest(stored, request, {
    sequenceIds: steps.map(({ id }) => id),
    canListStep: (stepId, kind) => canListStep(state, request.lessonId, stepId, kind),
    now: new Date(),
  });
  storeAttempt(state, record, { ...attempt, answers: stored?.answers ?? [], isSuperseded: false });
  return record.attempts.get(request.id);
}

function storeAnswer(
  state: State,
  record: ChildRecord,
  attempt: StoredAttempt,
  input: unknown,
  sentAt?: string,
) {
  const { revision, ...submission } = core.answerSubmissionSchema.safeParse(input).data ?? {};
  if (record.answers.has(submission.id)) return 'duplicate';
  const { lesson, step } = findStep(state, submission.stepId) ?? {};
  if (step?.kind !== 'question' || !canListStep(state, attempt.lessonId, step.id, attempt.kind))
    return 'rejected';
  const { status } = core.gradeAnswer(step.payload, submission.answer);
  if (status === 'invalid') return 'rejected';

  const isCorrect = status === 'correct';
  const answer = { ...submission, isCorrect, answeredAt: correctTimestamp(submission.answeredAt, sentAt) };
  const previousOutcome = core.getStepOutcome(attempt.answers, step.id);
  const points = core.computePoints(previousOutcome, isCorrect);
  const event = core.buildAnswerEvent(attempt.id, answer, lesson, step);
  record.progress = core.applyGradedAnswer(record.progress, event, previousOutcome);
  record.answers.set(answer.id, { ...answer, points });
  record.child.points += points;
  attempt.answers.push(answer);
  if (!attempt.stepIds.includes(step.id)) attempt.stepIds.push(step.id);
  return 'stored';
}

export function storeAnswers(state: State, record: ChildRecord, { attemptId, answers, sentAt }) {
  const attempt = record.attempts.get(attemptId);
  const results = answers.map((answer) => ({
    id: answer.id,
    status: storeAnswer(state, record, attempt, answer, sentAt),
  }));
  if (results.some(({ status }) => status === 'stored')) storeAttempt(state, record, attempt);
  return results;
}

/** Lists the open recommendations. Each keeps its id and its dismissal for as long as it stays open. */
export function listRecommendations(state: State, record: ChildRecord): core.Recommendation[] {
  record.recommendations = record.progress.recommendations.map(({ skillId, lessonId, sourceLessonId }) => {
    const { title: lessonTitle, subjectId, grade } = state.lessons.get(lessonId).lesson;
    return {
      id: randomUUID(),
      createdAt: new Date().toISOString(),
      dismissed: false,
      ...record.recommendations.find((known) => known.skillId === skillId),
      childId: record.child.id,
      skillId,
      lessonId,
      sourceLessonId,
      lessonTitle,
      subjectId,
      grade,
      text: `Practise the lesson "${lessonTitle}" together`,
      skillTitle: state.lessons.get(sourceLessonId).lesson.skills.find(({ id }) => id === skillId).title,
      parentTip: null,
    };
  });
  return record.recommendations;
}
