import type { Diagram } from '../../steps/picture';
import { parseChoice, type PictureArguments, type PictureKind } from '../arguments';
import type { Canvas } from '../canvas';
import { PictureError, type Point } from '../drawing';
import { getBearing, getPolarPoint, listAdjacentPairs } from '../geometry';
import { drawArrow, joinDescriptions } from '../marks';
import { COLORS } from '../palette';

const MAX_HEIGHT_RATIO = 1.3;

/** Returns the regions that `option` names; `all`, or no name, selects every region. */
function selectRegions(input: PictureArguments, option: string, { regions }: Diagram): Diagram['regions'] {
  if (input.hasOption(option) && ['', 'all'].includes(input.getText(option))) return regions;
  const regionsById = Object.fromEntries(regions.map((region) => [region.id, region]));
  return input.getWords(option).map((id) => parseChoice(id, `a region of "${option}"`, regionsById));
}

/** Maps a region's id to what replaces its name: nothing, a number or `?`. */
function mapReplacements(input: PictureArguments, diagram: Diagram): Map<string | undefined, string> {
  return new Map([
    ...selectRegions(input, 'hide', diagram).map(({ id }) => [id, ''] as const),
    ...selectRegions(input, 'number', diagram).map(({ id }, index) => [id, String(index + 1)] as const),
    ...selectRegions(input, 'ask', diagram).map(({ id }) => [id, '?'] as const),
  ]);
}

function drawDiagram(input: PictureArguments, canvas: Canvas): string {
  const { diagram } = canvas;
  if (!diagram) throw new PictureError(`"diagrams" has no entry for ${input.words[0]}`);
  const scale = canvas.width / Math.max(diagram.width, diagram.height / MAX_HEIGHT_RATIO);
  const scalePoint = ([x, y]: Point): Point => [x * scale, y * scale];
  const box = { x: 0, y: 0, width: diagram.width * scale, height: diagram.height * scale };
  canvas.reserveBox(box);

  for (const { hasDot, ...region } of diagram.regions) {
    const [x, y] = scalePoint([region.x, region.y]);
    canvas.regions.push({
      ...region,
      x,
      y,
      polygons: region.polygons.map((points) => points.map(scalePoint)),
      hasMarker: true,
    });
    if (hasDot)
      canvas.addCircle([x, y], 4, {
        fill: COLORS.accent,
        stroke: COLORS.surface,
        strokeWidth: 1.2,
        isOverlay: true,
      });
  }
  for (const { image, stage = 0 } of diagram.layers) {
    canvas.stage = stage;
    canvas.addImage(image, box);
  }
  const replacements = mapReplacements(input, diagram);
  const replacedIds = new Set<string | undefined>();
  for (const { text, x, y, size, stage = 0, leader, ...style } of diagram.labels) {
    canvas.stage = stage;
    const replacement = replacements.get(style.regionId);
    if (replacement === '' || replacedIds.has(style.regionId)) continue;
    const point = scalePoint([x, y]);
    if (leader)
      canvas.addPolyline(leader.map(scalePoint), {
        strokeWidth: 1,
        isOverlay: true,
        regionId: style.regionId,
      });
    if (replacement === undefined) {
      canvas.addLabel(text, point, { ...style, size: size * scale, isVerbatim: true });
      continue;
    }
    replacedIds.add(style.regionId);
    const center = leader?.[0] ? scalePoint(leader[0]) : point;
    canvas.addCircle(center, 12, { fill: COLORS.surface, stroke: COLORS.accent, isOverlay: true });
    canvas.addLabel(replacement, center, { size: 19, color: COLORS.accent });
  }
  canvas.stage = Math.max(0, ...[...diagram.layers, ...diagram.labels].map(({ stage = 0 }) => stage));

  const stops = selectRegions(input, 'route', diagram).map(({ x, y }) => scalePoint([x, y]));
  for (const [from, to] of listAdjacentPairs(stops)) {
    canvas.beginStage();
    drawArrow(canvas, [from, getPolarPoint(to, -6, getBearing(from, to))], {
      stroke: COLORS.accent,
      strokeWidth: 2.5,
      isOverlay: true,
    });
  }
  const names = [
    ...diagram.labels.filter(({ regionId }) => !regionId).map(({ text }) => text),
    ...diagram.regions.filter(({ id }) => !replacements.has(id)).map(({ label }) => label),
  ];
  return joinDescriptions(canvas, [diagram.title, ...names]);
}

/** The content tools turn an illustration or a map into an entry of the picture's `diagrams`. */
function createDiagramKind(...examples: PictureKind['examples']): PictureKind {
  return { examples, options: ['hide', 'ask', 'number', 'route'], needsDiagram: true, draw: drawDiagram };
}

export const svg = createDiagramKind(
  'svg plant-parts',
  'svg plant-parts ask root highlight root',
  'svg plant-parts number all',
);

export const file = createDiagramKind('file letter-ra.svg حرف الراء');

export const map = createDiagramKind(
  'map palestine jerusalem gaza haifa dead-sea mediterranean',
  'map palestine cities',
  'map palestine terrain',
  'map palestine waters',
  'map levant cities mediterranean euphrates',
  'map arabia mecca medina jerusalem red-sea arabian-gulf najd route mecca medina',
  'map iraq cities waters',
  'map arab-world lands nile',
  'map world continents highlight africa',
  'map world oceans',
);
