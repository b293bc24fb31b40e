import { listCorners, parseChoice, type Point } from '@sunbula/core/pictures';
import { geoPath, geoProjection } from 'd3-geo';
import polygonClipping, { type MultiPolygon } from 'polygon-clipping';
import { feature as toGeoJson } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import { loadPackageJson } from '../../package-files';
import { memoizeByKey } from '../image-file';
import { createStrokeOutline, simplifyPoints } from '../polygons';
import type { MapFeature } from './features';
import { MAP_DEFINITIONS } from './map-definitions';

/** One unit of a map is one point on a 360 pt screen. */
const MAP_WIDTH = 292;
const COAST_TOLERANCE = 0.25;
const RIVER_RADIUS = 4;

const toRadians = (degrees: number) => (degrees * Math.PI) / 180;

function createProjectedMap(name: string) {
  const definition = parseChoice(name, 'the map', MAP_DEFINITIONS);
  const [west, south, east, north] = definition.bounds;
  const stretch = definition.latitudeStretch ?? 1 / Math.cos(toRadians((south + north) / 2));
  const [width, height] = [MAP_WIDTH, Math.round((MAP_WIDTH * stretch * (north - south)) / (east - west))];
  const projection = geoProjection((longitude, latitude) => [longitude, stretch * latitude])
    .scale(width / toRadians(east - west))
    .center([(west + east) / 2, (south + north) / 2])
    .translate([width / 2, height / 2])
    .clipExtent([
      [-2, -2],
      [width + 2, height + 2],
    ]);
  const projectPoints = (points: Point[]) => points.map((point) => projection(point) ?? point);

  let land: MultiPolygon | undefined;
  function projectLand(): MultiPolygon {
    const topology = loadPackageJson<Topology<{ land: GeometryCollection }>>(
      `world-atlas/land-${definition.resolution}.json`,
    );
    const rings: Point[][] = [];
    const context = {
      moveTo: (x: number, y: number) => rings.push([[x, y]]),
      lineTo: (x: number, y: number) => rings.at(-1)?.push([x, y]),
      beginPath() {},
      closePath() {},
      arc() {},
    };
    geoPath(projection, context)(toGeoJson(topology, topology.objects.land));
    const simplifiedRings = rings
      .map((ring) => simplifyPoints(ring, COAST_TOLERANCE, 1))
      .filter(({ length }) => length > 4);
    // A ring inside another is an inland sea.
    return polygonClipping.xor([], ...simplifiedRings.map((ring) => [ring]));
  }
  const getLand = () => (land ??= projectLand());

  /** Returns the part of the map that a river, lake, sea or area covers. */
  function getFeatureShape({ type, parts }: MapFeature): MultiPolygon {
    const outlines = parts
      .map(projectPoints)
      .map((points) => [type === 'river' ? createStrokeOutline(points, RIVER_RADIUS) : points]);
    const shape = polygonClipping.intersection(outlines, [listCorners({ x: 0, y: 0, width, height })]);
    if (type === 'area') return polygonClipping.intersection(shape, getLand());
    return type === 'sea' ? polygonClipping.difference(shape, getLand()) : shape;
  }
  return { ...definition, width, height, projectPoints, getLand, getFeatureShape };
}
export type ProjectedMap = ReturnType<typeof createProjectedMap>;

export const getProjectedMap = memoizeByKey(createProjectedMap);
