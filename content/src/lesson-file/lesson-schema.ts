import type { SubjectId } from '@sunbula/core';
import { z } from 'zod';
import {
  displayTextSchema,
  normalizeNumberText,
  pictureSchema,
  positiveIntegerSchema,
  scalarSchema,
} from './fields';
import { sourceStepSchema } from './step-schema';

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
  steps: z.array(sourceStepSchema).min(1),
  page: pageSchema,
});

export interface LessonFile extends z.infer<typeof lessonFileSchema> {
  /** Relative to the lesson directory, with forward slashes: `arabic/grade-1/s1-letter-ra.yaml`. */
  path: string;
  subjectId: SubjectId;
  grade: number;
}
