import { z } from 'zod';
import {
  createItemListSchema,
  feedbackShape,
  hasDuplicates,
  itemIdSchema,
  MAX_ITEM_COUNT,
  questionItemSchema,
  questionShape,
  selectFeedback,
  type GradeResult,
  type QuestionItem,
} from '../common';

const targetIdsSchema = z.array(itemIdSchema).max(MAX_ITEM_COUNT);

function isSubset(targetIds: string[], targets: QuestionItem[]): boolean {
  return (
    !hasDuplicates(targetIds) && targetIds.every((targetId) => targets.some(({ id }) => id === targetId))
  );
}

export const tapTargetsSchema = z
  .object({
    ...questionShape,
    type: z.literal('tapTargets'),
    /** With `regions`, each target's id is that of a region of the question's picture. */
    layout: z.enum(['words', 'letters', 'cards', 'regions']),
    targets: createItemListSchema(questionItemSchema.extend(feedbackShape)),
    correctTargetIds: targetIdsSchema.min(1),
  })
  .refine(({ targets, correctTargetIds }) => isSubset(correctTargetIds, targets), {
    path: ['correctTargetIds'],
    message: 'must list ids of targets, each at most once',
  });
export type TapTargetsQuestion = z.infer<typeof tapTargetsSchema>;

export const tapTargetsAnswerSchema = z.object({ targetIds: targetIdsSchema });
export type TapTargetsAnswer = z.infer<typeof tapTargetsAnswerSchema>;

export function gradeTapTargets(
  { targets, correctTargetIds }: TapTargetsQuestion,
  { targetIds }: TapTargetsAnswer,
): GradeResult {
  if (!isSubset(targetIds, targets)) return { status: 'invalid', reason: 'malformed' };
  if (targetIds.length === 0) return { status: 'invalid', reason: 'incomplete' };
  const incorrectItemIds = targetIds.filter((id) => !correctTargetIds.includes(id));
  if (incorrectItemIds.length > 0)
    return { status: 'incorrect', incorrectItemIds, ...selectFeedback(targets, incorrectItemIds) };
  return targetIds.length < correctTargetIds.length
    ? { status: 'incorrect', incorrectItemIds, mistake: 'missingTargets' }
    : { status: 'correct' };
}
