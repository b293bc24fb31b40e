import {
  answerBatchRequestSchema,
  ATTEMPT_PAGE_SIZE,
  attemptRequestSchema,
  recommendationUpdateRequestSchema,
  summarizeAttempt,
} from '@sunbula/core';
import {
  buildSnapshot,
  correctTimestamp,
  listAttemptAnswers,
  markPassedLessons,
  storeAnswer,
} from './progress';
import {
  HttpError,
  listFamilyRecords,
  requireChildRecord,
  requireValue,
  type ChildRecord,
  type RouteTable,
  type State,
  type StoredAttempt,
} from './state';

function describeAttempt(state: State, record: ChildRecord, attempt: StoredAttempt) {
  const { lesson, steps } = requireValue(state.lessons.get(attempt.lessonId));
  const { correct, total, score } = summarizeAttempt(steps, listAttemptAnswers(record, attempt.id));
  return { ...attempt, lessonTitle: lesson.title, subjectId: lesson.subjectId, correct, total, score };
}

export const attemptRoutes: RouteTable = {
  'PUT /attempts/:id': (context) => {
    const { state, id } = context;
    const { sentAt, ...request } = attemptRequestSchema.parse(context.body);
    const record = requireChildRecord(context, request.childId);
    requireValue(state.lessons.get(request.lessonId));
    if ([...state.children.values()].some((other) => other !== record && other.attempts.has(id)))
      throw new HttpError(404, 'notFound');
    const previous = record.attempts.get(id);
    if (previous?.status === 'completed') return describeAttempt(state, record, previous);

    const finishedAt = request.finishedAt
      ? correctTimestamp(request.finishedAt, sentAt)
      : new Date().toISOString();
    const attempt = {
      ...request,
      id,
      currentStepId: request.currentStepId ?? null,
      startedAt: previous?.startedAt ?? correctTimestamp(request.startedAt, sentAt),
      finishedAt: request.status === 'completed' ? finishedAt : null,
    };
    record.attempts.delete(id);
    record.attempts.set(id, attempt);
    markPassedLessons(state, record);
    return describeAttempt(state, record, attempt);
  },
  'GET /attempts': (context) => {
    const record = requireChildRecord(context, context.query.childId);
    const attempts = [...record.attempts.values()].sort((left, right) =>
      right.startedAt.localeCompare(left.startedAt),
    );
    const startIndex = attempts.findIndex(({ id }) => id === context.query.beforeAttemptId) + 1;
    return attempts
      .slice(startIndex, startIndex + ATTEMPT_PAGE_SIZE)
      .map((attempt) => describeAttempt(context.state, record, attempt));
  },
  'POST /answers': (context) => {
    const { attemptId, answers, sentAt } = answerBatchRequestSchema.parse(context.body);
    const record = requireValue(listFamilyRecords(context).find(({ attempts }) => attempts.has(attemptId)));
    const attempt = requireValue(record.attempts.get(attemptId));
    return {
      results: answers.map((answer) => ({
        id: answer.id,
        status: storeAnswer(context.state, record, attempt, answer, sentAt),
      })),
    };
  },
  'GET /children/:id/progress': (context) =>
    buildSnapshot(context.state, requireChildRecord(context, context.id)),
  'GET /mastery': (context) => [...requireChildRecord(context, context.query.childId).mastery.values()],
  // Mastery here changes only through answers, so a recomputation gives the stored values.
  'PUT /mastery': (context) => [
    ...requireChildRecord(context, Object(context.body).childId).mastery.values(),
  ],
  'GET /recommendations': (context) =>
    [...requireChildRecord(context, context.query.childId).recommendations.values()].filter(
      ({ dismissed }) => !dismissed,
    ),
  'PATCH /recommendations/:id': (context) => {
    const recommendation = listFamilyRecords(context)
      .flatMap(({ recommendations }) => [...recommendations.values()])
      .find(({ id }) => id === context.id);
    return Object.assign(requireValue(recommendation), recommendationUpdateRequestSchema.parse(context.body));
  },
};
