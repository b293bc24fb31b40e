import { randomUUID } from 'node:crypto';
import {
  answerSubmissionSchema,
  applyFirstTry,
  areSkillsPassed,
  computePoints,
  getStepOutcome,
  gradeAnswer,
  type LessonSkill,
  type ProgressSnapshot,
} from '@sunbula/core';
import type { ChildRecord, State, StoredAttempt } from './state';

/** Shifts `timestamp` by the device's clock error and clamps it to now. */
export function correctTimestamp(timestamp: string, sentAt: string | undefined): string {
  const now = Date.now();
  return new Date(
    Math.min(now, Date.parse(timestamp) + (sentAt ? now - Date.parse(sentAt) : 0)),
  ).toISOString();
}

export function listAttemptAnswers(record: ChildRecord, attemptId: string) {
  return record.answersByAttemptId.get(attemptId) ?? [];
}

export function buildSnapshot(state: State, record: ChildRecord): ProgressSnapshot {
  const attempts = [...record.attempts.values()].reverse();
  const completedLessonIds = new Set(
    attempts.filter(({ status }) => status === 'completed').map(({ lessonId }) => lessonId),
  );
  return {
    points: record.child.points,
    mastery: Object.fromEntries([...record.mastery].map(([skillId, { value }]) => [skillId, value])),
    passedLessonIds: [...record.passedLessonIds],
    unpassedLessons: [...completedLessonIds]
      .filter((lessonId) => !record.passedLessonIds.has(lessonId))
      .map((lessonId) => ({
        lessonId,
        skillIds: state.lessons.get(lessonId)?.lesson.skills.map(({ id }) => id) ?? [],
      })),
    recommendations: [...record.recommendations.values()].map(({ skillId, lessonId, sourceLessonId }) => ({
      skillId,
      lessonId,
      sourceLessonId,
    })),
    unfinishedAttempts: attempts
      .filter(
        (attempt) =>
          attempt.status === 'inProgress' &&
          attempt === attempts.find(({ lessonId }) => lessonId === attempt.lessonId),
      )
      .map(({ childId, status, finishedAt, ...attempt }) => ({
        ...attempt,
        answers: listAttemptAnswers(record, attempt.id),
      })),
  };
}

export function markPassedLessons(state: State, record: ChildRecord): void {
  const { unpassedLessons, mastery } = buildSnapshot(state, record);
  for (const { lessonId, skillIds } of unpassedLessons) {
    if (areSkillsPassed(skillIds, mastery)) record.passedLessonIds.add(lessonId);
  }
}

function updateSkill(
  state: State,
  record: ChildRecord,
  attempt: StoredAttempt,
  skill: LessonSkill,
  isCorrect: boolean,
): void {
  const { childId, lessonId: sourceLessonId } = attempt;
  const skillId = skill.id;
  const now = new Date().toISOString();
  const wasOpen = record.recommendations.has(skillId);
  const { value, hasOpenRecommendation } = applyFirstTry(
    { value: record.mastery.get(skillId)?.value, hasOpenRecommendation: wasOpen },
    isCorrect,
  );
  record.mastery.set(skillId, { childId, skillId, value, lastUpdated: now });
  if (!hasOpenRecommendation) record.recommendations.delete(skillId);
  else if (!wasOpen) {
    const lessonId = skill.prerequisiteLessonId ?? sourceLessonId;
    const lessonTitle = state.lessons.get(lessonId)?.lesson.title ?? '';
    record.recommendations.set(skillId, {
      id: randomUUID(),
      childId,
      skillId,
      lessonId,
      sourceLessonId,
      lessonTitle,
      text: `Practise the lesson "${lessonTitle}" together`,
      skillTitle: skill.title,
      parentTip: null,
      createdAt: now,
      dismissed: false,
    });
  }
  markPassedLessons(state, record);
}

export function storeAnswer(
  state: State,
  record: ChildRecord,
  attempt: StoredAttempt,
  input: unknown,
  sentAt: string | undefined,
) {
  const submission = answerSubmissionSchema.safeParse(input).data;
  if (!submission) return 'rejected';
  if (record.answers.has(submission.id)) return 'duplicate';
  const content = state.lessons.get(attempt.lessonId);
  const step = content?.steps.find(({ id }) => id === submission.stepId);
  if (step?.kind !== 'question') return 'rejected';
  const { status } = gradeAnswer(step.payload, submission.answer);
  if (status === 'invalid') return 'rejected';

  const isCorrect = status === 'correct';
  const previousOutcome = getStepOutcome(listAttemptAnswers(record, attempt.id), step.id);
  const points = computePoints(previousOutcome, isCorrect);
  const answer = { ...submission, isCorrect, answeredAt: correctTimestamp(submission.answeredAt, sentAt) };
  record.answers.set(answer.id, { ...answer, points });
  record.answersByAttemptId.set(attempt.id, [...listAttemptAnswers(record, attempt.id), answer]);
  record.child.points += points;
  const skill = content?.lesson.skills.find(({ id }) => id === step.skillId);
  if (skill && previousOutcome === 'unanswered') updateSkill(state, record, attempt, skill, isCorrect);
  return 'stored';
}
