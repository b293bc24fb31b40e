import { createGlyphModel } from './glyphs';
import { measureShapeError } from './grade-trace';
import type { Stroke } from './strokes';

/** Glyphs whose lines lie within a child's tolerance of each other. */
const LOOK_ALIKE_GROUPS = [
  'ا إ',
  'أ آ',
  'ـأ ـآ',
  'د ر لـ',
  'ذ ز نـ',
  'ـحـ ـصـ ـعـ',
  'ـخـ ـضـ ـغـ ـفـ',
  'i j',
].map((group) => group.split(' '));
const MAX_ERROR_RATIO = 0.4;

/** Reports whether `strokes`, which pass as `glyph`, are clearly closer to a glyph that looks like it. */
export function isOtherGlyph(glyph: string, strokes: Stroke[]): boolean {
  const measureError = (candidate: string) => measureShapeError(createGlyphModel(candidate), strokes);
  return LOOK_ALIKE_GROUPS.filter((group) => group.includes(glyph))
    .flat()
    .some((other) => other !== glyph && measureError(other) < MAX_ERROR_RATIO * measureError(glyph));
}
