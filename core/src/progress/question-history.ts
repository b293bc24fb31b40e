import type { LessonHistory } from '../api/progress';
import type { StepTry } from './rules';

/** Two of a lesson's 30 questions share a key with a probability of 1 in 38,000. */
const KEY_LENGTH = 6;
const KEY_PATTERN = new RegExp(`.{${KEY_LENGTH}}`, 'g');
const MAX_SEEN_COUNT = 150;
const MAX_MISSED_COUNT = 30;

export function getQuestionKey(stepId: string): string {
  return stepId.slice(-KEY_LENGTH).padStart(KEY_LENGTH);
}

/** Splits `seen` or `missed` of a lesson's history. */
export function splitQuestionKeys(keys = ''): string[] {
  return keys.match(KEY_PATTERN) ?? [];
}

export function recordFirstTry(
  history: LessonHistory | undefined,
  { stepId, isCorrect }: StepTry,
): LessonHistory {
  const key = getQuestionKey(stepId);
  const listOtherKeys = (keys?: string) => splitQuestionKeys(keys).filter((other) => other !== key);
  return {
    seen: [...listOtherKeys(history?.seen), key].slice(-MAX_SEEN_COUNT).join(''),
    missed: [...listOtherKeys(history?.missed), ...(isCorrect ? [] : [key])]
      .slice(-MAX_MISSED_COUNT)
      .join(''),
  };
}

/** Removes the missed questions that are not in `liveStepIds`: they could never leave the review. */
export function pruneMissedQuestions(history: LessonHistory, liveStepIds: readonly string[]): LessonHistory {
  const missedKeys = splitQuestionKeys(history.missed);
  const liveKeys = missedKeys.filter((key) => liveStepIds.some((stepId) => stepId.endsWith(key)));
  return { seen: history.seen, missed: liveKeys.join('') };
}
