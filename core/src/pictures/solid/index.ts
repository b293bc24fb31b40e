import { parseChoice, parseInteger, type PictureArguments, type PictureKind } from '../arguments';
import type { Canvas } from '../canvas';
import { DEPTH_OFFSET, drawCuboid } from '../cuboid';
import type { Point } from '../drawing';
import { parseDimensions, parseLabels, parseTone } from '../figure-options';
import { createArc, interpolatePoints } from '../geometry';
import { createPoints, createSegmentOutline, drawValueBeside, joinDescriptions } from '../marks';
import { BLUE, type Tone } from '../palette';

const ARABIC_NAMES = {
  cube: 'مكعب',
  cuboid: 'متوازي مستطيلات',
  sphere: 'كرة',
  cylinder: 'أسطوانة',
  cone: 'مخروط',
  pyramid: 'هرم رباعي',
  prism: 'منشور ثلاثي',
};

const createRim = (y: number, from: number, to: number, radius = 0.7) =>
  createArc([0, y], radius, from, to, 0.3);

/** The faces and edges of each solid with fixed proportions, in a box from -1 to 1. */
const FIXED_SOLIDS: Partial<
  Record<string, { body: Point[]; lightFace?: Point[]; edge?: Point[]; hiddenEdges: Point[][] }>
> = {
  sphere: {
    body: createArc([0, 0], 1),
    edge: createRim(0, 180, 360, 1),
    hiddenEdges: [createRim(0, 0, 180, 1)],
  },
  cylinder: {
    body: [...createRim(0.8, 180, 360), ...createRim(-0.8, 0, 180)],
    lightFace: createRim(-0.8, 0, 360),
    hiddenEdges: [createRim(0.8, 0, 180)],
  },
  cone: { body: [...createRim(0.8, 180, 360), [0, -1]], hiddenEdges: [createRim(0.8, 0, 180)] },
  pyramid: {
    body: createPoints('-1,1 0.5,1 0,-1'),
    lightFace: createPoints('0.5,1 1.1,0.5 0,-1'),
    hiddenEdges: [createPoints('-1,1 -0.4,0.5 1.1,0.5'), createPoints('-0.4,0.5 0,-1')],
  },
  prism: {
    body: createPoints('-1.2,0.9 0.2,0.9 -0.5,-0.4'),
    lightFace: createPoints('0.2,0.9 1.3,0.4 0.6,-0.9 -0.5,-0.4'),
    hiddenEdges: [createPoints('-1.2,0.9 -0.1,0.4 1.3,0.4'), createPoints('-0.1,0.4 0.6,-0.9')],
  },
};

function drawHiddenEdges(canvas: Canvas, edges: Point[][], { stroke }: Tone): void {
  for (const points of edges) canvas.addPolyline(points, { stroke, strokeWidth: 1.2, isDashed: true });
}

function drawMeasuredCuboid(canvas: Canvas, input: PictureArguments, tone: Tone): string[] {
  const [name, ...words] = input.words;
  const [length = 1, depth = length, height = length] = parseDimensions(
    words,
    name === 'cube' ? [1] : [5, 3, 3],
  );
  const hasUnitCubes = input.hasFlag('cubes');
  for (const count of hasUnitCubes ? [length, depth, height] : [])
    parseInteger(count, 'the number of cubes along an edge', 1, 10);
  const [maxWidth, maxHeight] = canvas.isCompact ? [canvas.width - 20, 84] : [200, 140];
  const unitSize = Math.min(
    maxWidth / (length + DEPTH_OFFSET.x * depth),
    maxHeight / (height + DEPTH_OFFSET.y * depth),
  );
  const { front, top, side, hiddenCorner } = drawCuboid(
    canvas,
    [0, 0],
    [length, depth, height],
    unitSize,
    tone,
    hasUnitCubes,
  );
  const [bottomLeft, bottomRight, topRight, topLeft] = front.corners;
  if (!hasUnitCubes)
    drawHiddenEdges(
      canvas,
      [bottomLeft, side.corners[1], top.corners[3]].map((corner) => [hiddenCorner, corner]),
      tone,
    );

  const labels = parseLabels(input, 'sides', 3);
  drawValueBeside(canvas, labels[0] ?? '', interpolatePoints(bottomLeft, bottomRight), -90);
  drawValueBeside(canvas, labels[1] ?? '', interpolatePoints(bottomRight, side.corners[1]), -40);
  drawValueBeside(canvas, labels[2] ?? '', interpolatePoints(bottomLeft, topLeft), 180);
  canvas.addRegion('face', canvas.selectText('وجه', 'face'), front.corners, front.center);
  canvas.addRegion(
    'edge',
    canvas.selectText('حرف', 'edge'),
    createSegmentOutline(bottomRight, topRight),
    interpolatePoints(bottomRight, topRight),
  );
  canvas.addRegion('vertex', canvas.selectText('رأس', 'vertex'), createArc(topLeft, 9), topLeft);
  return hasUnitCubes ? [`${length} × ${depth} × ${height}`] : labels;
}

export const solid: PictureKind = {
  examples: [
    'solid cuboid 5 3 4 sides 5 3 4 unit سم',
    'solid cuboid 4 2 3 cubes color orange',
    'solid cube & solid sphere color red & solid cylinder color green',
    'solid cone & solid pyramid color yellow & solid prism color purple',
  ],
  options: ['sides', 'unit', 'cubes', 'color'],
  draw(input, canvas) {
    const [name = ''] = input.words;
    const title = canvas.selectText(parseChoice(name, 'the solid', ARABIC_NAMES), name);
    const tone = parseTone(input, BLUE);
    const fixedSolid = FIXED_SOLIDS[name];
    if (!fixedSolid) return joinDescriptions(canvas, [title, ...drawMeasuredCuboid(canvas, input, tone)]);

    input.requireWords(1);
    const scale = Math.min(canvas.isCompact ? 42 : 66, canvas.width / 2.5);
    const scalePoints = (points: Point[]) => points.map(([x, y]): Point => [x * scale, y * scale]);
    const { body, lightFace, edge, hiddenEdges } = fixedSolid;
    canvas.addPolygon(scalePoints(body), tone);
    if (lightFace) canvas.addPolygon(scalePoints(lightFace), { ...tone, fill: tone.tint });
    if (edge) canvas.addPolyline(scalePoints(edge), { stroke: tone.stroke, strokeWidth: 1.2 });
    drawHiddenEdges(canvas, hiddenEdges.map(scalePoints), tone);
    return title;
  },
};
