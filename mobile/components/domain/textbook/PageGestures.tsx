import { memo, useMemo } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { View } from '@/components/ui/View';
import { TIMING_CONFIG, type PageZoom } from './use-page-zoom';
import {
  clampTransform,
  WHOLE_PAGE_TRANSFORM,
  zoomTransform,
  type Geometry,
  type Point,
} from './zoom-geometry';

const DOUBLE_TAP_SCALE = 2.5;
/** From this scale on, a double tap zooms out. */
const DOUBLE_TAP_THRESHOLD_SCALE = 1.75;
/** A young child's two taps are slower and further apart than the defaults allow. */
const DOUBLE_TAP_MAX_DELAY_MS = 400;
const DOUBLE_TAP_MAX_DISTANCE = 40;
/** A page wider than this multiple of the viewport only pans, so reading never turns it by accident. */
const SWIPE_MAX_WIDTH_RATIO = 1.3;
const SWIPE_DISTANCE_RATIO = 0.25;
const SWIPE_PROJECTION_SECONDS = 0.15;

export interface Paging {
  /** The displayed page index; fractional during a turn. */
  position: SharedValue<number>;
  /** The horizontal offset of a page's successor: negative in a right-to-left book. */
  stride: number;
  pageCount: number;
  goToPage(pageIndex: number): void;
}

interface PageGesturesProps {
  pageIndex: number;
  paging: Paging;
  geometry: Geometry;
  zoom: PageZoom;
}

/** An untransformed layer over the page, so that gesture coordinates are viewport coordinates. */
export const PageGestures = memo(function PageGestures({
  pageIndex,
  paging,
  geometry,
  zoom,
}: PageGesturesProps) {
  const swipeOffset = useSharedValue(0);
  const hasPinched = useSharedValue(false);
  const focalPoint = useSharedValue<Point | undefined>(undefined);

  const gesture = useMemo(() => {
    const { position, stride, pageCount, goToPage } = paging;
    const { page, viewport } = geometry;

    // In the browser, `focalX` and `focalY` are window coordinates. Touches are view coordinates everywhere.
    const pinch = Gesture.Pinch()
      .onTouchesMove(({ allTouches: [first, second] }) => {
        if (first && second) focalPoint.set({ x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 });
      })
      .onChange((event) => {
        hasPinched.set(true);
        zoom.setTransform(zoomTransform(geometry, zoom.getTransform(), event.scaleChange, focalPoint.get()));
      })
      .onEnd(() => zoom.reportLevel(zoom.getTransform().scale));

    const pan = Gesture.Pan()
      .averageTouches(true)
      .onBegin(() => hasPinched.set(false))
      .onChange((event) => {
        const { scale, x, y } = zoom.getTransform();
        const requestedX = x + swipeOffset.get() + event.changeX;
        const transform = clampTransform(geometry, { scale, x: requestedX, y: y + event.changeY });
        zoom.setTransform(transform);

        const overshoot = requestedX - transform.x;
        const targetIndex = pageIndex - Math.sign(overshoot / stride);
        const canSwipe =
          !hasPinched.get() &&
          page.width * scale <= viewport.width * SWIPE_MAX_WIDTH_RATIO &&
          targetIndex >= 0 &&
          targetIndex < pageCount;
        swipeOffset.set(canSwipe ? overshoot : 0);
        position.set(pageIndex - swipeOffset.get() / stride);
      })
      .onEnd((event, isSuccessful) => {
        const offset = swipeOffset.get();
        swipeOffset.set(0);
        const projectedDistance = (offset + event.velocityX * SWIPE_PROJECTION_SECONDS) * Math.sign(offset);
        const isHorizontal = Math.abs(event.translationX) > Math.abs(event.translationY);
        if (isSuccessful && isHorizontal && projectedDistance > viewport.width * SWIPE_DISTANCE_RATIO) {
          return scheduleOnRN(goToPage, pageIndex - Math.sign(offset / stride));
        }
        position.set(withTiming(pageIndex, TIMING_CONFIG));
        if (!hasPinched.get()) zoom.startDecay({ x: event.velocityX, y: event.velocityY });
        zoom.reportLevel(zoom.getTransform().scale);
      });

    const doubleTap = Gesture.Tap()
      .numberOfTaps(2)
      .maxDelay(DOUBLE_TAP_MAX_DELAY_MS)
      .maxDistance(DOUBLE_TAP_MAX_DISTANCE)
      .onEnd((event, isSuccessful) => {
        if (!isSuccessful) return;
        const { scale } = zoom.getTransform();
        if (scale >= DOUBLE_TAP_THRESHOLD_SCALE) return zoom.moveTo(WHOLE_PAGE_TRANSFORM);
        const targetScale = Math.max(DOUBLE_TAP_SCALE, viewport.width / page.width);
        zoom.zoomBy(targetScale / scale, { x: event.x, y: event.y });
      });

    return Gesture.Race(Gesture.Simultaneous(pinch, pan), doubleTap);
  }, [pageIndex, paging, geometry, zoom, swipeOffset, hasPinched, focalPoint]);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} className="absolute inset-0 web:cursor-grab" />
    </GestureDetector>
  );
});
