import { existsSync } from 'node:fs';
import path from 'node:path';
import { hasDuplicates, SUBJECT_IDS, type SubjectId } from '@sunbula/core';
import { z } from 'zod';
import { normalizeNumberText, positiveIntegerSchema, scalarSchema } from '../lesson-file/fields';
import { parseYamlFile } from '../lesson-file/read-yaml-file';
import { SYLLABUS_DIRECTORY } from '../paths';

const GRADES = [1, 2, 3, 4, 5, 6];
const SEMESTERS = [1, 2];

const rowSchema = z.strictObject({
  id: scalarSchema.transform(normalizeNumberText),
  unit: positiveIntegerSchema,
  unitTitle: scalarSchema.optional(),
  title: scalarSchema,
  page: positiveIntegerSchema.optional(),
  kind: z.enum(['lesson', 'short', 'review']),
  /** How many lessons cover the row. */
  parts: positiveIntegerSchema.default(1),
  /** The letters that the row introduces. */
  letters: scalarSchema.optional(),
  skills: z.array(scalarSchema).optional(),
  range: scalarSchema.optional(),
  grammar: scalarSchema.optional(),
  spelling: scalarSchema.optional(),
  vocabulary: z.array(scalarSchema).optional(),
  facts: z.array(scalarSchema).optional(),
  inferred: scalarSchema.optional(),
});

const syllabusFileSchema = z.strictObject({
  sources: z.array(scalarSchema).min(1),
  rows: z.array(rowSchema).refine((rows) => !hasDuplicates(rows.map(({ id }) => id)), 'ids must be unique'),
});

export type SyllabusRow = z.output<typeof rowSchema>;

export interface BookKey {
  subjectId: SubjectId;
  grade: number;
  semester: number;
}

export interface Book extends BookKey {
  rows: SyllabusRow[];
}

export function getBookPath({ subjectId, grade, semester }: BookKey): string {
  return `${subjectId}/grade-${grade}-semester-${semester}.yaml`;
}

const ALL_BOOK_KEYS = SUBJECT_IDS.flatMap((subjectId) =>
  GRADES.flatMap((grade) => SEMESTERS.map((semester) => ({ subjectId, grade, semester }))),
);

/** Reads the syllabus of each of `bookKeys` that has one, once. */
export function readSyllabus(bookKeys: BookKey[] = ALL_BOOK_KEYS): Book[] {
  const keysByPath = new Map(bookKeys.map((key) => [path.join(SYLLABUS_DIRECTORY, getBookPath(key)), key]));
  return [...keysByPath]
    .filter(([filePath]) => existsSync(filePath))
    .map(([filePath, { subjectId, grade, semester }]) => ({
      subjectId,
      grade,
      semester,
      rows: parseYamlFile(filePath, syllabusFileSchema).rows,
    }));
}

export function isSameBook(left: BookKey, right: BookKey): boolean {
  return getBookPath(left) === getBookPath(right);
}
