import { z } from 'zod';
import { shuffleUnsolved, type RandomSource } from '../../numbers/random';
import {
  createItemListSchema,
  gradeByIncorrectItems,
  itemIdSchema,
  mapItemValues,
  MAX_ITEM_COUNT,
  questionItemSchema,
  questionShape,
  type GradeResult,
  type QuestionItem,
} from '../common';

function isPermutation(order: readonly string[], items: readonly QuestionItem[]): boolean {
  return order.length === items.length && items.every(({ id }) => order.includes(id));
}

const orderSchema = z.array(itemIdSchema).max(MAX_ITEM_COUNT);

export const dragOrderSchema = z
  .object({
    ...questionShape,
    type: z.literal('dragOrder'),
    items: createItemListSchema(questionItemSchema),
    correctOrder: orderSchema,
  })
  .refine(({ items, correctOrder }) => isPermutation(correctOrder, items), {
    path: ['correctOrder'],
    message: 'must list each item id exactly once',
  });
export type DragOrderQuestion = z.infer<typeof dragOrderSchema>;

export const dragOrderAnswerSchema = z.object({ order: orderSchema });
export type DragOrderAnswer = z.infer<typeof dragOrderAnswerSchema>;

export function gradeDragOrder(
  { items, correctOrder }: DragOrderQuestion,
  { order }: DragOrderAnswer,
): GradeResult {
  if (!isPermutation(order, items)) {
    return { status: 'invalid', reason: order.length < items.length ? 'incomplete' : 'malformed' };
  }
  const values = mapItemValues(items);
  const expectedValues = correctOrder.map((id) => values.get(id));
  return gradeByIncorrectItems(order.filter((id, index) => values.get(id) !== expectedValues[index]));
}

/** Returns a random order that is not a solution, unless all cards have the same value. */
export function createInitialOrder(question: DragOrderQuestion, random: RandomSource): string[] {
  return shuffleUnsolved(
    question.correctOrder,
    random,
    (order) => gradeDragOrder(question, { order }).status === 'correct',
  );
}
