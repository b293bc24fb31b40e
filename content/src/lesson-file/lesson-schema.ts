import type { SubjectId } from '@sunbula/core';
import { z } from 'zod';
import type { BankQuestion, SequenceStep } from '../templates/expand-templates';
import { templateSchema, templateUseSchema } from '../templates/template-schema';
import {
  displayTextSchema,
  normalizeNumberText,
  pictureSchema,
  positiveIntegerSchema,
  scalarSchema,
} from './fields';
import { isQuestion, sourceStepSchema } from './step-schema';

/** Unlike a union, this reports only the issues of the alternative that `isFirst` selects. */
function createAlternativeSchema<First, Second>(
  isFirst: (value: unknown) => boolean,
  firstSchema: z.ZodType<First>,
  secondSchema: z.ZodType<Second>,
) {
  return z.unknown().transform((value, context): First | Second => {
    const result = isFirst(value) ? firstSchema.safeParse(value) : secondSchema.safeParse(value);
    if (result.success) return result.data;
    for (const { path, message } of result.error.issues) context.addIssue({ code: 'custom', path, message });
    return z.NEVER;
  });
}

const hasKey = (key: string) => (value: unknown) => Object.hasOwn(Object(value), key);

const bankQuestionSchema = sourceStepSchema.transform((step, context) => {
  if (isQuestion(step)) return step;
  context.addIssue({ code: 'custom', message: `a bank holds only questions, got ${step.kind}` });
  return z.NEVER;
});

const skillSchema = z.strictObject({
  code: scalarSchema.transform(normalizeNumberText),
  title: scalarSchema,
  prerequisite: scalarSchema
    .transform(normalizeNumberText)
    .pipe(z.string().regex(/^[1-6]\/\S+$/, 'must be <grade>/<code>, such as 1/next-number'))
    .optional(),
  tip: displayTextSchema,
});

const pageSchema = z.strictObject({
  title: scalarSchema.optional(),
  rule: displayTextSchema,
  example: z.strictObject({ text: displayTextSchema, image: pictureSchema.optional() }),
  exercises: z
    .array(
      z.strictObject({
        text: displayTextSchema,
        items: z.array(displayTextSchema).optional(),
        image: pictureSchema.optional(),
      }),
    )
    .min(1)
    .max(5),
});

export const lessonFileSchema = z.strictObject({
  title: scalarSchema,
  semester: positiveIntegerSchema.pipe(z.number().max(2)),
  unit: positiveIntegerSchema,
  unitTitle: scalarSchema.optional(),
  order: positiveIntegerSchema,
  printedPage: positiveIntegerSchema.optional(),
  image: pictureSchema,
  skills: z.array(skillSchema).min(1),
  syllabus: scalarSchema.transform(normalizeNumberText).optional(),
  fewFacts: z.stringbool().optional(),
  steps: z.array(createAlternativeSchema(hasKey('ask'), templateUseSchema, sourceStepSchema)).min(1),
  bank: z.array(createAlternativeSchema(hasKey('template'), templateSchema, bankQuestionSchema)).default([]),
  /** A string names the sibling file whose page this lesson shares. */
  page: createAlternativeSchema(
    (value) => typeof value === 'string',
    scalarSchema.regex(/^[^/]+\.yaml$/, 'must be a page, or the name of a file in the same directory'),
    pageSchema,
  ),
});

export interface LessonFile extends Omit<z.infer<typeof lessonFileSchema>, 'steps' | 'bank' | 'page'> {
  /** Relative to the lesson directory, with forward slashes: `arabic/grade-1/s1-letter-ra.yaml`. */
  path: string;
  subjectId: SubjectId;
  grade: number;
  steps: SequenceStep[];
  bank: BankQuestion[];
  page: z.infer<typeof pageSchema> & { title: string };
}

/** Returns undefined for a question marked `skill: none`. */
export function findSkillCode({ skills }: LessonFile, { skill }: { skill?: string }): string | undefined {
  if (skill === 'none' && !skills.some(({ code }) => code === skill)) return undefined;
  return skill ?? skills[0]?.code;
}
