import { z } from 'zod';
import { shuffleUnsolved, type RandomSource } from '../../numbers/random';
import { contentTextSchema, mediaUrlSchema } from '../../steps/fields';
import {
  createItemListSchema,
  feedbackShape,
  hasDuplicates,
  itemIdSchema,
  mapItemValues,
  MAX_ITEM_COUNT,
  questionItemSchema,
  questionShape,
  selectFeedback,
  type GradeResult,
} from '../common';

export const BLANK = '☐';

export const fillBlanksSchema = z
  .object({
    ...questionShape,
    type: z.literal('fillBlanks'),
    text: contentTextSchema,
    tiles: createItemListSchema(questionItemSchema.extend({ ...feedbackShape, text: contentTextSchema })),
    correctTileIds: z.array(itemIdSchema).min(1),
    /** The correct tiles may fill the blanks in any order, as the factors in ☐ × ☐ = 12. */
    isUnordered: z.boolean().optional(),
    dictationAudio: mediaUrlSchema.optional(),
  })
  .refine(
    ({ text, tiles, correctTileIds }) =>
      text.split(BLANK).length === correctTileIds.length + 1 &&
      !hasDuplicates(correctTileIds) &&
      correctTileIds.every((tileId) => tiles.some(({ id }) => id === tileId)),
    { path: ['correctTileIds'], message: `must list a different tile id for each ${BLANK} of text` },
  );
export type FillBlanksQuestion = z.infer<typeof fillBlanksSchema>;

export const fillBlanksAnswerSchema = z.object({
  /** The tile in each blank; null for an empty one. */
  tileIds: z.array(itemIdSchema.nullable()).max(MAX_ITEM_COUNT),
});
export type FillBlanksAnswer = z.infer<typeof fillBlanksAnswerSchema>;

export function gradeFillBlanks(
  { tiles, correctTileIds, isUnordered }: FillBlanksQuestion,
  answer: FillBlanksAnswer,
): GradeResult {
  const values = mapItemValues(tiles);
  const tileIds = answer.tileIds.filter((id) => id !== null);
  if (
    answer.tileIds.length > correctTileIds.length ||
    hasDuplicates(tileIds) ||
    !tileIds.every((id) => values.has(id))
  )
    return { status: 'invalid', reason: 'malformed' };
  if (tileIds.length < correctTileIds.length) return { status: 'invalid', reason: 'incomplete' };

  const expectedValues = correctTileIds.map((id) => values.get(id));
  const incorrectItemIds = tileIds.filter((id, blankIndex) => {
    const index = isUnordered ? expectedValues.indexOf(values.get(id)) : blankIndex;
    if (expectedValues[index] !== values.get(id)) return true;
    expectedValues[index] = undefined;
    return false;
  });
  if (incorrectItemIds.length === 0) return { status: 'correct' };
  return { status: 'incorrect', incorrectItemIds, ...selectFeedback(tiles, incorrectItemIds) };
}

/** Returns the tiles in an order in which tapping one after the other does not fill several blanks correctly. */
export function shuffleTiles(question: FillBlanksQuestion, random: RandomSource) {
  const blankCount = question.correctTileIds.length;
  return shuffleUnsolved(question.tiles, random, (tiles) => {
    const tileIds = tiles.slice(0, blankCount).map(({ id }) => id);
    return blankCount > 1 && gradeFillBlanks(question, { tileIds }).status === 'correct';
  });
}
