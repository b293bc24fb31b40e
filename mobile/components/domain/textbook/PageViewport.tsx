import type { TextbookView, TextDirection } from '@sunbula/core';
import { useCallback, useDeferredValue, useEffect, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { Platform } from 'react-native';
import { clamp, useSharedValue, withSequence, withTiming } from 'react-native-reanimated';
import { DirectionView } from '@/components/layout/DirectionView';
import { View } from '@/components/ui/View';
import { useBrowserInput } from './use-browser-input';
import { TIMING_CONFIG } from './use-page-zoom';
import type { Viewer } from './use-viewer';
import type { Size } from './zoom-geometry';
import { ZoomablePage } from './ZoomablePage';

const PAGE_GAP = 16;

function useViewportSize() {
  const viewportRef = useRef<View>(null);
  const [viewport, setViewport] = useState<Size>();
  const updateViewport = useCallback(({ width, height }: Size) => {
    if (width < 1 || height < 1) return;
    setViewport((size) =>
      size && Math.abs(size.width - width) < 1 && Math.abs(size.height - height) < 1
        ? size
        : { width, height },
    );
  }, []);
  // The browser calls `onLayout` only after the first paint.
  useLayoutEffect(() => {
    if (Platform.OS === 'web' && viewportRef.current)
      updateViewport(viewportRef.current.getBoundingClientRect());
  }, [updateViewport]);
  return { viewportRef, viewport, updateViewport };
}

interface PageViewportProps {
  view: TextbookView;
  viewer: Viewer;
  bookDirection: TextDirection;
  pageLabel: string;
}

/** Lays out the displayed page and its two neighbours side by side, in the book's direction. */
export function PageViewport({ view, viewer, bookDirection, pageLabel }: PageViewportProps) {
  const { pageIndex, goToPage, zoomRef, setZoomLevel } = viewer;
  const { viewportRef, viewport, updateViewport } = useViewportSize();
  useBrowserInput(viewportRef, viewer, bookDirection);

  const position = useSharedValue(pageIndex);
  useEffect(() => {
    if (position.get() === pageIndex) return;
    // A jump over several pages slides in from the adjacent one, because no other is mounted.
    const startPosition = clamp(position.get(), pageIndex - 1, pageIndex + 1);
    position.set(
      withSequence(withTiming(startPosition, { duration: 0 }), withTiming(pageIndex, TIMING_CONFIG)),
    );
  }, [position, pageIndex]);

  const neighbourCount = useDeferredValue(viewer.isReady) ? 1 : 0;
  const stride = ((viewport?.width ?? 0) + PAGE_GAP) * (bookDirection === 'rtl' ? -1 : 1);
  const pageCount = view.pages.length;
  const paging = useMemo(
    () => ({ position, stride, pageCount, goToPage }),
    [position, stride, pageCount, goToPage],
  );

  return (
    <View
      ref={viewportRef}
      testID="textbook-viewport"
      tabIndex={-1}
      onLayout={({ nativeEvent }) => updateViewport(nativeEvent.layout)}
      className="flex-1 overflow-hidden rounded-sm web:outline-none"
    >
      {/* A region counts from the image's left edge, and a right-to-left layout would mirror `left`. */}
      <DirectionView direction="ltr" className="flex-1">
        {viewport &&
          view.pages.map((page, index) => {
            if (Math.abs(index - pageIndex) > neighbourCount) return null;
            const isActive = index === pageIndex;
            return (
              <ZoomablePage
                key={page.imageUrl}
                page={page}
                pageIndex={index}
                region={index === view.stepPageIndex ? view.region : undefined}
                isActive={isActive}
                label={isActive ? pageLabel : ''}
                viewport={viewport}
                paging={paging}
                zoomRef={isActive ? zoomRef : undefined}
                onLevelChange={setZoomLevel}
                onFailureChange={viewer.setHasPageFailed}
                onDisplay={viewer.markReady}
              />
            );
          })}
      </DirectionView>
    </View>
  );
}
