import type { z } from 'zod';
import { columnsKind } from './column-arithmetic';
import { orderKind } from './drag-order';
import { fillKind } from './fill-blanks';
import { chooseKind } from './multiple-choice';
import { numberKind } from './numeric-input';
import type { QuestionKind } from './question-kind';
import { matchKind } from './tap-match';
import { labelKind } from './tap-match/label';
import { sortKind } from './tap-match/sort';
import { tapKind } from './tap-targets';
import { traceKind } from './tracing';

/** By the key that introduces the question in a lesson file. */
const QUESTION_KINDS = {
  choose: chooseKind,
  order: orderKind,
  match: matchKind,
  number: numberKind,
  fill: fillKind,
  tap: tapKind,
  sort: sortKind,
  label: labelKind,
  columns: columnsKind,
  trace: traceKind,
};

export const questionSchemas = Object.values(QUESTION_KINDS).map(({ schema }) => schema);
export type SourceQuestion = z.output<(typeof questionSchemas)[number]>;

export function getQuestionKind({ kind }: SourceQuestion): QuestionKind<z.ZodType<SourceQuestion>> {
  return QUESTION_KINDS[kind];
}
