import { z } from 'zod';
import { createPairSchema, parseItem } from '../../lesson-file/fields';
import { getItemKey, hasEqualItems, reorderItems } from '../items';
import { createQuestionSchema, defineQuestionKind } from '../question-kind';

export const matchKind = defineQuestionKind({
  schema: createQuestionSchema('match', { pairs: z.array(createPairSchema(parseItem, parseItem)).min(2) }),
  getIdentity: ({ pairs }) => pairs.map((pair) => pair.map(getItemKey).join()).sort(),
  isAmbiguous: ({ pairs }) =>
    hasEqualItems(pairs.map(([source]) => source)) || hasEqualItems(pairs.map(([, target]) => target)),
  compileAnswerFields(step, { compileItem, stepId }) {
    const pairs = step.pairs.map(([source, target], index) => ({
      source: compileItem(source, `pairs.${index + 1}`),
      target: compileItem(target, `pairs.${index + 1}`),
    }));
    return {
      type: 'tapMatch',
      sourceItems: pairs.map(({ source }) => source),
      targetItems: reorderItems(
        pairs.map(({ target }) => target),
        stepId,
      ),
      correctPairs: pairs.map(({ source, target }): [string, string] => [source.id, target.id]),
    };
  },
});
