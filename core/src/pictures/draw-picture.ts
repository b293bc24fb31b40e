import type { Picture } from '../steps/picture';
import { parseChoice } from './arguments';
import { Canvas, WIDE_WIDTH } from './canvas';
import {
  PictureError,
  type Drawing,
  type PictureLayout,
  type Point,
  type Shape,
  type StageRange,
} from './drawing';
import { roundValue, sumValues } from './geometry';
import { COLORS } from './palette';
import { parsePictureSource, type PicturePart } from './source';

const [COMPACT_WIDTH, MIN_PART_WIDTH, OPERATOR_WIDTH] = [132, 80, 40];
const MARGIN = 4;
const [COLUMN_GAP, ROW_GAP] = [12, 10];

function highlightRegion(canvas: Canvas, regionId: string): void {
  const regions = Object.fromEntries(canvas.regions.map((region) => [region.id, region]));
  for (const polygon of parseChoice(regionId.replace(/[,٫]/, '.'), 'the region', regions).polygons)
    canvas.addPolygon(polygon, {
      fill: COLORS.highlight,
      stroke: COLORS.accent,
      strokeWidth: 2.5,
      isOverlay: Boolean(canvas.diagram),
    });
}

function drawPart({ kind, input }: PicturePart, canvas: Canvas) {
  try {
    const description = canvas.formatText(kind.draw(input, canvas));
    for (const regionId of input.getWords('highlight')) highlightRegion(canvas, regionId);
    for (const regionId of input.getWords('focus')) {
      canvas.beginStage();
      canvas.drawTransient(() => highlightRegion(canvas, regionId));
    }
    return { canvas, description, bounds: canvas.getBounds() };
  } catch (error) {
    if (!(error instanceof PictureError)) throw error;
    throw new PictureError(`${error.message} (example: ${kind.examples[0]})`);
  }
}
type DrawnPart = ReturnType<typeof drawPart>;

function measureRow(row: DrawnPart[]) {
  return {
    width: sumValues(row.map(({ bounds }) => bounds.width + COLUMN_GAP)) - COLUMN_GAP,
    height: Math.max(...row.map(({ bounds }) => bounds.height)),
  };
}

function measureFrameHeight(rows: DrawnPart[][]): number {
  return sumValues(rows.map((row) => measureRow(row).height + ROW_GAP)) - ROW_GAP;
}

/** Consecutive shapes of one style become one path, because each path is a native view on a phone. */
function appendShape(shapes: Shape[], shape: Shape): void {
  const previous = shapes.at(-1);
  const keys = [
    'fill',
    'stroke',
    'strokeWidth',
    'isDashed',
    'isOverlay',
    'regionId',
    'stage',
    'lastStage',
  ] as const;
  if (previous && keys.every((key) => previous[key] === shape[key])) previous.path += shape.path;
  else shapes.push(shape);
}

/** Copies a part into `drawing` with its top left corner at `origin`. */
function appendPart(
  drawing: Drawing,
  { canvas, bounds }: DrawnPart,
  origin: Point,
  mapStage: (stage: number) => number,
): void {
  const movePoint = ([x, y]: Point): Point => [
    roundValue(x + origin[0] - bounds.x, 2),
    roundValue(y + origin[1] - bounds.y, 2),
  ];
  function moveElement<Element extends StageRange & { x: number; y: number }>(element: Element): Element {
    const [x, y] = movePoint([element.x, element.y]);
    const lastStage = element.lastStage === undefined ? undefined : mapStage(element.lastStage);
    return { ...element, x, y, stage: mapStage(element.stage), lastStage };
  }
  for (const { x, y, ...shape } of canvas.shapes.map(moveElement))
    appendShape(drawing.shapes, { ...shape, path: `M${x} ${y}${shape.path}` });
  drawing.labels.push(...canvas.labels.map(moveElement));
  drawing.images.push(...canvas.images.map(moveElement));
  for (const region of canvas.regions) {
    const [x, y] = movePoint([region.x, region.y]);
    drawing.regions.push({
      ...region,
      x,
      y,
      polygons: region.polygons.map((points) => points.map(movePoint)),
    });
  }
}

/** Each row starts a stage. Its parts appear together, then run through their own stages in turn. */
function appendFrame(drawing: Drawing, rows: DrawnPart[][]): void {
  for (const element of [...drawing.shapes, ...drawing.labels, ...drawing.images])
    element.lastStage ??= drawing.stageCount - 1;
  drawing.regions = [];
  const parts = rows.flat();
  if (parts.length > 1) {
    for (const [index, { canvas, description, bounds }] of parts.entries()) {
      canvas.regions.length = 0;
      canvas.addRegion(index + 1, description, bounds);
    }
  }

  let top = (drawing.height - measureFrameHeight(rows)) / 2;
  for (const row of rows) {
    const { width, height } = measureRow(row);
    const rowStage = drawing.stageCount++;
    let offset = (drawing.width - width) / 2;
    for (const part of row) {
      const { canvas, bounds } = part;
      const left = canvas.directionSign === 1 ? offset : drawing.width - offset - bounds.width;
      const mapStage = (stage: number) => (stage === 0 ? rowStage : drawing.stageCount - 1 + stage);
      appendPart(drawing, part, [left, top + (height - bounds.height) / 2], mapStage);
      drawing.stageCount += canvas.stage;
      offset += bounds.width + COLUMN_GAP;
    }
    top += height + ROW_GAP;
  }
}

/** Parts side by side share the width. A `text` between them, such as an operator, takes little of it. */
function getPartWidth(layout: PictureLayout, row: PicturePart[]): number {
  if (row.length === 1) return layout === 'wide' ? WIDE_WIDTH : COMPACT_WIDTH;
  const textCount = row.filter(({ kindName }) => kindName === 'text').length;
  const sharedWidth = WIDE_WIDTH - (row.length - 1) * COLUMN_GAP - textCount * OPERATOR_WIDTH;
  return Math.min(Math.max(sharedWidth / (row.length - textCount), MIN_PART_WIDTH), COMPACT_WIDTH);
}

/** Lays `picture` out for the app, sample pages and videos. Throws `PictureError` for an invalid source. */
export function drawPicture(picture: Picture, layout: PictureLayout = 'wide'): Drawing {
  const diagrams = [...(picture.diagrams ?? [])];
  const frames = parsePictureSource(picture.source).map((rows) =>
    rows.map((row) =>
      row.map((part) => {
        const width = getPartWidth(layout, row);
        const diagram = part.kind.needsDiagram ? diagrams.shift() : undefined;
        return drawPart(part, new Canvas(picture, width, diagram));
      }),
    ),
  );
  const descriptions = frames.flat(2).map(({ description }) => description);
  const drawing: Drawing = {
    width: Math.ceil(Math.max(...frames.flat().map((row) => measureRow(row).width))) + 2 * MARGIN,
    height: Math.ceil(Math.max(...frames.map(measureFrameHeight))) + 2 * MARGIN,
    description: descriptions.join(picture.language === 'en' ? '; ' : '؛ '),
    stageCount: 0,
    shapes: [],
    labels: [],
    images: [],
    regions: [],
  };
  for (const rows of frames) appendFrame(drawing, rows);
  return drawing;
}
