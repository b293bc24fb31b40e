import type { Diagram } from '@sunbula/core';
import {
  createCenteredBox,
  estimateTextWidth,
  findRegionAt,
  getBounds,
  getCenter,
  getPolarPoint,
  interpolatePoints,
  listEdges,
  sumValues,
  wrapText,
  type Box,
  type Point,
} from '@sunbula/core/pictures';
import { createLeader } from '../label-geometry';
import type { MapFeature } from './features';

const [LABEL_SIZE, LINE_HEIGHT] = [17, 19];
const WATER_COLOR = '#124E86';
const BEARINGS = [0, 180, 90, 270, 30, 150, 210, 330, 60, 120, 240, 300];
/** From a feature's point to its label's edge. Beyond the first, a line joins them. */
const GAPS = [6, 20, 36, 54];

export type LabelledRegion = Diagram['regions'][number] & { type: MapFeature['type'] };

function measureOverlap(first: Box, second: Box): number {
  const width = Math.min(first.x + first.width, second.x + second.width) - Math.max(first.x, second.x);
  const height = Math.min(first.y + first.height, second.y + second.height) - Math.max(first.y, second.y);
  return Math.max(width, 0) * Math.max(height, 0);
}

function listCandidates(point: Point, width: number, height: number): { box: Box; gap: number }[] {
  return GAPS.flatMap((gap) =>
    BEARINGS.map((bearing) => {
      const [x, y] = getPolarPoint([0, 0], 1, bearing);
      const distance = gap + Math.min(width / 2 / Math.abs(x), height / 2 / Math.abs(y));
      return { box: createCenteredBox(getPolarPoint(point, distance, bearing), width, height), gap };
    }),
  );
}

/** The name of a city, or of a band such as a polar ocean, stays on one line. */
function getMaxLineWidth({ type, polygons }: LabelledRegion): number {
  const { width, height } = getBounds(polygons.flat());
  return type === 'city' || width > 5 * height ? Infinity : 60;
}

/** Small boxes along the line from `box` to `point`. */
function sampleLeader(box: Box, point: Point): Box[] {
  const [start = point] = createLeader(box, point);
  return [0.1, 0.3, 0.5, 0.7].map((ratio) => createCenteredBox(interpolatePoints(start, point, ratio), 5));
}

/** Gives each name in turn the nearest position that is on the map and covers no other name or point. */
export function layOutLabels(regions: LabelledRegion[], frame: Box): Diagram['labels'] {
  const occupiedBoxes = regions
    .filter(({ type }) => type === 'river' || type === 'lake')
    .flatMap(({ polygons }) => polygons.flatMap(listEdges))
    .flatMap(([from, to]) => [from, interpolatePoints(from, to)].map((point) => createCenteredBox(point, 4)));
  return regions.flatMap((region) => {
    const { id, label, type, x, y } = region;
    const lines = wrapText(label, LABEL_SIZE, getMaxLineWidth(region));
    const [width, height] = [
      Math.max(...lines.map((line) => estimateTextWidth(line, LABEL_SIZE))) + 2,
      lines.length * LINE_HEIGHT,
    ];
    const obstacles = [
      ...occupiedBoxes,
      ...regions
        .filter((other) => other !== region)
        .map((other) => createCenteredBox([other.x, other.y], 12)),
    ];
    const fitsInside = [-0.3, 0.3].every((ratio) =>
      findRegionAt([{ ...region, hasMarker: false }], [x + ratio * width, y], 3),
    );
    const candidates = [
      ...(fitsInside && (type === 'area' || type === 'sea')
        ? [{ box: createCenteredBox([x, y], width, height), gap: 0 }]
        : []),
      // A name beside an area would seem to name the neighbouring one, unless a line joins them.
      ...listCandidates([x, y], width, height).filter(({ gap }) => type === 'city' || gap !== GAPS[0]),
    ];
    const computeCost = ({ box, gap }: (typeof candidates)[number]) =>
      gap +
      3 * (width * height - measureOverlap(box, frame)) +
      sumValues(
        [box, ...sampleLeader(box, [x, y])].flatMap((part) =>
          obstacles.map((obstacle) => measureOverlap(part, obstacle)),
        ),
      );
    const { box, gap } = candidates.reduce((best, candidate) =>
      computeCost(candidate) < computeCost(best) - 0.01 ? candidate : best,
    );
    occupiedBoxes.push(box, ...sampleLeader(box, [x, y]));
    return lines.map((text, index) => ({
      text,
      x: Math.round(getCenter(box)[0]),
      y: Math.round(box.y + (index + 0.5) * LINE_HEIGHT),
      size: LABEL_SIZE,
      color: type === 'city' || type === 'area' ? undefined : WATER_COLOR,
      regionId: id,
      leader: index === 0 && GAPS.indexOf(gap) > 0 ? createLeader(box, [x, y]) : undefined,
    }));
  });
}
