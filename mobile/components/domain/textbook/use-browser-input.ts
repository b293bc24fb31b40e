import type { TextDirection } from '@sunbula/core';
import { useEffect, type RefObject } from 'react';
import { Platform } from 'react-native';
import type { View } from '@/components/ui/View';
import { useStableCallback } from '@/lib/hooks/use-stable-callback';
import type { Viewer } from './use-viewer';

const KEY_PAN_DISTANCE = 96;
/** The wheel distance in pixels that doubles the scale. A trackpad pinch sends small deltas with `ctrlKey`. */
const WHEEL_DOUBLING_DISTANCE = { wheel: 300, pinch: 70 };
const WHEEL_LINE_HEIGHT = 33;

/** Adds the wheel and the keyboard in the browser. */
export function useBrowserInput(
  viewportRef: RefObject<View | null>,
  viewer: Viewer,
  bookDirection: TextDirection,
): void {
  const handleWheel = useStableCallback((event: WheelEvent) => {
    event.preventDefault();
    const zoom = viewer.zoomRef.current;
    const unit = event.deltaMode === WheelEvent.DOM_DELTA_PIXEL ? 1 : WHEEL_LINE_HEIGHT;
    if (Math.abs(event.deltaX) > Math.abs(event.deltaY))
      return void zoom?.panBy({ x: -event.deltaX * unit, y: 0 });
    const { left, top } = (event.currentTarget as HTMLElement).getBoundingClientRect();
    const exponent = (-event.deltaY * unit) / WHEEL_DOUBLING_DISTANCE[event.ctrlKey ? 'pinch' : 'wheel'];
    zoom?.zoomBy(2 ** exponent, { x: event.clientX - left, y: event.clientY - top });
  });

  const handleKeyDown = useStableCallback((event: KeyboardEvent) => {
    const zoom = viewer.zoomRef.current;
    /** Pans towards the left (-1) or right (1) edge, and from that edge turns the page. */
    function moveHorizontally(side: number): void {
      if (zoom?.panBy({ x: -side * KEY_PAN_DISTANCE, y: 0 }) || event.repeat) return;
      viewer.goToPage(viewer.pageIndex + (bookDirection === 'rtl' ? -side : side));
    }
    const commands: Record<string, () => void> = {
      '+': viewer.zoomIn,
      '=': viewer.zoomIn,
      '-': viewer.zoomOut,
      '0': viewer.showWholePage,
      '٠': viewer.showWholePage,
      Home: viewer.showStepPage,
      PageUp: viewer.goToPreviousPage,
      PageDown: viewer.goToNextPage,
      ArrowLeft: () => moveHorizontally(-1),
      ArrowRight: () => moveHorizontally(1),
      ArrowUp: () => zoom?.panBy({ x: 0, y: KEY_PAN_DISTANCE }),
      ArrowDown: () => zoom?.panBy({ x: 0, y: -KEY_PAN_DISTANCE }),
    };
    const runCommand = commands[event.key];
    if (!runCommand || event.ctrlKey || event.metaKey || event.altKey) return;
    event.preventDefault();
    runCommand();
  });

  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const element = viewportRef.current as unknown as HTMLElement;
    // React's wheel listener is passive, so it could not stop the browser from zooming the whole app.
    element.addEventListener('wheel', handleWheel, { passive: false });
    document.addEventListener('keydown', handleKeyDown);
    return () => {
      element.removeEventListener('wheel', handleWheel);
      document.removeEventListener('keydown', handleKeyDown);
    };
  }, [viewportRef, handleWheel, handleKeyDown]);

  // A focused button that becomes disabled would drop the focus out of the dialog.
  useEffect(() => {
    if (Platform.OS === 'web' && document.activeElement?.matches('body, :disabled'))
      viewportRef.current?.focus();
  }, [viewportRef, viewer.pageIndex, viewer.zoomLevel]);
}
