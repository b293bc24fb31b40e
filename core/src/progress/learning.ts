import type { AttemptKind } from '../api/attempts';
import type { ProgressSnapshot } from '../api/progress';
import { toDateKey } from '../calendar/dates';
import type { AnswerEvent } from './events';
import { recordFirstTry } from './question-history';
import { applyFirstTry, areSkillsPassed, computePoints, MASTERED_THRESHOLD, type StepOutcome } from './rules';

const ACTIVE_DATE_COUNT = 14;

export type GradedAnswer = Required<Pick<AnswerEvent, 'answer' | 'skill' | 'lessonId'>>;

function addActiveDate(activeDates: string[], date: string): string[] {
  return activeDates.includes(date) ? activeDates : [...activeDates, date].sort().slice(-ACTIVE_DATE_COUNT);
}

function computeSkillChanges(
  { mastery, masteredSkillIds, lastAnswerDates, recommendations }: ProgressSnapshot,
  { answer, skill, lessonId: sourceLessonId }: GradedAnswer,
  date: string,
): Partial<ProgressSnapshot> {
  if (!skill) return {};
  const wasOpen = recommendations.some(({ skillId }) => skillId === skill.id);
  const { value, hasOpenRecommendation } = applyFirstTry(
    { value: mastery[skill.id], hasOpenRecommendation: wasOpen },
    answer.isCorrect,
  );
  const openRecommendations = recommendations.filter(
    ({ skillId }) => hasOpenRecommendation || skillId !== skill.id,
  );
  if (hasOpenRecommendation && !wasOpen) {
    const lessonId = skill.prerequisiteLessonId ?? sourceLessonId;
    openRecommendations.push({ skillId: skill.id, lessonId, sourceLessonId });
  }
  const isNewlyMastered = value >= MASTERED_THRESHOLD && !masteredSkillIds.includes(skill.id);
  const isLatestDate = date > (lastAnswerDates[skill.id] ?? '');
  return {
    mastery: { ...mastery, [skill.id]: value },
    masteredSkillIds: isNewlyMastered ? [...masteredSkillIds, skill.id] : masteredSkillIds,
    lastAnswerDates: isLatestDate ? { ...lastAnswerDates, [skill.id]: date } : lastAnswerDates,
    recommendations: openRecommendations,
  };
}

/** Applies an answer to all but the attempts. `previousOutcome` is that of its step in its attempt. */
export function applyGradedAnswer(
  progress: ProgressSnapshot,
  gradedAnswer: GradedAnswer,
  previousOutcome: StepOutcome,
): ProgressSnapshot {
  const { answer, lessonId } = gradedAnswer;
  const { points, activeDates, questionHistory } = progress;
  const date = toDateKey(answer.answeredAt);
  return {
    ...progress,
    points: points + computePoints(previousOutcome, answer.isCorrect),
    activeDates: addActiveDate(activeDates, date),
    ...(previousOutcome === 'unanswered' && {
      ...computeSkillChanges(progress, gradedAnswer, date),
      questionHistory: { ...questionHistory, [lessonId]: recordFirstTry(questionHistory[lessonId], answer) },
    }),
  };
}

/** Keeps `lessonIds` open, whatever is published before them. */
export function unlockLessons(progress: ProgressSnapshot, lessonIds: readonly string[]): ProgressSnapshot {
  const unpassedIds = lessonIds.filter((id) => !progress.passedLessonIds.includes(id));
  const unlockedLessonIds = [...new Set([...progress.unlockedLessonIds, ...unpassedIds])];
  return unlockedLessonIds.length > progress.unlockedLessonIds.length
    ? { ...progress, unlockedLessonIds }
    : progress;
}

export interface Completion {
  kind: AttemptKind;
  lessonId: string;
  /** The result of `listAssessedSkillIds`. */
  skillIds: string[];
  finishedAt: string;
}

/**
 * Applies a completed attempt to the lessons. It passes the completed lessons that it assessed and whose
 * skills have reached the threshold, and moves a recommendation of such a lesson on to its source.
 */
export function applyCompletion(
  progress: ProgressSnapshot,
  { kind, lessonId, skillIds, finishedAt }: Completion,
): ProgressSnapshot {
  const completesLesson = kind === 'lesson' && !progress.passedLessonIds.includes(lessonId);
  const completedLessons = completesLesson
    ? [...progress.unpassedLessons.filter((other) => other.lessonId !== lessonId), { lessonId, skillIds }]
    : progress.unpassedLessons;
  const newlyPassedIds = completedLessons
    .filter((lesson) => lesson.lessonId === lessonId || lesson.skillIds.some((id) => skillIds.includes(id)))
    .filter((lesson) => areSkillsPassed(lesson.skillIds, progress.mastery))
    .map((lesson) => lesson.lessonId);
  const strongLessonIds = areSkillsPassed(skillIds, progress.mastery)
    ? [lessonId, ...newlyPassedIds]
    : newlyPassedIds;

  return {
    ...progress,
    activeDates: addActiveDate(progress.activeDates, toDateKey(finishedAt)),
    passedLessonIds: [...progress.passedLessonIds, ...newlyPassedIds],
    unpassedLessons: completedLessons.filter((lesson) => !newlyPassedIds.includes(lesson.lessonId)),
    unlockedLessonIds: progress.unlockedLessonIds.filter((id) => !newlyPassedIds.includes(id)),
    recommendations: progress.recommendations.map((open) =>
      open.lessonId !== open.sourceLessonId && strongLessonIds.includes(open.lessonId)
        ? { ...open, lessonId: open.sourceLessonId, previousLessonId: open.lessonId }
        : open,
    ),
  };
}
