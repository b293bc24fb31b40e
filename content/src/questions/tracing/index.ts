import { glyphSchema, stripFormatCharacters, stripTashkeel } from '@sunbula/core';
import { scalarSchema } from '../../lesson-file/fields';
import { createQuestionSchema, defineQuestionKind } from '../question-kind';

function normalizeGlyph(source: string): string {
  return stripTashkeel(stripFormatCharacters(source)).replace(/ـ+/g, 'ـ');
}

export const traceKind = defineQuestionKind({
  schema: createQuestionSchema('trace', { glyph: scalarSchema.transform(normalizeGlyph).pipe(glyphSchema) }),
  getIdentity: ({ glyph }) => glyph,
  compileAnswerFields: ({ glyph }) => ({ type: 'tracing', glyph }),
});
