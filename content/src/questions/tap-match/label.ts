import { z } from 'zod';
import { createPairSchema, itemSchema, normalizeNumberText, parseItem } from '../../lesson-file/fields';
import { getPictureKey } from '../../pictures/picture-key';
import { getItemKey, hasEqualItems, reorderItems } from '../items';
import { createQuestionSchema, defineQuestionKind } from '../question-kind';
import { checkRegionIds, compileRegions } from '../regions';

export const labelKind = defineQuestionKind({
  schema: createQuestionSchema('label', {
    labels: z.array(createPairSchema(normalizeNumberText, parseItem)).min(2).max(6),
    extra: z.array(itemSchema).default([]),
  }).superRefine(({ image, labels }, context) =>
    checkRegionIds(image, { labels: labels.map(([regionId]) => regionId) }, context),
  ),
  getIdentity: ({ image, labels, extra }) => [
    getPictureKey(image),
    labels.map(([regionId, item]) => regionId + getItemKey(item)).sort(),
    extra.map(getItemKey).sort(),
  ],
  isAmbiguous: ({ labels, extra }) => hasEqualItems([...labels.map(([, item]) => item), ...extra]),
  compileAnswerFields({ image, labels, extra }, context) {
    const { compileItem, stepId } = context;
    const links = labels.map(([regionId, item], index) => ({
      regionId,
      source: compileItem(item, `labels.${index + 1}`),
    }));
    const extraItems = extra.map((item, index) => compileItem(item, `extra.${index + 1}`));
    return {
      type: 'tapMatch',
      layout: 'diagram',
      sourceItems: reorderItems([...links.map(({ source }) => source), ...extraItems], stepId),
      targetItems: compileRegions(
        image,
        context,
        links.map(({ regionId }) => regionId),
      ),
      correctPairs: links.map(({ source, regionId }): [string, string] => [source.id, regionId]),
    };
  },
});
