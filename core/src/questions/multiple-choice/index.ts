import { z } from 'zod';
import {
  createItemListSchema,
  feedbackShape,
  getItemValue,
  itemIdSchema,
  questionItemSchema,
  questionShape,
  type GradeResult,
} from '../common';

export const multipleChoiceSchema = z
  .object({
    ...questionShape,
    type: z.literal('multipleChoice'),
    options: createItemListSchema(questionItemSchema.extend(feedbackShape)),
    correctOptionId: itemIdSchema,
  })
  .refine(({ options, correctOptionId }) => options.some(({ id }) => id === correctOptionId), {
    path: ['correctOptionId'],
    message: 'must be the id of an option',
  });
export type MultipleChoiceQuestion = z.infer<typeof multipleChoiceSchema>;

export const multipleChoiceAnswerSchema = z.object({ optionId: itemIdSchema });
export type MultipleChoiceAnswer = z.infer<typeof multipleChoiceAnswerSchema>;

export function gradeMultipleChoice(
  question: MultipleChoiceQuestion,
  answer: MultipleChoiceAnswer,
): GradeResult {
  const option = question.options.find(({ id }) => id === answer.optionId);
  if (!option) return { status: 'invalid', reason: 'malformed' };
  const isCorrect = question.options.some(
    (other) =>
      other.id === question.correctOptionId &&
      (other === option || getItemValue(other) === getItemValue(option)),
  );
  if (isCorrect) return { status: 'correct' };
  const { id, feedback, feedbackAudio } = option;
  return { status: 'incorrect', incorrectItemIds: [id], feedback, feedbackAudio };
}
