import type { Point } from '../../pictures/drawing';
import { getBounds, getCenter, getDistance, sumValues } from '../../pictures/geometry';
import type { GlyphModel } from './glyphs';
import {
  getNearestDistance,
  measureExtent,
  measureLength,
  measurePrefixDistances,
  resampleStroke,
  thinStroke,
  type Stroke,
} from './strokes';

/** From the most to the least specific. */
const TRACING_MISTAKES = [
  'dotsFirst',
  'missingDots',
  'extraDots',
  'misplacedDots',
  'unfinishedStroke',
  'strokeOrder',
  'strokeDirection',
  'strokeStart',
  'strokeShape',
] as const;
export type TracingMistake = (typeof TRACING_MISTAKES)[number];

// Distances are in hundredths of the tracing square, about 3 pt each on a small phone.
const INK_TOLERANCE = 12;
const PATH_TOLERANCE = 15;
const MAX_MEAN_DISTANCE = 6.5;
const DOT_TOLERANCE = 18;
/** A dot may be drawn as a small ring or blot. */
const MAX_DOT_EXTENT = 14;
const MAX_TAP_EXTENT = 5;
const SAMPLE_SPACING = 3;
/** Lengths are measured between points this far apart, which excludes a hand's tremor. */
const TREMOR_DISTANCE = 7;
const [MIN_LENGTH_RATIO, MAX_LENGTH_RATIO] = [0.7, 1.6];
const MAX_ENLARGEMENT = 3;
const MAX_STRETCH = 1.35;

type Transform = (point: Point) => Point;

const sampleInk = (lines: Stroke[]) => lines.flatMap((line) => resampleStroke(line, SAMPLE_SPACING));
/** The path includes the moves between strokes, so lifting the finger within a stroke changes nothing. */
const samplePath = (lines: Stroke[]) => resampleStroke(lines.flat(), SAMPLE_SPACING);
const measureInk = (lines: Stroke[]) =>
  sumValues(lines.map((line) => measureLength(thinStroke(resampleStroke(line, 1), TREMOR_DISTANCE))));

/** Maps the bounds of `points` onto those of `modelPoints`, as far as that keeps the shape recognizable. */
function createFitTransform(points: Point[], modelPoints: Point[]): Transform {
  const [bounds, modelBounds] = [getBounds(points), getBounds(modelPoints)];
  const scale = Math.min(MAX_ENLARGEMENT, measureExtent(modelPoints) / measureExtent(points));
  const getAxisScale = (side: 'width' | 'height') =>
    Math.min(Math.max(modelBounds[side] / (bounds[side] || 1), scale / MAX_STRETCH), scale * MAX_STRETCH);
  const [scaleX, scaleY] = [getAxisScale('width'), getAxisScale('height')];
  const [[fromX, fromY], [toX, toY]] = [getCenter(bounds), getCenter(modelBounds)];
  return ([x, y]) => [toX + (x - fromX) * scaleX, toY + (y - fromY) * scaleY];
}

function followsPath(lines: Stroke[], modelLines: Stroke[]): boolean {
  const distance = measurePrefixDistances(samplePath(lines), samplePath(modelLines)).at(-1) ?? Infinity;
  return distance <= PATH_TOLERANCE;
}

function findLineMistake(lines: Stroke[], modelLines: Stroke[]): TracingMistake | undefined {
  const lengthRatio = measureInk(lines) / measureInk(modelLines);
  if (lengthRatio > MAX_LENGTH_RATIO) return 'strokeShape';
  const [ink, modelInk] = [sampleInk(lines), sampleInk(modelLines)];
  const distances = ink.map((point) => getNearestDistance(point, modelInk));
  if (Math.max(...distances) > INK_TOLERANCE || sumValues(distances) > MAX_MEAN_DISTANCE * ink.length)
    return 'strokeShape';

  if (followsPath(lines, modelLines)) {
    const isCovered = modelInk.every((point) => getNearestDistance(point, ink) <= INK_TOLERANCE);
    return isCovered && lengthRatio >= MIN_LENGTH_RATIO ? undefined : 'unfinishedStroke';
  }
  if (Math.min(...measurePrefixDistances(samplePath(lines), samplePath(modelLines))) <= PATH_TOLERANCE)
    return 'unfinishedStroke';
  if (lines.every((line) => modelLines.some((modelLine) => followsPath([line], [modelLine]))))
    return 'strokeOrder';
  const isStartCorrect = ink[0] && getNearestDistance(ink[0], modelInk.slice(0, 1)) <= PATH_TOLERANCE;
  return isStartCorrect ? 'strokeDirection' : 'strokeStart';
}

/** Returns the centres of `marks`, without those that touch `ink` or repeat an earlier one. */
function listDots(marks: Stroke[], ink: Point[]): Point[] {
  const dots: Point[] = [];
  for (const center of marks.map((mark) => getCenter(getBounds(mark))))
    if (getNearestDistance(center, [...ink, ...dots]) > MAX_TAP_EXTENT) dots.push(center);
  return dots;
}

function findDotMistake(dots: Point[], modelDots: Point[]): TracingMistake | undefined {
  if (dots.length > modelDots.length) return 'extraDots';
  if (dots.some((dot) => getNearestDistance(dot, modelDots) > DOT_TOLERANCE)) return 'misplacedDots';
  return dots.length < modelDots.length ? 'missingDots' : undefined;
}

/** Leaves out dots and stray taps. A short stroke before a long one is a part of a line. */
export function selectLines({ dots }: GlyphModel, strokes: Stroke[]): Stroke[] {
  const extents = strokes.map(measureExtent);
  const isBeforeDots = (index: number) =>
    dots.length === 0 || Math.max(...extents.slice(index)) > MAX_DOT_EXTENT;
  return strokes.filter((stroke, index) => measureExtent(stroke) > MAX_TAP_EXTENT && isBeforeDots(index));
}

/** The Arabic-Indic zero is one dot, which may stand anywhere when there is no guide. */
function findZeroMistake(model: GlyphModel, strokes: Stroke[], isGuided: boolean) {
  if (selectLines(model, strokes).length > 0) return 'strokeShape';
  const dots = listDots(strokes, []);
  return findDotMistake(dots, isGuided ? model.dots : dots.slice(0, 1));
}

/** Returns the first mistake of a trace. Without a guide, its position, size and proportions may differ. */
export function findTracingMistake(
  model: GlyphModel,
  strokes: Stroke[],
  isGuided: boolean,
): TracingMistake | undefined {
  if (model.lines.length === 0) return findZeroMistake(model, strokes, isGuided);
  const lines = selectLines(model, strokes);
  if (!lines[0]) return 'unfinishedStroke';
  const firstLineIndex = strokes.indexOf(lines[0]);
  const ink = sampleInk(lines);
  const earlyDots = listDots(strokes.slice(0, firstLineIndex), ink);
  const dots = listDots(
    strokes.slice(firstLineIndex).filter((stroke) => !lines.includes(stroke)),
    ink,
  );

  const transforms: Transform[] = [(point) => point];
  if (!isGuided) transforms.unshift(createFitTransform(ink, model.lines.flat()));
  const mistakes = transforms.map((transform) => {
    const mistake =
      findLineMistake(
        lines.map((line) => line.map(transform)),
        model.lines,
      ) ?? findDotMistake(dots.map(transform), model.dots);
    // Any other tap before the first line is a stray touch.
    const hasEarlyDot = earlyDots.some((dot) =>
      model.dots.some((modelDot) => getDistance(transform(dot), modelDot) <= DOT_TOLERANCE),
    );
    return mistake === 'missingDots' && hasEarlyDot ? 'dotsFirst' : mistake;
  });
  if (mistakes.includes(undefined)) return undefined;
  return TRACING_MISTAKES.find((mistake) => mistakes.includes(mistake));
}

/** Returns the mean distance between the lines of `model` and those of `strokes`, once fitted onto them. */
export function measureShapeError(model: GlyphModel, strokes: Stroke[]): number {
  const lines = selectLines(model, strokes);
  const transform = createFitTransform(lines.flat(), model.lines.flat());
  const ink = lines.flatMap((line) => resampleStroke(line.map(transform), 1));
  const modelInk = sampleInk(model.lines);
  return sumValues(modelInk.map((point) => getNearestDistance(point, ink))) / modelInk.length;
}

/** Returns where a trace over the guide goes on after `strokes`: the start of the next line, or the next dot. */
export function findPenPosition(model: GlyphModel, strokes: Stroke[]): Point | undefined {
  const lines = selectLines(model, strokes);
  const ink = sampleInk(lines);
  const nextLine = model.lines.find((line) =>
    line.some((point) => getNearestDistance(point, ink) > INK_TOLERANCE),
  );
  if (!nextLine) return model.dots.find((dot) => getNearestDistance(dot, strokes.flat()) > INK_TOLERANCE / 2);
  const isAtLineStart =
    lines.length === 0 || followsPath(lines, model.lines.slice(0, model.lines.indexOf(nextLine)));
  return isAtLineStart ? nextLine[0] : ink.at(-1);
}
