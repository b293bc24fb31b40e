import { listEmoji } from './arguments';
import type { Canvas, LabelStyle } from './canvas';
import type { Box, Point, ShapeStyle } from './drawing';
import {
  createCenteredBox,
  createRange,
  getBearing,
  getCenter,
  getPolarPoint,
  listAdjacentPairs,
  sumValues,
} from './geometry';
import { BLUE, COLORS } from './palette';
import { estimateTextHeight, estimateTextWidth, wrapText } from './text-metrics';

export function joinDescriptions(canvas: Canvas, descriptions: (string | false | undefined)[]): string {
  return descriptions.filter(Boolean).join(canvas.selectText('، ', ', '));
}

/** Draws a polyline with an arrowhead at its last point. */
export function drawArrow(canvas: Canvas, points: Point[], style?: ShapeStyle): void {
  canvas.addPolyline(points, style);
  for (const [previous, tip] of listAdjacentPairs(points.slice(-2))) {
    const bearing = getBearing(tip, previous);
    const head = [getPolarPoint(tip, 9, bearing - 32), tip, getPolarPoint(tip, 9, bearing + 32)];
    canvas.addPolyline(head, { ...style, isDashed: false });
  }
}

/** Draws the inner lines of a grid that fills `box`. */
export function drawGridLines(
  canvas: Canvas,
  box: Box,
  columnCount: number,
  rowCount: number,
  style: ShapeStyle,
) {
  for (const index of createRange(columnCount - 1)) {
    const x = box.x + ((index + 1) * box.width) / columnCount;
    canvas.addLine([x, box.y], [x, box.y + box.height], style);
  }
  for (const index of createRange(rowCount - 1)) {
    const y = box.y + ((index + 1) * box.height) / rowCount;
    canvas.addLine([box.x, y], [box.x + box.width, y], style);
  }
}

/** Returns the box of a grid's cell. Cells are counted row by row, in the reading direction. */
export function getCellBox(
  canvas: Canvas,
  index: number,
  columnCount: number,
  width: number,
  height = width,
) {
  const x = canvas.directionSign * ((index % columnCount) + 0.5) * width;
  return createCenteredBox([x, (Math.floor(index / columnCount) + 0.5) * height], width, height);
}

/** Returns a narrow rectangle around a segment, as its region. */
export function createSegmentOutline(from: Point, to: Point): Point[] {
  const bearing = getBearing(from, to);
  return [
    getPolarPoint(from, 7, bearing + 90),
    getPolarPoint(to, 7, bearing + 90),
    getPolarPoint(to, 7, bearing - 90),
    getPolarPoint(from, 7, bearing - 90),
  ];
}

/** Draws a label; `?` becomes the box of a value that the pupil must find. */
export function drawValue(
  canvas: Canvas,
  text: string | number,
  center: Point,
  style: LabelStyle = {},
): void {
  if (text !== '?') return canvas.addLabel(text, center, style);
  const size = Math.min(style.size ?? 20, 26);
  canvas.addRectangle(
    createCenteredBox(center, 1.3 * size),
    { fill: COLORS.surface, stroke: COLORS.accent },
    6,
  );
  canvas.addLabel(text, center, { size, color: COLORS.accent });
}

/** Draws a value beside `point`, just clear of it in the direction `bearing`. */
export function drawValueBeside(
  canvas: Canvas,
  text: string,
  point: Point,
  bearing: number,
  style: LabelStyle = {},
) {
  const size = style.size ?? 20;
  const width = text === '?' ? 1.3 * size : estimateTextWidth(canvas.formatText(text), size);
  const [x, y] = getPolarPoint([0, 0], 1, bearing);
  const distance = 7 + (Math.abs(x) * width + Math.abs(y) * estimateTextHeight(text, size)) / 2;
  drawValue(canvas, text, getPolarPoint(point, distance, bearing), style);
}

export function measureParagraphHeight(text: string, size: number, maxWidth: number): number {
  return sumValues(wrapText(text, size, maxWidth).map((line) => estimateTextHeight(line, size)));
}

/** Draws `text` in lines of at most `maxWidth`, vertically centred on the given point. */
export function drawParagraph(
  canvas: Canvas,
  text: string,
  [x, y]: Point,
  maxWidth: number,
  style: LabelStyle,
) {
  const size = style.size ?? 20;
  let top = y - measureParagraphHeight(text, size, maxWidth) / 2;
  for (const line of wrapText(text, size, maxWidth)) {
    const height = estimateTextHeight(line, size);
    drawValue(canvas, line, [x, top + height / 2], style);
    top += height;
  }
}

/** The content of a cell, a node or a chart's category: an emoji, a text or both. */
export interface Caption {
  emoji: string | undefined;
  text: string;
}

export function parseCaption(source: string): Caption {
  const [emoji] = listEmoji(source);
  return emoji && source.startsWith(emoji)
    ? { emoji, text: source.slice(emoji.length).trim() }
    : { emoji: undefined, text: source };
}

export function describeCaption(canvas: Canvas, { emoji, text }: Caption): string {
  return text || (emoji ? canvas.getEmojiName(emoji) : canvas.selectText('فارغ', 'empty'));
}

const CAPTION_EMOJI_SIZE = 34;

export function measureCaptionHeight({ emoji, text }: Caption, size: number, maxWidth: number): number {
  return (emoji ? CAPTION_EMOJI_SIZE : 0) + measureParagraphHeight(text, size, maxWidth);
}

/** Draws the emoji above the text, centred in `box`. */
export function drawCaption(canvas: Canvas, caption: Caption, box: Box, size: number): void {
  const [x, y] = getCenter(box);
  const emojiSize = caption.emoji ? CAPTION_EMOJI_SIZE : 0;
  const top = y - measureCaptionHeight(caption, size, box.width) / 2;
  if (caption.emoji) canvas.addEmoji(caption.emoji, [x, top + emojiSize / 2], emojiSize - 2);
  drawParagraph(canvas, caption.text, [x, y + emojiSize / 2], box.width, { size });
}

/** Each operator's strokes, as x and y pairs in a box from -5 to 5. */
const OPERATOR_STROKES: Partial<Record<string, string>> = {
  '+': '-4,0 4,0;0,-4 0,4',
  '−': '-4,0 4,0',
  '×': '-3,-3 3,3;3,-3 -3,3',
  '÷': '-4,0 4,0;0,-3.3 0,-3.1;0,3.1 0,3.3',
  '=': '-4,-1.8 4,-1.8;-4,1.8 4,1.8',
  '→': '-4.5,0 4.5,0;1,-3.5 4.5,0 1,3.5',
  '<': '3.5,-4 -3.5,0 3.5,4',
  '>': '-3.5,-4 3.5,0 -3.5,4',
};

/** Converts a list such as `0,0 4,2` to points, scaled about the origin and then moved to `origin`. */
export function createPoints(list: string, origin: Point = [0, 0], scaleX = 1, scaleY = scaleX): Point[] {
  return list.split(' ').map((pair) => {
    const [x = 0, y = 0] = pair.split(',').map(Number);
    return [origin[0] + x * scaleX, origin[1] + y * scaleY];
  });
}

/** Draws an operator or `?`, mirrored in a right-to-left picture. */
export function drawOperator(canvas: Canvas, operator: string, center: Point, size: number): void {
  const strokes = OPERATOR_STROKES[operator];
  if (!strokes) return drawValue(canvas, operator, center, { size: Math.max(size, 18) });
  for (const stroke of strokes.split(';')) {
    const points = createPoints(stroke, center, (canvas.directionSign * size) / 10, size / 10);
    canvas.addPolyline(points, { strokeWidth: 0.15 * size });
  }
}

export function drawCross(canvas: Canvas, center: Point, size: number): void {
  for (const stroke of ['-1,-1 1,1', '1,-1 -1,1'])
    canvas.addPolyline(createPoints(stroke, center, size / 2), {
      stroke: COLORS.accent,
      strokeWidth: 3.5,
      isOverlay: true,
    });
}

/** Draws a thing to count: `emoji`, or a disc without one. */
export function drawCounter(
  canvas: Canvas,
  emoji: string | undefined,
  center: Point,
  size: number,
  tone = BLUE,
) {
  if (emoji) canvas.addEmoji(emoji, center, 0.9 * size);
  else canvas.addCircle(center, 0.36 * size, { ...tone, strokeWidth: 1.5 });
}
