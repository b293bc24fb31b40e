import type { TextbookRegion } from '@sunbula/core';

export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

/** `scale` 1 shows the whole page; `x` and `y` offset the page's centre from the viewport's. */
export interface Transform extends Point {
  scale: number;
}

export interface Geometry {
  viewport: Size;
  /** The page's size at scale 1. */
  page: Size;
  maxScale: number;
}

export const WHOLE_PAGE_TRANSFORM: Transform = { scale: 1, x: 0, y: 0 };

const MIN_MAX_SCALE = 5;
/** A narrow page can still grow to this multiple of the scale at which it covers the viewport. */
const COVER_SCALE_FACTOR = 2.5;
/** A small region opens below `maxScale`, so that its surroundings show and zooming in still works. */
const REGION_SCALE_RATIO = 0.7;
const REGION_MARGIN = 8;

export function createGeometry(viewport: Size, image: Size): Geometry {
  const fitRatio = Math.min(viewport.width / image.width, viewport.height / image.height);
  const page = { width: image.width * fitRatio, height: image.height * fitRatio };
  const coverScale = Math.max(viewport.width / page.width, viewport.height / page.height);
  return { viewport, page, maxScale: Math.max(MIN_MAX_SCALE, coverScale * COVER_SCALE_FACTOR) };
}

function clampValue(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(max, Math.max(min, value));
}

/** The largest offsets at `scale` that leave no gap between the page and an edge of the viewport. */
export function getPanLimits({ viewport, page }: Geometry, scale: number): Point {
  'worklet';
  return {
    x: Math.max(0, (page.width * scale - viewport.width) / 2),
    y: Math.max(0, (page.height * scale - viewport.height) / 2),
  };
}

export function clampTransform(geometry: Geometry, transform: Transform): Transform {
  'worklet';
  const scale = clampValue(transform.scale, 1, geometry.maxScale);
  const limits = getPanLimits(geometry, scale);
  return {
    scale,
    x: clampValue(transform.x, -limits.x, limits.x),
    y: clampValue(transform.y, -limits.y, limits.y),
  };
}

/** Multiplies the scale by `factor` around `focalPoint`, in viewport coordinates (default: the centre). */
export function zoomTransform(
  geometry: Geometry,
  transform: Transform,
  factor: number,
  focalPoint?: Point,
): Transform {
  'worklet';
  const scale = clampValue(transform.scale * factor, 1, geometry.maxScale);
  const ratio = scale / transform.scale;
  const originX = focalPoint ? focalPoint.x - geometry.viewport.width / 2 : 0;
  const originY = focalPoint ? focalPoint.y - geometry.viewport.height / 2 : 0;
  return clampTransform(geometry, {
    scale,
    x: originX + (transform.x - originX) * ratio,
    y: originY + (transform.y - originY) * ratio,
  });
}

/** The transform that shows all of `region` as large and as central as the limits allow. */
export function getRegionTransform(geometry: Geometry, region: TextbookRegion): Transform {
  const { viewport, page, maxScale } = geometry;
  const fitScale = Math.min(
    (viewport.width - 2 * REGION_MARGIN) / (page.width * region.width),
    (viewport.height - 2 * REGION_MARGIN) / (page.height * region.height),
  );
  const scale = clampValue(fitScale, 1, maxScale * REGION_SCALE_RATIO);
  return clampTransform(geometry, {
    scale,
    x: (0.5 - region.x - region.width / 2) * page.width * scale,
    y: (0.5 - region.y - region.height / 2) * page.height * scale,
  });
}
