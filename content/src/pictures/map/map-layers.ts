import { interpolatePoints, listAdjacentPairs, toPolygonPath, type Point } from '@sunbula/core/pictures';
import { createSvgFile, createSvgMarkup, type ImageFile } from '../image-file';
import { simplifyPoints } from '../polygons';
import { listFeatures, type MapFeature } from './features';
import type { ProjectedMap } from './map-projection';

/** Increment after a change to this file, so that every layer gets a new URL. */
const MAP_STYLE_VERSION = 1;
const COLORS = { water: '#BFE2F7', shore: '#5B9BC9', land: '#F6F1E3' };
const AREA_COLORS = ['#E8A317', '#4CAF50', '#E5675C', '#9B6FDB', '#F07F2E'];

function createLayer(map: ProjectedMap, features: MapFeature[], drawBody: () => string): ImageFile {
  const key = JSON.stringify([
    MAP_STYLE_VERSION,
    map.bounds,
    map.height,
    map.areaColors,
    features.map(({ parts }) => parts),
  ]);
  return createSvgFile(key, () => createSvgMarkup(map.width, map.height, drawBody()));
}

function drawFeature(map: ProjectedMap, feature: MapFeature, attributes: string): string {
  return `<path d="${toPolygonPath(map.getFeatureShape(feature).flat())}" ${attributes}/>`;
}

function cutCorners(points: Point[]): Point[] {
  const innerPoints = listAdjacentPairs(points).flatMap(([from, to]) =>
    [0.25, 0.75].map((ratio) => interpolatePoints(from, to, ratio)),
  );
  return [...points.slice(0, 1), ...innerPoints, ...points.slice(-1)];
}

/** Coasts, terrain, rivers and lakes. It has no political borders. */
export function createBaseLayer(map: ProjectedMap): ImageFile {
  const areas = listFeatures().filter(({ id }) => map.areaColors?.[id]);
  const selectWaters = (type: MapFeature['type']) =>
    listFeatures().filter((feature) => feature.type === type && map.resolution !== '110m');
  const [rivers, lakes] = [selectWaters('river'), selectWaters('lake')];
  return createLayer(map, [...areas, ...rivers, ...lakes], () => {
    const landPath = toPolygonPath(map.getLand().flat());
    const riverPaths = rivers.map(
      ({ parts }) =>
        `M${simplifyPoints(cutCorners(cutCorners(map.projectPoints(parts.flat()))), 0.1, 1).join(' ')}`,
    );
    return [
      `<rect width="${map.width}" height="${map.height}" fill="${COLORS.water}"/>`,
      `<path d="${landPath}" fill="${COLORS.land}" fill-rule="evenodd" stroke="${COLORS.shore}" stroke-width="0.9" stroke-linejoin="round"/>`,
      ...areas.map((area) => drawFeature(map, area, `fill="${map.areaColors?.[area.id]}"`)),
      `<path d="${riverPaths.join('')}" fill="none" stroke="${COLORS.shore}" stroke-width="1.5" stroke-linejoin="round"/>`,
      ...lakes.map((lake) => drawFeature(map, lake, `fill="${COLORS.water}" stroke="${COLORS.shore}"`)),
    ].join('');
  });
}

export function createAreaLayer(map: ProjectedMap, area: MapFeature): ImageFile {
  const index = listFeatures()
    .filter(({ type }) => type === 'area')
    .indexOf(area);
  return createLayer(map, [area], () =>
    drawFeature(map, area, `fill="${AREA_COLORS[index % AREA_COLORS.length]}" fill-opacity="0.38"`),
  );
}
