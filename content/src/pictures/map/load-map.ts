import type { Language } from '@sunbula/core';
import { parseChoice, type PictureArguments, type Point } from '@sunbula/core/pictures';
import { CommandError } from '@sunbula/runtime';
import { memoizeByKey, type DiagramSource } from '../image-file';
import { createSpotOutline, findInteriorPoint, toRegionPolygons } from '../polygons';
import { listFeatures, type MapFeature } from './features';
import { layOutLabels, type LabelledRegion } from './map-labels';
import { createAreaLayer, createBaseLayer } from './map-layers';
import { getProjectedMap } from './map-projection';

const REGION_TOLERANCE = 1.5;
const CITY_RADIUS = 8;

function getFeature(id: string): MapFeature {
  return parseChoice(
    id,
    'a feature',
    Object.fromEntries(listFeatures().map((feature) => [feature.id, feature])),
  );
}

function createRegion(mapName: string, feature: MapFeature): Omit<LabelledRegion, 'label'> {
  const map = getProjectedMap(mapName);
  const { id, type } = feature;
  const projectVisible = (points: Point[]) =>
    map.projectPoints(points).filter(([x, y]) => x > 0 && y > 0 && x < map.width && y < map.height);
  const polygons = type === 'city' ? [] : toRegionPolygons(map.getFeatureShape(feature), REGION_TOLERANCE);
  const points = projectVisible(feature.parts.flat());
  const anchor =
    projectVisible(feature.labelPositions)[0] ??
    (type !== 'river' && polygons[0]
      ? findInteriorPoint(polygons[0])
      : points[Math.floor(points.length / 2)]);
  if (!anchor) throw new CommandError(`${id} is not on the map ${mapName}`);
  const [x, y] = [Math.round(anchor[0]), Math.round(anchor[1])];
  if (polygons.length > 0) return { id, type, x, y, polygons };
  return { id, type, x, y, polygons: [createSpotOutline([x, y], CITY_RADIUS)], hasDot: type === 'city' };
}

const getRegionCache = memoizeByKey((mapName) => memoizeByKey((id) => createRegion(mapName, getFeature(id))));

/** Loads `map <name> <features>`. Only the named features are labelled, which keeps the payload small. */
export function loadMap(
  { words: [mapName = '', ...words] }: PictureArguments,
  language: Language,
): DiagramSource {
  const map = getProjectedMap(mapName);
  const groups = new Map(Object.entries(map.groups));
  const features = [...new Set(words.flatMap((word) => groups.get(word)?.split(' ') ?? word))].map(
    getFeature,
  );
  const regions = features.map(({ id, names }) => ({
    ...getRegionCache(mapName)(id),
    label: names[language],
  }));
  const areas = features.filter(({ id, type }) => type === 'area' && !map.areaColors?.[id]);
  const { width, height } = map;
  return {
    title: map.names[language],
    width,
    height,
    layers: [createBaseLayer(map), ...areas.map((area) => createAreaLayer(map, area))].map((file) => ({
      file,
    })),
    labels: layOutLabels(regions, { x: 0, y: 0, width, height }),
    regions: regions.map(({ type, ...region }) => region),
  };
}
