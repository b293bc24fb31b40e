import { hasDuplicates } from '@sunbula/core';
import { z } from 'zod';
import { positiveIntegerSchema, scalarSchema } from '../lesson-file/fields';

const MAX_VARIANT_COUNT = 100;
const NAME_PATTERN = /^[A-Za-z][A-Za-z\d]*$/;

export type TableRow = Map<string, string>;

/** A header line of column names, then one line per row. Semicolons separate the cells. */
const tableSchema = z.string('must be a block of lines after "table: |"').transform((text, context) => {
  const [names = [], ...rows] = text
    .normalize('NFC')
    .split('\n')
    .filter((line) => line.trim() !== '')
    .map((line) => line.split(';').map((cell) => cell.trim()));
  const addIssue = (message: string) => context.addIssue({ code: 'custom', message });
  if (rows.length === 0 || hasDuplicates(names) || !names.every((name) => /^[A-Za-z]+$/.test(name))) {
    addIssue(
      `needs a header of distinct names in Latin letters, and rows; got the header "${names.join('; ')}"`,
    );
  }
  for (const [index, cells] of rows.entries()) {
    if (cells.length !== names.length)
      addIssue(
        `row ${index + 1} has ${cells.length} cells and the header ${names.length}; separate cells with ";"`,
      );
  }
  return rows.map((cells): TableRow => new Map(names.map((name, index) => [name, cells[index] ?? ''])));
});

/** The keys that it does not name are the question's, with placeholders. */
export const templateSchema = z
  .looseObject({
    template: scalarSchema,
    vars: z
      .record(
        z.string().regex(NAME_PATTERN, 'must be Latin letters and digits'),
        z.union([scalarSchema, z.array(scalarSchema).min(1)], 'must be a range, a list or an expression'),
      )
      .default({}),
    table: tableSchema.default([]),
    where: scalarSchema.optional(),
    count: positiveIntegerSchema.pipe(z.number().max(MAX_VARIANT_COUNT)).optional(),
    wordProblem: z.stringbool().default(false),
  })
  .transform(({ template, vars, table, where, count, wordProblem, ...fields }) => ({
    name: template,
    variables: vars,
    rows: table,
    condition: where,
    variantCount: count,
    isWordProblem: wordProblem,
    fields,
  }));
export type Template = z.output<typeof templateSchema>;

/** A sequence step that asks one variant of a template. Its other keys replace the template's. */
export const templateUseSchema = z
  .looseObject({
    ask: scalarSchema,
    with: z.record(z.string(), scalarSchema).default({}),
    row: positiveIntegerSchema.optional(),
  })
  .transform(({ ask, with: fixedValues, row, ...fields }) => ({
    templateName: ask,
    fixedValues,
    rowNumber: row,
    fields,
  }));
export type TemplateUse = z.output<typeof templateUseSchema>;
