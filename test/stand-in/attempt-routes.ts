import {
  answerBatchRequestSchema,
  ATTEMPT_PAGE_SIZE,
  attemptRequestSchema,
  attemptSchema,
  classPositionRequestSchema,
  recommendationUpdateRequestSchema,
  reduceProgress,
  stepReportRequestSchema,
} from '@sunbula/core';
import {
  buildSnapshot,
  correctTimestamp,
  listRecommendations,
  saveAttempt,
  scoreAttempt,
  storeAnswers,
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

function describeAttempt(state: State, attempt: StoredAttempt) {
  const { lesson } = requireValue(state.lessons.get(attempt.lessonId));
  const activity = attempt.kind === 'test' ? 'unitTest' : attempt.kind;
  return attemptSchema.parse({
    ...lesson,
    ...attempt,
    ...scoreAttempt(state, attempt),
    lessonTitle: lesson.title,
    activity,
  });
}

function listMastery({ child, progress }: ChildRecord) {
  return Object.entries(progress.mastery).map(([skillId, value]) => ({
    childId: child.id,
    skillId,
    value,
    lastUpdated: new Date(progress.lastAnswerDates[skillId]).toISOString(),
  }));
}

export const attemptRoutes: RouteTable = {
  'PUT /attempts/:id': (context) => {
    const { state, id } = context;
    const request = attemptRequestSchema.parse(context.body);
    const record = requireChildRecord(context, request.childId);
    if ([...state.children.values()].some((other) => other !== record && other.attempts.has(id)))
      throw new HttpError(404, 'notFound');
    return describeAttempt(state, saveAttempt(state, record, { ...request, id }));
  },
  'GET /attempts': (context) => {
    const attempts = [...requireChildRecord(context, context.query.childId).attempts.values()]
      .reverse()
      .sort((left, right) => right.updatedAt.localeCompare(left.updatedAt));
    const startIndex = attempts.findIndex(({ id }) => id === context.query.beforeAttemptId) + 1;
    return attempts
      .slice(startIndex, startIndex + ATTEMPT_PAGE_SIZE)
      .map((attempt) => describeAttempt(context.state, attempt));
  },
  'GET /attempts/:id': (context) => {
    const { state, id } = context;
    const record = requireValue(listFamilyRecords(context).find(({ attempts }) => attempts.has(id)));
    const attempt = record.attempts.get(id);
    const missedQuestions = state.lessons.get(attempt.lessonId).steps.flatMap((step) => {
      const firstTry = attempt.answers.find(({ stepId }) => stepId === step.id);
      return firstTry?.isCorrect === false ? { step, answer: firstTry.answer } : [];
    });
    return { ...describeAttempt(state, attempt), missedQuestions };
  },
  'POST /answers': (context) => {
    const request = answerBatchRequestSchema.parse(context.body);
    const record = requireValue(
      listFamilyRecords(context).find(({ attempts }) => attempts.has(request.attemptId)),
    );
    return { results: storeAnswers(context.state, record, request) };
  },
  'GET /children/:id/progress': (context) =>
    buildSnapshot(context.state, requireChildRecord(context, context.id)),
  'PUT /children/:id/class-position': (context) => {
    const { lessonId, sentAt, ...request } = classPositionRequestSchema.parse(context.body);
    const record = requireChildRecord(context, context.id);
    const { subjectId } = lessonId ? requireValue(context.state.lessons.get(lessonId)).lesson : request;
    const changedAt = correctTimestamp(request.changedAt, sentAt);
    if (changedAt >= (record.positionChangeTimes.get(subjectId) ?? '')) {
      record.positionChangeTimes.set(subjectId, changedAt);
      record.progress = reduceProgress(record.progress, {
        type: 'classPosition',
        subjectId,
        lessonId,
        changedAt,
      });
    }
    return record.progress.classPositions;
  },
  'POST /reports': (context) => {
    const report = stepReportRequestSchema.parse(context.body);
    requireChildRecord(context, report.childId).reports.set(`${report.stepId}/${report.reason}`, report);
  },
  'GET /mastery': (context) => listMastery(requireChildRecord(context, context.query.childId)),
  // Mastery here changes only through answers, so a recomputation gives the stored values.
  'PUT /mastery': (context) => listMastery(requireChildRecord(context, Object(context.body).childId)),
  'GET /recommendations': (context) =>
    listRecommendations(context.state, requireChildRecord(context, context.query.childId)).filter(
      ({ dismissed }) => !dismissed,
    ),
  'PATCH /recommendations/:id': (context) => {
    const recommendation = listFamilyRecords(context)
      .flatMap((record) => listRecommendations(context.state, record))
      .find(({ id }) => id === context.id);
    return Object.assign(requireValue(recommendation), recommendationUpdateRequestSchema.parse(context.body));
  },
};
