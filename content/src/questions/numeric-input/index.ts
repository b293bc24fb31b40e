import { gradeAnswer } from '@sunbula/core';
import { z } from 'zod';
import { createPairSchema, normalizeNumberText, scalarSchema } from '../../lesson-file/fields';
import { parseRichText } from '../../lesson-file/rich-text';
import { createQuestionSchema, defineQuestionKind } from '../question-kind';

export function isSameNumber(correctValue: string, value: string): boolean {
  const question = { type: 'numericInput', prompt: '', hint: '', correctValue } as const;
  return gradeAnswer(question, { value }).status === 'correct';
}

export const numberKind = defineQuestionKind({
  schema: createQuestionSchema('number', {
    answer: scalarSchema.transform(normalizeNumberText),
    format: z.enum(['integer', 'decimal', 'reducedFraction']).optional(),
    errors: z.array(createPairSchema(normalizeNumberText, parseRichText)).optional(),
  }),
  getIdentity: ({ answer, format }) => [answer, format],
  isAmbiguous: ({ answer, errors = [] }) => errors.some(([value]) => isSameNumber(answer, value)),
  compileAnswerFields: (step, { compileFeedback }) => ({
    type: 'numericInput',
    correctValue: step.answer,
    requiredFormat: step.format,
    commonErrors: step.errors?.map(([value, feedback], index) => ({
      value,
      ...compileFeedback(feedback, `errors.${index + 1}`),
    })),
  }),
});
