import { z } from 'zod';
import { createPairSchema, parseItem } from '../../lesson-file/fields';
import { getItemKey, hasEqualItems, reorderItems, splitList } from '../items';
import { createQuestionSchema, defineQuestionKind } from '../question-kind';

const groupSchema = createPairSchema(parseItem, (source) => splitList(source).map(parseItem));

export const sortKind = defineQuestionKind({
  schema: createQuestionSchema('sort', { groups: z.array(groupSchema).min(2).max(4) }),
  getIdentity: ({ groups }) =>
    groups.map(([group, members]) => [getItemKey(group), members.map(getItemKey).sort()].join()).sort(),
  isAmbiguous: ({ groups }) =>
    hasEqualItems(groups.map(([group]) => group)) || hasEqualItems(groups.flatMap(([, members]) => members)),
  compileAnswerFields(step, { compileItem, stepId }) {
    const groups = step.groups.map(([group, members], index) => ({
      target: compileItem(group, `groups.${index + 1}`),
      sources: members.map((member) => compileItem(member, `groups.${index + 1}`)),
    }));
    return {
      type: 'tapMatch',
      layout: 'groups',
      sourceItems: reorderItems(
        groups.flatMap(({ sources }) => sources),
        stepId,
      ),
      targetItems: groups.map(({ target }) => target),
      correctPairs: groups.flatMap(({ target, sources }) =>
        sources.map(({ id }): [string, string] => [id, target.id]),
      ),
    };
  },
});
