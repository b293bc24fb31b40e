import { drawAngleMark } from '../angle-mark';
import { parseChoice, type PictureArguments, type PictureKind } from '../arguments';
import type { Canvas } from '../canvas';
import type { Point } from '../drawing';
import { createRotation, parseLabels, parseTone } from '../figure-options';
import {
  createArc,
  createRange,
  getBearing,
  getBounds,
  getDistance,
  getPolarPoint,
  interpolatePoints,
  listEdges,
  roundValue,
} from '../geometry';
import { createSegmentOutline, drawValueBeside, joinDescriptions } from '../marks';
import { BLUE, COLORS } from '../palette';
import { constructFromAngles } from './construct-from-angles';
import { OUTLINES } from './outlines';

const ANNOTATIONS = ['sides', 'angles', 'names', 'height', 'diagonals', 'marks'];
const GUIDE_STYLE = { stroke: COLORS.accent, isDashed: true };

function drawSides(canvas: Canvas, input: PictureArguments, vertices: Point[]): string[] {
  const labels = parseLabels(input, 'sides', vertices.length);
  const edges = listEdges(vertices);
  const lengths = edges.map((edge) => roundValue(getDistance(...edge), 2));
  const repeatedLengths = [...new Set(lengths.filter((length, index) => lengths.indexOf(length) !== index))];
  for (const [index, [from, to]] of edges.entries()) {
    const [middle, bearing] = [interpolatePoints(from, to), getBearing(from, to)];
    const tickCount = input.hasFlag('marks') ? repeatedLengths.indexOf(lengths[index] ?? 0) + 1 : 0;
    for (const tickIndex of createRange(tickCount)) {
      const center = getPolarPoint(middle, 5 * (tickIndex - (tickCount - 1) / 2), bearing);
      canvas.addLine(getPolarPoint(center, 5, bearing + 90), getPolarPoint(center, 5, bearing - 90));
    }
    drawValueBeside(canvas, labels[index] ?? '', getPolarPoint(middle, 2, bearing - 90), bearing - 90);
    const name = `${canvas.selectText('الضلع', 'side')} ${labels[index] || index + 1}`;
    canvas.addRegion(`side-${index + 1}`, name, createSegmentOutline(from, to), middle);
  }
  return labels;
}

function drawVertices(canvas: Canvas, input: PictureArguments, vertices: Point[]): string[] {
  const names = parseLabels(input, 'names', vertices.length, '');
  const labels = parseLabels(input, 'angles', vertices.length, '°');
  for (const [index, [vertex, next]] of listEdges(vertices).entries()) {
    const start = getBearing(vertex, next);
    const sweep = (getBearing(vertex, vertices.at(index - 1) ?? next) - start + 360) % 360;
    if (labels[index] || (input.hasFlag('marks') && Math.abs(sweep - 90) < 0.01))
      drawAngleMark(canvas, vertex, start, sweep, labels[index]);
    drawValueBeside(canvas, names[index] ?? '', vertex, start + sweep / 2 + 180, { color: BLUE.stroke });
    const name = `${canvas.selectText('الرأس', 'vertex')} ${names[index] || index + 1}`;
    canvas.addRegion(`vertex-${index + 1}`, name, createArc(vertex, 9), vertex);
  }
  return labels;
}

/** Draws the perpendicular from the last vertex to the base, which it extends if necessary. */
function drawHeight(canvas: Canvas, text: string, vertices: Point[]): void {
  const [start, end, apex] = [vertices[0], vertices[1], vertices.at(-1)];
  if (!start || !end || !apex) return;
  const bearing = getBearing(start, end);
  const offset = getDistance(start, apex) * Math.cos(((getBearing(start, apex) - bearing) * Math.PI) / 180);
  const foot = getPolarPoint(start, offset, bearing);
  canvas.beginStage();
  if (offset < 0 || offset > getDistance(start, end))
    canvas.addLine(offset < 0 ? start : end, foot, { ...GUIDE_STYLE, stroke: COLORS.muted });
  drawAngleMark(canvas, foot, bearing, 90);
  canvas.addLine(apex, foot, GUIDE_STYLE);
  const middle = interpolatePoints(apex, foot, 0.6);
  drawValueBeside(canvas, text, middle, offset < 0 ? bearing + 180 : bearing, {
    size: 18,
    color: COLORS.accent,
  });
  canvas.addRegion(
    'height',
    canvas.selectText('الارتفاع', 'height'),
    createSegmentOutline(apex, foot),
    middle,
  );
}

function drawDiagonals(canvas: Canvas, vertices: Point[], count: number): void {
  canvas.beginStage();
  for (const [index, from] of vertices.slice(0, count).entries()) {
    const to = vertices[(index + 2) % vertices.length] ?? from;
    canvas.addLine(from, to, GUIDE_STYLE);
    const name = `${canvas.selectText('القطر', 'diagonal')} ${index + 1}`;
    canvas.addRegion(
      `diagonal-${index + 1}`,
      name,
      createSegmentOutline(from, to),
      interpolatePoints(from, to, 0.7),
    );
  }
}

export const shape: PictureKind = {
  examples: [
    'shape rectangle 6 4 sides 6 4 unit سم marks',
    'shape triangle angles 50 60 ? names أ ب جـ',
    'shape triangle 8 5 5 sides 8 ? 5 marks',
    'shape trapezoid 8 5 4 sides 8 _ 5 height 4 unit م',
    'shape parallelogram angles 110 ? names س ص ع ل',
    'shape rhombus diagonals marks',
    'shape quadrilateral angles 80 70 120 ?',
    'shape polygon 0:0 6:0 6:2 3:2 3:4 0:4 sides 6 2 _ _ 3 4',
    'shape circle color red & shape square rotate 20 & shape hexagon color green',
  ],
  options: [...ANNOTATIONS, 'unit', 'color', 'rotate'],
  draw(input, canvas) {
    const [name = '', ...dimensions] = input.words;
    const outline = parseChoice(name, 'the shape', OUTLINES);
    const constructedPoints =
      dimensions.length === 0 ? constructFromAngles(name, input.getWords('angles')) : undefined;
    const points = (constructedPoints ?? outline.createVertices(dimensions)).map(createRotation(input));
    const isAnnotated = ANNOTATIONS.some((option) => input.hasOption(option));
    const maxWidth = canvas.isCompact ? canvas.width - 20 : input.hasOption('sides') ? 190 : 230;
    const maxHeight = canvas.isCompact ? 84 : input.hasOption('angles') ? 150 : 120;
    const { width, height } = getBounds(points);
    const scale = Math.min(maxWidth / width, maxHeight / height);
    const vertices = points.map(([x, y]): Point => [x * scale, y * scale]);
    const tone = parseTone(input, BLUE);
    const title = canvas.selectText(outline.arabicName, name.replace('-', ' '));
    canvas.addPolygon(vertices, { ...tone, fill: isAnnotated ? tone.tint : tone.fill, strokeWidth: 2.5 });
    canvas.addRegion('inside', title, vertices);
    if (outline.isCurved) return title;

    const labelGroups: [string, string[]][] = [
      [canvas.selectText('الزوايا', 'angles'), drawVertices(canvas, input, vertices)],
      [canvas.selectText('الأضلاع', 'sides'), drawSides(canvas, input, vertices)],
      [canvas.selectText('الارتفاع', 'height'), parseLabels(input, 'height', 1)],
    ];
    if (input.hasOption('height')) drawHeight(canvas, parseLabels(input, 'height', 1).join(''), vertices);
    if (input.hasOption('diagonals'))
      drawDiagonals(canvas, vertices, input.getText('diagonals') === '1' ? 1 : 2);
    return joinDescriptions(canvas, [
      [title, ...input.getWords('names')].join(' '),
      ...labelGroups.map(
        ([heading, labels]) => labels.length > 0 && `${heading}: ${joinDescriptions(canvas, labels)}`,
      ),
    ]);
  },
};
