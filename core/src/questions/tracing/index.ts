import { z } from 'zod';
import { questionShape, type GradeResult } from '../common';
import { createGlyphModel, listModelStrokes, TRACEABLE_GLYPHS, TRACING_SIZE } from './glyphs';
import { findTracingMistake, selectLines } from './grade-trace';
import { isOtherGlyph } from './look-alikes';
import { thinStroke, type Stroke } from './strokes';

export * from './glyphs';
export { findPenPosition, type TracingMistake } from './grade-trace';
export { measureLength, type Stroke } from './strokes';

export const MAX_TRACE_COUNT = 3;
const MAX_STROKE_COUNT = 20;
const MAX_POINT_COUNT = 200;
const MIN_POINT_DISTANCE = 2.5;

export const glyphSchema = z
  .string()
  .refine(
    (glyph) => TRACEABLE_GLYPHS.includes(glyph),
    'must be one digit, one English letter, or one form of an Arabic letter such as ب, بـ, ـبـ or ـب',
  );

export const tracingSchema = z.object({ ...questionShape, type: z.literal('tracing'), glyph: glyphSchema });
export type TracingQuestion = z.infer<typeof tracingSchema>;

const coordinateSchema = z.int().min(0).max(TRACING_SIZE);

export const tracingAnswerSchema = z.object({
  strokes: z
    .array(z.array(z.tuple([coordinateSchema, coordinateSchema])).min(1))
    .max(MAX_STROKE_COUNT)
    .refine((strokes) => strokes.flat().length <= MAX_POINT_COUNT),
  isGuided: z.boolean(),
});
export type TracingAnswer = z.infer<typeof tracingAnswerSchema>;

/** Rounds and thins `strokes` until `tracingAnswerSchema` accepts them. */
export function compactStrokes(strokes: Stroke[], minDistance = MIN_POINT_DISTANCE): Stroke[] {
  const toCoordinate = (value: number) => Math.min(Math.max(Math.round(value), 0), TRACING_SIZE);
  const thinnedStrokes = strokes
    .slice(-MAX_STROKE_COUNT)
    .map((stroke): Stroke =>
      thinStroke(stroke, minDistance).map(([x, y]) => [toCoordinate(x), toCoordinate(y)]),
    );
  return thinnedStrokes.flat().length > MAX_POINT_COUNT
    ? compactStrokes(strokes, minDistance * 1.5)
    : thinnedStrokes;
}

/** A good trace over the guide is `incomplete`: the pupil has yet to write the glyph without it. */
export function gradeTracing({ glyph }: TracingQuestion, { strokes, isGuided }: TracingAnswer): GradeResult {
  const model = createGlyphModel(glyph);
  if ((model.lines.length > 0 ? selectLines(model, strokes) : strokes).length === 0)
    return { status: 'invalid', reason: 'empty' };
  const mistake =
    findTracingMistake(model, strokes, isGuided) ??
    (!isGuided && isOtherGlyph(glyph, strokes) && 'strokeShape');
  if (mistake) return { status: 'incorrect', incorrectItemIds: [], mistake };
  return isGuided ? { status: 'invalid', reason: 'incomplete' } : { status: 'correct' };
}

export function traceModel({ glyph }: TracingQuestion): TracingAnswer {
  return { strokes: compactStrokes(listModelStrokes(createGlyphModel(glyph))), isGuided: false };
}
