import { MAX_KEY_WORD_COUNT } from '@sunbula/core';
import { z } from 'zod';
import type { Picture } from '../pictures/parse-picture';
import { questionSchemas, type SourceQuestion } from '../questions/registry';
import {
  createPairSchema,
  displayTextSchema,
  illustrationShape,
  itemSchema,
  normalizeNumberText,
  parseItem,
  pictureSchema,
  richTextSchema,
  scalarSchema,
  splitPair,
} from './fields';
import { parseRichText, type RichText } from './rich-text';

const sentenceSchema = z.preprocess(
  (value) => {
    if (typeof value !== 'string') return value;
    const [text, translation] = splitPair(value);
    return { text, translation };
  },
  z.strictObject({
    speaker: scalarSchema.optional(),
    text: richTextSchema,
    translation: displayTextSchema.optional(),
  }),
);

/** Converts the numerals of a simulation's `config`; core's payload schema validates the result. */
function convertNumerals(value: unknown): unknown {
  if (typeof value === 'string') {
    const digits = normalizeNumberText(value);
    return /^-?\d+(\.\d+)?$/.test(digits) ? Number(digits) : value.normalize('NFC');
  }
  if (Array.isArray(value)) return value.map(convertNumerals);
  if (typeof value !== 'object' || value === null) return value;
  return Object.fromEntries(
    Object.entries(value).map(([key, child]) => [key, key === 'label' ? child : convertNumerals(child)]),
  );
}

function createStepSchema<Kind extends string, Shape extends z.ZodRawShape>(kind: Kind, shape: Shape) {
  return z.strictObject({ kind: z.literal(kind), ...shape });
}

function checkCues(
  { cueWordIndexes = [] }: RichText,
  image: Picture | undefined,
  context: z.RefinementCtx,
): void {
  const maxCueCount = (image?.stageCount ?? 1) - 1;
  if (cueWordIndexes.length <= maxCueCount) return;
  const message = `the text has ${cueWordIndexes.length} ((+)), but the picture has ${maxCueCount} stages after its first`;
  context.addIssue({ code: 'custom', path: ['image'], message });
}

const narrationShape = {
  text: richTextSchema,
  heading: displayTextSchema.optional(),
  ...illustrationShape,
  words: z
    .array(itemSchema.refine(({ text }) => text.display, 'needs a displayed word'))
    .max(MAX_KEY_WORD_COUNT)
    .optional(),
};

const slideSchema = z
  .strictObject({ explain: richTextSchema, ...illustrationShape })
  .superRefine(({ explain, image }, context) => checkCues(explain, image, context));

const stepSchemas = [
  createStepSchema('explain', narrationShape).superRefine((step, context) =>
    checkCues(step.text, step.image, context),
  ),
  createStepSchema('example', narrationShape).superRefine((step, context) =>
    checkCues(step.text, step.image, context),
  ),
  createStepSchema('video', {
    slides: z.array(slideSchema).min(3).max(5),
  }),
  createStepSchema('listen', {
    text: richTextSchema,
    image: pictureSchema.optional(),
    listenFirst: z.stringbool().optional(),
    sentences: z.array(sentenceSchema).min(1),
    glossary: z.array(createPairSchema(parseRichText, parseItem)).optional(),
  }),
  createStepSchema('simulation', {
    text: richTextSchema,
    type: scalarSchema,
    config: z.unknown().transform(convertNumerals),
  }),
  createStepSchema('homeTask', { text: richTextSchema, image: pictureSchema.optional() }),
  ...questionSchemas,
] as const;

const taggedStepSchema = z.discriminatedUnion('kind', stepSchemas);
const STEP_KINDS: string[] = stepSchemas.map(({ shape }) => shape.kind.value);

export type SourceStep = z.infer<typeof taggedStepSchema>;
export type SourceStepOf<Kind extends SourceStep['kind']> = Extract<SourceStep, { kind: Kind }>;

export function isQuestion(step: SourceStep): step is SourceQuestion {
  return 'hint' in step;
}

/** In a file, one key names the step's kind and holds its text or slides; this adds the `kind` tag. */
export const sourceStepSchema = z.record(z.string(), z.unknown()).transform((fields, context) => {
  const kind = Object.keys(fields).find((key) => STEP_KINDS.includes(key));
  if (!kind) {
    context.addIssue({ code: 'custom', message: `must have one of the keys ${STEP_KINDS.join(', ')}` });
    return z.NEVER;
  }
  const { [kind]: value, ...otherFields } = fields;
  const valueKey = kind === 'video' ? 'slides' : 'text';
  const result = taggedStepSchema.safeParse({ ...otherFields, kind, [valueKey]: value });
  if (result.success) return result.data;
  for (const { path, message } of result.error.issues) {
    context.addIssue({
      code: 'custom',
      message,
      path: path[0] === valueKey ? [kind, ...path.slice(1)] : path,
    });
  }
  return z.NEVER;
});
