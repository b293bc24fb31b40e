import { z } from 'zod';
import {
  createItemListSchema,
  gradeByIncorrectItems,
  hasDuplicates,
  itemIdSchema,
  mapItemValues,
  MAX_ITEM_COUNT,
  questionItemSchema,
  questionShape,
  type GradeResult,
  type QuestionItem,
} from '../common';

export type MatchPair = [sourceId: string, targetId: string];

const pairsSchema = z.array(z.tuple([itemIdSchema, itemIdSchema])).max(MAX_ITEM_COUNT);

function areValidPairs(
  pairs: MatchPair[],
  items: { sourceItems: QuestionItem[]; targetItems: QuestionItem[] },
): boolean {
  return (
    !hasDuplicates(pairs.map(([sourceId]) => sourceId)) &&
    pairs.every(
      ([sourceId, targetId]) =>
        items.sourceItems.some(({ id }) => id === sourceId) &&
        items.targetItems.some(({ id }) => id === targetId),
    )
  );
}

/** Reports whether several sources link to one target, as in a sorting question. */
export function hasSharedTarget(pairs: readonly MatchPair[]): boolean {
  return hasDuplicates(pairs.map(([, targetId]) => targetId));
}

export const tapMatchSchema = z
  .object({
    ...questionShape,
    type: z.literal('tapMatch'),
    /** With `diagram`, each target's id is that of a region of the question's picture. */
    layout: z.enum(['columns', 'groups', 'diagram']).optional(),
    sourceItems: createItemListSchema(questionItemSchema, 1),
    targetItems: createItemListSchema(questionItemSchema),
    correctPairs: pairsSchema.min(1),
  })
  .refine((question) => areValidPairs(question.correctPairs, question), {
    path: ['correctPairs'],
    message: 'must pair existing source and target ids, each source at most once',
  })
  .refine(({ layout, picture }) => layout !== 'diagram' || picture, {
    path: ['picture'],
    message: 'is required by the diagram layout',
  });
export type TapMatchQuestion = z.infer<typeof tapMatchSchema>;

export const tapMatchAnswerSchema = z.object({ pairs: pairsSchema });
export type TapMatchAnswer = z.infer<typeof tapMatchAnswerSchema>;

export function gradeTapMatch(question: TapMatchQuestion, { pairs }: TapMatchAnswer): GradeResult {
  if (
    !areValidPairs(pairs, question) ||
    (hasSharedTarget(pairs) && !hasSharedTarget(question.correctPairs))
  ) {
    return { status: 'invalid', reason: 'malformed' };
  }
  if (pairs.length < question.correctPairs.length) return { status: 'invalid', reason: 'incomplete' };

  const sourceValues = mapItemValues(question.sourceItems);
  const targetValues = mapItemValues(question.targetItems);
  const getPairValue = ([sourceId, targetId]: MatchPair) =>
    `${sourceValues.get(sourceId)}${targetValues.get(targetId)}`;
  const unmatchedValues = question.correctPairs.map(getPairValue);
  const incorrectSourceIds: string[] = [];
  for (const pair of pairs) {
    const index = unmatchedValues.indexOf(getPairValue(pair));
    if (index === -1) incorrectSourceIds.push(pair[0]);
    else unmatchedValues.splice(index, 1);
  }
  return gradeByIncorrectItems(incorrectSourceIds);
}
