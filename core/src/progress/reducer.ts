import type { AttemptRequest, StepAnswer } from '../api/attempts';
import type { LessonSkill } from '../api/curriculum';
import type { ProgressSnapshot } from '../api/progress';
import { applyFirstTry, areSkillsPassed, computePoints, getStepOutcome } from './rules';

export interface AttemptEvent {
  type: 'attempt';
  attemptId: string;
  attempt: AttemptRequest;
  /** The skills of the attempt's lesson. */
  skillIds: string[];
}

export interface AnswerEvent {
  type: 'answer';
  attemptId: string;
  answer: StepAnswer;
  skill: Pick<LessonSkill, 'id' | 'prerequisiteLessonId'> | null;
}

export type ProgressEvent = AttemptEvent | AnswerEvent;

export const EMPTY_PROGRESS: ProgressSnapshot = {
  points: 0,
  mastery: {},
  passedLessonIds: [],
  unpassedLessons: [],
  recommendations: [],
  unfinishedAttempts: [],
};

function promotePassedLessons(progress: ProgressSnapshot): ProgressSnapshot {
  const passed = progress.unpassedLessons.filter(({ skillIds }) =>
    areSkillsPassed(skillIds, progress.mastery),
  );
  if (passed.length === 0) return progress;
  return {
    ...progress,
    passedLessonIds: [...progress.passedLessonIds, ...passed.map(({ lessonId }) => lessonId)],
    unpassedLessons: progress.unpassedLessons.filter((lesson) => !passed.includes(lesson)),
  };
}

function applyAttempt(
  progress: ProgressSnapshot,
  { attemptId, attempt, skillIds }: AttemptEvent,
): ProgressSnapshot {
  const { lessonId, currentStep, currentStepId, minutes, startedAt } = attempt;
  const otherAttempts = progress.unfinishedAttempts.filter((other) => other.lessonId !== lessonId);

  if (attempt.status === 'inProgress') {
    const answers = progress.unfinishedAttempts.find(({ id }) => id === attemptId)?.answers ?? [];
    const updatedAttempt = {
      id: attemptId,
      lessonId,
      currentStep,
      currentStepId,
      minutes,
      startedAt,
      answers,
    };
    return { ...progress, unfinishedAttempts: [updatedAttempt, ...otherAttempts] };
  }

  const unpassedLessons = progress.unpassedLessons.filter((other) => other.lessonId !== lessonId);
  if (!progress.passedLessonIds.includes(lessonId)) unpassedLessons.push({ lessonId, skillIds });
  return promotePassedLessons({ ...progress, unfinishedAttempts: otherAttempts, unpassedLessons });
}

function applySkillTry(
  { mastery, recommendations }: ProgressSnapshot,
  skill: NonNullable<AnswerEvent['skill']>,
  sourceLessonId: string,
  isCorrect: boolean,
): Pick<ProgressSnapshot, 'mastery' | 'recommendations'> {
  const wasOpen = recommendations.some(({ skillId }) => skillId === skill.id);
  const { value, hasOpenRecommendation } = applyFirstTry(
    { value: mastery[skill.id], hasOpenRecommendation: wasOpen },
    isCorrect,
  );
  const openRecommendations = recommendations.filter(
    ({ skillId }) => hasOpenRecommendation || skillId !== skill.id,
  );
  if (hasOpenRecommendation && !wasOpen) {
    const lessonId = skill.prerequisiteLessonId ?? sourceLessonId;
    openRecommendations.push({ skillId: skill.id, lessonId, sourceLessonId });
  }
  return { mastery: { ...mastery, [skill.id]: value }, recommendations: openRecommendations };
}

function applyAnswer(
  progress: ProgressSnapshot,
  { attemptId, answer, skill }: AnswerEvent,
): ProgressSnapshot {
  const attempt = progress.unfinishedAttempts.find(({ id }) => id === attemptId);
  if (!attempt || attempt.answers.some(({ id }) => id === answer.id)) return progress;

  const previousOutcome = getStepOutcome(attempt.answers, answer.stepId);
  const movesMastery = skill && previousOutcome === 'unanswered';
  const { mastery, recommendations } = movesMastery
    ? applySkillTry(progress, skill, attempt.lessonId, answer.isCorrect)
    : progress;
  const answered: ProgressSnapshot = {
    points: progress.points + computePoints(previousOutcome, answer.isCorrect),
    mastery,
    passedLessonIds: progress.passedLessonIds,
    unpassedLessons: progress.unpassedLessons,
    recommendations,
    unfinishedAttempts: progress.unfinishedAttempts.map((other) =>
      other === attempt ? { ...attempt, answers: [...attempt.answers, answer] } : other,
    ),
  };
  return movesMastery ? promotePassedLessons(answered) : answered;
}

/** Returns the snapshot that the server will hold once it has stored `event`. */
export function reduceProgress(progress: ProgressSnapshot, event: ProgressEvent): ProgressSnapshot {
  return event.type === 'attempt' ? applyAttempt(progress, event) : applyAnswer(progress, event);
}
