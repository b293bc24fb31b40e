import { z } from 'zod';
import { itemSchema } from '../../lesson-file/fields';
import { getItemKey, hasEqualItems, reorderItems } from '../items';
import { createQuestionSchema, defineQuestionKind } from '../question-kind';

export const orderKind = defineQuestionKind({
  schema: createQuestionSchema('order', { items: z.array(itemSchema).min(2) }),
  getIdentity: ({ items }) => items.map(getItemKey),
  isAmbiguous: ({ items }) => hasEqualItems(items),
  compileAnswerFields(step, { compileItem, stepId }) {
    const items = step.items.map((item, index) => compileItem(item, `items.${index + 1}`));
    return { type: 'dragOrder', items: reorderItems(items, stepId), correctOrder: items.map(({ id }) => id) };
  },
});
