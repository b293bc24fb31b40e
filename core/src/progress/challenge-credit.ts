import type { Challenge } from '../api/activities';
import type { Lesson } from '../api/curriculum';

/** A challenge of the child's grade that has not ended. */
export interface OpenChallenge extends Pick<Challenge, 'id' | 'grade' | 'subjectId' | 'startsAt'> {
  /** The steps whose points the child's entry already includes. */
  creditedStepIds: readonly string[];
}

export interface EarnedPoints {
  stepId: string;
  /** The step's own lesson. */
  lesson: Pick<Lesson, 'id' | 'grade' | 'subjectId'>;
  points: number;
  answeredAt: string;
}

export interface ChallengeCredit {
  challengeId: string;
  lessonId: string;
  stepId: string;
  points: number;
}

/** A step counts once in a challenge of its own grade and subject, if it earned points after the start. */
export function computeChallengeCredits(
  challenges: readonly OpenChallenge[],
  earnings: readonly EarnedPoints[],
): ChallengeCredit[] {
  return challenges.flatMap(({ id: challengeId, grade, subjectId, startsAt, creditedStepIds }) =>
    earnings
      .filter(
        ({ stepId, lesson, points, answeredAt }) =>
          points > 0 &&
          lesson.grade === grade &&
          (subjectId === null || subjectId === lesson.subjectId) &&
          Date.parse(answeredAt) >= Date.parse(startsAt) &&
          !creditedStepIds.includes(stepId),
      )
      .map(({ stepId, lesson, points }) => ({ challengeId, lessonId: lesson.id, stepId, points })),
  );
}
