import type { TextbookView } from '@sunbula/core';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useStableCallback } from '@/lib/hooks/use-stable-callback';
import { ZOOM_STEP_FACTOR, type PageZoom, type ZoomLevel } from './use-page-zoom';
import { WHOLE_PAGE_TRANSFORM } from './zoom-geometry';

const FIRST_PAINT_TIMEOUT_MS = 400;

/** The displayed page and its zoom level, with the commands that buttons, keys and swipes share. */
export function useViewer({ pages, stepPageIndex, region }: TextbookView) {
  const getInitialLevel = (index: number) => (region && index === stepPageIndex ? 'region' : 'wholePage');
  const [pageIndex, setPageIndex] = useState(stepPageIndex);
  const [zoomLevel, setZoomLevel] = useState<ZoomLevel>(getInitialLevel(stepPageIndex));
  const [hasPageFailed, setHasPageFailed] = useState(false);
  const zoomRef = useRef<PageZoom>(null);

  // The toolbar and the neighbouring pages mount after the first page is painted, so they do not delay it.
  const [isReady, setIsReady] = useState(false);
  const markReady = useCallback(() => setIsReady(true), []);
  useEffect(() => {
    const timer = setTimeout(markReady, FIRST_PAINT_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [markReady]);

  const goToPage = useStableCallback((index: number) => {
    if (!pages[index]) return;
    zoomRef.current?.resetTransform();
    setPageIndex(index);
    setZoomLevel(getInitialLevel(index));
  });

  return {
    pageIndex,
    zoomLevel,
    zoomRef,
    setZoomLevel,
    hasPageFailed,
    setHasPageFailed,
    isReady,
    markReady,
    goToPage,
    goToPreviousPage: useStableCallback(() => goToPage(pageIndex - 1)),
    goToNextPage: useStableCallback(() => goToPage(pageIndex + 1)),
    showStepPage: useStableCallback(() => goToPage(stepPageIndex)),
    showWholePage: useStableCallback(() => zoomRef.current?.moveTo(WHOLE_PAGE_TRANSFORM)),
    zoomIn: useStableCallback(() => zoomRef.current?.zoomBy(ZOOM_STEP_FACTOR)),
    zoomOut: useStableCallback(() => zoomRef.current?.zoomBy(1 / ZOOM_STEP_FACTOR)),
  };
}

export type Viewer = ReturnType<typeof useViewer>;
