import { createSeededRandom, shuffleItems } from '@sunbula/core';
import { z } from 'zod';
import { createPairSchema, itemSchema, parseItem } from '../../lesson-file/fields';
import { parseRichText } from '../../lesson-file/rich-text';
import { getItemKey, hasEqualItems } from '../items';
import { isSameNumber } from '../numeric-input';
import { createQuestionSchema, defineQuestionKind } from '../question-kind';

export const chooseKind = defineQuestionKind({
  schema: createQuestionSchema('choose', {
    correct: itemSchema,
    incorrect: z.array(createPairSchema(parseItem, parseRichText)).min(1),
  }),
  getIdentity: ({ correct, incorrect }) => [
    getItemKey(correct),
    incorrect.map(([item]) => getItemKey(item)).sort(),
  ],
  isAmbiguous: ({ correct, incorrect }) =>
    hasEqualItems([correct, ...incorrect.map(([item]) => item)]) ||
    incorrect.some(([item]) => isSameNumber(correct.text.display, item.text.display)),
  compileAnswerFields(step, { compileItem, compileFeedback, stepId }) {
    const correctOption = compileItem(step.correct, 'correct');
    const incorrectOptions = step.incorrect.map(([item, feedback], index) => ({
      ...compileItem(item, `incorrect.${index + 1}`),
      ...compileFeedback(feedback, `incorrect.${index + 1}`),
    }));
    return {
      type: 'multipleChoice',
      options: shuffleItems([correctOption, ...incorrectOptions], createSeededRandom(stepId)),
      correctOptionId: correctOption.id,
    };
  },
});
