import type { TextbookRegion } from '@sunbula/core';
import { useLayoutEffect, useMemo, useRef } from 'react';
import { Easing, useSharedValue, withDecay, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  clampTransform,
  getPanLimits,
  getRegionTransform,
  WHOLE_PAGE_TRANSFORM,
  zoomTransform,
  type Geometry,
  type Point,
  type Transform,
} from './zoom-geometry';

export type ZoomLevel = 'wholePage' | 'region' | 'custom' | 'maximum';

export const ZOOM_STEP_FACTOR = 1.5;
export const TIMING_CONFIG = { duration: 240, easing: Easing.out(Easing.cubic) };

const SCALE_TOLERANCE = 0.01;

/** The transform of one page. Its functions are worklets, so gestures call them on the UI thread. */
export function usePageZoom(
  geometry: Geometry,
  region: TextbookRegion | undefined,
  onLevelChange: (level: ZoomLevel) => void,
) {
  const initialTransform = useMemo(
    () => (region ? getRegionTransform(geometry, region) : WHOLE_PAGE_TRANSFORM),
    [geometry, region],
  );
  const scale = useSharedValue(initialTransform.scale);
  const x = useSharedValue(initialTransform.x);
  const y = useSharedValue(initialTransform.y);
  /** The end of the running animation, from which a repeated command continues. */
  const animationTarget = useSharedValue<Transform | null>(null);
  const isModified = useSharedValue(false);

  const zoom = useMemo(() => {
    function getTransform(): Transform {
      'worklet';
      return { scale: scale.get(), x: x.get(), y: y.get() };
    }

    function setTransform(transform: Transform): void {
      'worklet';
      animationTarget.set(null);
      scale.set(transform.scale);
      x.set(transform.x);
      y.set(transform.y);
    }

    function animateTransform(transform: Transform): void {
      'worklet';
      animationTarget.set(transform);
      scale.set(withTiming(transform.scale, TIMING_CONFIG));
      x.set(withTiming(transform.x, TIMING_CONFIG));
      y.set(withTiming(transform.y, TIMING_CONFIG));
    }

    function getTargetTransform(): Transform {
      'worklet';
      return animationTarget.get() ?? getTransform();
    }

    /** Reports the level after the pupil has changed the transform. */
    function reportLevel(targetScale: number): void {
      'worklet';
      isModified.set(true);
      const zoomedLevel = targetScale > geometry.maxScale - SCALE_TOLERANCE ? 'maximum' : 'custom';
      scheduleOnRN(onLevelChange, targetScale < 1 + SCALE_TOLERANCE ? 'wholePage' : zoomedLevel);
    }

    function moveTo(transform: Transform): void {
      'worklet';
      animateTransform(transform);
      reportLevel(transform.scale);
    }

    function zoomBy(factor: number, focalPoint?: Point): void {
      'worklet';
      moveTo(zoomTransform(geometry, getTargetTransform(), factor, focalPoint));
    }

    /** Returns false if the page is already at its limit in that direction. */
    function panBy(offset: Point): boolean {
      'worklet';
      const start = getTargetTransform();
      const end = clampTransform(geometry, { ...start, x: start.x + offset.x, y: start.y + offset.y });
      const hasMoved = Math.hypot(end.x - start.x, end.y - start.y) >= 1;
      if (hasMoved) moveTo(end);
      return hasMoved;
    }

    function startDecay(velocity: Point): void {
      'worklet';
      const limits = getPanLimits(geometry, scale.get());
      if (limits.x > 0) x.set(withDecay({ velocity: velocity.x, clamp: [-limits.x, limits.x] }));
      if (limits.y > 0) y.set(withDecay({ velocity: velocity.y, clamp: [-limits.y, limits.y] }));
    }

    /** Returns to the region, or to the whole page if there is none. */
    function resetTransform(): void {
      'worklet';
      if (isModified.get()) animateTransform(initialTransform);
      isModified.set(false);
    }

    return { getTransform, setTransform, reportLevel, moveTo, zoomBy, panBy, startDecay, resetTransform };
  }, [geometry, initialTransform, onLevelChange, scale, x, y, animationTarget, isModified]);

  // After a rotation, or once the image's size is known, the same part of the page stays in view.
  const previousGeometryRef = useRef(geometry);
  useLayoutEffect(() => {
    const previousGeometry = previousGeometryRef.current;
    if (previousGeometry === geometry) return;
    previousGeometryRef.current = geometry;
    if (!isModified.get()) return zoom.setTransform(initialTransform);
    const current = animationTarget.get() ?? zoom.getTransform();
    const ratio = geometry.page.width / previousGeometry.page.width;
    const transform = clampTransform(geometry, { ...current, x: current.x * ratio, y: current.y * ratio });
    zoom.setTransform(transform);
    zoom.reportLevel(transform.scale);
  }, [geometry, initialTransform, zoom, animationTarget, isModified]);

  return { zoom, scale, x, y, initialScale: initialTransform.scale };
}

export type PageZoom = ReturnType<typeof usePageZoom>['zoom'];
