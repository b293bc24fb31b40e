import type { QuestionItem } from '@sunbula/core';
import { z } from 'zod';
import {
  createPairSchema,
  createParsedSchema,
  itemSchema,
  normalizeNumberText,
  parseItem,
  richTextSchema,
  scalarSchema,
  type Item,
} from '../../lesson-file/fields';
import { parseRichText } from '../../lesson-file/rich-text';
import { getPictureKey } from '../../pictures/picture-key';
import { createListSchema, createTextItem, getItemKey, hasEqualItems, reorderItems } from '../items';
import type { TextPart } from '../marked-text';
import { createQuestionSchema, defineQuestionKind, type QuestionContext } from '../question-kind';
import { checkRegionIds, compileRegions } from '../regions';
import { isNamedTarget, parseLetterTargets, parseWordTargets } from './text-targets';

const regionIdsSchema = createListSchema(scalarSchema.transform(normalizeNumberText));

const fieldsSchema = createQuestionSchema('tap', {
  words: createParsedSchema(parseWordTargets).optional(),
  letters: createParsedSchema(parseLetterTargets).optional(),
  regions: regionIdsSchema.optional(),
  among: regionIdsSchema.optional(),
  correct: createListSchema(itemSchema).default([]),
  incorrect: z.array(createPairSchema(parseItem, parseRichText)).default([]),
  feedback: richTextSchema.optional(),
});
type TapStep = z.output<typeof fieldsSchema>;

const getRegionId = ({ text }: Item) => normalizeNumberText(text.display);
const listIncorrectItems = ({ incorrect }: TapStep) => incorrect.map(([item]) => item);

function isCorrectPart(part: TextPart, { correct }: TapStep): boolean {
  return part.isMarked || correct.some(({ text }) => isNamedTarget(part, text.display));
}

function checkTargets(step: TapStep, context: z.RefinementCtx): void {
  const { words, letters, regions, among = [], image, correct } = step;
  const reportIssue = (key: string, message: string) =>
    context.addIssue({ code: 'custom', path: [key], message });
  if ([words, letters, regions].filter(Boolean).length > 1)
    return reportIssue('text', 'must have only one of words, letters and regions');
  if (regions)
    return checkRegionIds(
      image,
      { regions, among, incorrect: listIncorrectItems(step).map(getRegionId) },
      context,
    );

  const parts = words ?? letters;
  if (correct.length === 0 && !parts?.some(({ isMarked }) => isMarked))
    reportIssue(
      'correct',
      'is required, unless regions is set or underscores mark the correct words or letters',
    );
  for (const [key, items] of Object.entries({ correct, incorrect: listIncorrectItems(step) })) {
    for (const { text } of items)
      if (parts?.every((part) => !isNamedTarget(part, text.display)))
        reportIssue(key, `"${text.display}" is not in the text`);
  }
}

interface Target {
  item: QuestionItem;
  isCorrect: boolean;
  /** Whether an entry of `incorrect` refers to this target. */
  matchesItem(item: Item): boolean;
}

function listTargets(step: TapStep, context: QuestionContext): Target[] {
  const { words, letters, regions, among, image, correct } = step;
  if (regions) {
    const regionIds = among && [
      ...new Set([...among, ...regions, ...listIncorrectItems(step).map(getRegionId)]),
    ];
    return compileRegions(image, context, regionIds).map((item) => ({
      item,
      isCorrect: regions.includes(item.id),
      matchesItem: (other) => getRegionId(other) === item.id,
    }));
  }
  const parts = words ?? letters;
  if (parts) {
    return parts.map((part) => ({
      item: context.compileItem(createTextItem(part.text), words ? 'words' : 'letters'),
      isCorrect: isCorrectPart(part, step),
      matchesItem: ({ text }) => isNamedTarget(part, text.display),
    }));
  }
  const cards = Object.entries({ correct, incorrect: listIncorrectItems(step) }).flatMap(([key, items]) =>
    items.map((item, index) => ({
      item: context.compileItem(item, `${key}.${index + 1}`),
      isCorrect: key === 'correct',
      matchesItem: (other: Item) => other === item,
    })),
  );
  return reorderItems(cards, context.stepId);
}

export const tapKind = defineQuestionKind({
  schema: fieldsSchema.superRefine(checkTargets),
  getIdentity(step) {
    const { words, letters, regions, among, image, correct } = step;
    if (regions) return [getPictureKey(image), regions.toSorted(), among?.toSorted()];
    return (
      (words ?? letters)?.map((part) => [part.text, isCorrectPart(part, step)]) ??
      [correct, listIncorrectItems(step)].map((items) => items.map(getItemKey).sort())
    );
  },
  isAmbiguous: (step) => hasEqualItems([...step.correct, ...listIncorrectItems(step)]),
  compileAnswerFields(step, context) {
    const targets = listTargets(step, context);
    function compileTargetFeedback({ isCorrect, matchesItem }: Target) {
      const index = listIncorrectItems(step).findIndex(matchesItem);
      const feedback = step.incorrect[index]?.[1] ?? step.feedback;
      if (isCorrect || !feedback) return undefined;
      return context.compileFeedback(feedback, index === -1 ? 'feedback' : `incorrect.${index + 1}`);
    }
    return {
      type: 'tapTargets',
      layout: (['words', 'letters', 'regions'] as const).find((key) => step[key]) ?? 'cards',
      targets: targets.map((target) => ({ ...target.item, ...compileTargetFeedback(target) })),
      correctTargetIds: targets.filter(({ isCorrect }) => isCorrect).map(({ item }) => item.id),
    };
  },
});
