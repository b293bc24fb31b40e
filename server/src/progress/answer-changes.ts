import {
  applyGradedAnswer,
  computeChallengeCredits,
  getLaterTimestamp,
  getStepOutcome,
  type EarnedPoints,
} from '@sunbula/core';
import type { ProgressWrite } from '../models/progress-write.model';
import type { AcceptedAnswer, AnswerScope } from './answer-grading';
import { resolveAttempt } from './attempt-row';
import { buildPartialSnapshot, buildProgressWrite } from './progress-changes';

/** Applies core's rules to `acceptedAnswers`, in order, and returns the rows that they change. */
export function buildAnswerWrite(
  scope: AnswerScope,
  acceptedAnswers: readonly AcceptedAnswer[],
): ProgressWrite {
  const { catalog, state } = scope;
  const stored = resolveAttempt(catalog, state.attempt);
  const before = {
    ...buildPartialSnapshot(scope, stored.lessonId),
    mastery: state.passing?.mastery ?? state.mastery,
    questionHistory: state.questionHistory,
  };

  let progress = before;
  const tries = [...state.tries];
  const earnings: EarnedPoints[] = [];
  const answerTimesBySkillId = new Map<string, string>();
  for (const accepted of acceptedAnswers) {
    const { answer, skill, lesson } = accepted;
    const { stepId, answeredAt } = answer;
    const previousOutcome = getStepOutcome(tries, stepId);
    const previousPoints = progress.points;
    progress = applyGradedAnswer(progress, accepted, previousOutcome);
    tries.push(answer);
    earnings.push({ stepId, lesson, answeredAt, points: progress.points - previousPoints });
    if (skill && previousOutcome === 'unanswered')
      answerTimesBySkillId.set(
        skill.id,
        getLaterTimestamp(answerTimesBySkillId.get(skill.id) ?? answeredAt, answeredAt),
      );
  }

  const credits = computeChallengeCredits(state.challenges, earnings);
  const rows = {
    answers: acceptedAnswers.map(({ answer, isRepeat }) => ({ ...answer, attemptId: stored.id, isRepeat })),
    mastery: [...answerTimesBySkillId].map(([skillId, answeredAt]) => ({
      skillId,
      value: progress.mastery[skillId] ?? 0,
      answeredAt,
      isMastered: progress.masteredSkillIds.includes(skillId),
    })),
    histories: Object.entries(progress.questionHistory)
      .filter(([lessonId, history]) => history !== before.questionHistory[lessonId])
      .map(([lessonId, history]) => ({ lessonId, ...history })),
    challengeCredits: credits,
    challengeEntries: credits,
  };
  const attempt = {
    ...stored,
    stepIds: [...new Set([...stored.stepIds, ...earnings.map(({ stepId }) => stepId)])],
    updatedAt: earnings.map(({ answeredAt }) => answeredAt).reduce(getLaterTimestamp, stored.updatedAt),
  };
  return buildProgressWrite(scope, { attempt, tries, before, answered: { progress, rows } }).write;
}
