import type { TextbookRegion, ViewerPage } from '@sunbula/core';
import { Image, type ImageProps } from 'expo-image';
import { memo, useEffect, useImperativeHandle, useMemo, type Ref } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useThemeColors } from '@/lib/hooks/use-theme-colors';
import { useMediaUri } from '@/lib/offline/hooks';
import { PageGestures, type Paging } from './PageGestures';
import { PageError, PageSpinner } from './PageStatus';
import { RegionHighlight } from './RegionHighlight';
import { usePageImage } from './use-page-image';
import { usePageZoom, type PageZoom, type ZoomLevel } from './use-page-zoom';
import { createGeometry, type Size } from './zoom-geometry';

/** The shape of the blank sheet that stands for an image of unknown size. */
const A4_SIZE = { width: 210, height: 297 };
/** The highlight's border is drawn for at most this scale, so it stays visible on the whole page. */
const MAX_BORDER_SCALE = 2;

/** With `fill`, expo-image keeps the full resolution up to the largest bitmap that Android can draw. */
const PageImage = memo(function PageImage({ url, ...props }: ImageProps & { url: string }) {
  const uri = useMediaUri(url);
  if (!uri) return null;
  return (
    <Image
      {...props}
      source={uri}
      contentFit="fill"
      cachePolicy="memory"
      loading="eager"
      draggable={false}
      style={StyleSheet.absoluteFill}
    />
  );
});

interface ZoomablePageProps {
  page: ViewerPage;
  pageIndex: number;
  region: TextbookRegion | undefined;
  /** False for a neighbour of the displayed page. */
  isActive: boolean;
  label: string;
  viewport: Size;
  paging: Paging;
  zoomRef: Ref<PageZoom> | undefined;
  onLevelChange(level: ZoomLevel): void;
  onFailureChange(hasFailed: boolean): void;
  onDisplay(): void;
}

export const ZoomablePage = memo(function ZoomablePage({
  page,
  pageIndex,
  region,
  isActive,
  label,
  viewport,
  paging,
  zoomRef,
  onLevelChange,
  onFailureChange,
  onDisplay,
}: ZoomablePageProps) {
  const colors = useThemeColors();
  const { size, status, retryCount, handleLoad, handleError, retryLoad } = usePageImage(page);
  const geometry = useMemo(() => createGeometry(viewport, size ?? A4_SIZE), [viewport, size]);
  const visibleRegion = size && region;
  const { zoom, scale, x, y, initialScale } = usePageZoom(geometry, visibleRegion, onLevelChange);
  useImperativeHandle(zoomRef, () => zoom, [zoom]);
  useEffect(() => {
    if (isActive) onFailureChange(status === 'failed');
  }, [isActive, status, onFailureChange]);

  // Layout rounds to pixels before the transform. Laying the page out enlarged keeps that error, and so
  // the highlight's offset, within a pixel at the largest zoom.
  const layoutScale = geometry.maxScale / 2;
  const width = Math.round(geometry.page.width * layoutScale);
  const height = Math.round(geometry.page.height * layoutScale);
  const { position, stride } = paging;
  const slotStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (pageIndex - position.get()) * stride }],
  }));
  const pageStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() }, { translateY: y.get() }, { scale: scale.get() / layoutScale }],
  }));
  const isDisplayed = isActive && size !== undefined && status !== 'failed';

  return (
    <>
      <Animated.View
        aria-hidden={!isActive}
        style={[StyleSheet.absoluteFill, { overflow: 'hidden' }, slotStyle]}
      >
        <Animated.View
          testID={isDisplayed ? 'textbook-page' : undefined}
          aria-hidden={status === 'failed'}
          style={[
            {
              position: 'absolute',
              left: (viewport.width - width) / 2,
              top: (viewport.height - height) / 2,
              width,
              height,
              backgroundColor: colors.white,
              opacity: status === 'failed' ? 0 : 1,
            },
            pageStyle,
          ]}
        >
          <PageImage
            key={retryCount}
            url={page.imageUrl}
            placeholder={page.placeholder}
            placeholderContentFit="fill"
            accessibilityLabel={label}
            onLoad={handleLoad}
            onDisplay={onDisplay}
            onError={handleError}
          />
          {visibleRegion && (
            <RegionHighlight
              testID={isDisplayed ? 'textbook-region' : undefined}
              region={visibleRegion}
              unitsPerPoint={layoutScale / Math.min(initialScale, MAX_BORDER_SCALE)}
            />
          )}
        </Animated.View>
        {status === 'loading' && <PageSpinner />}
        {status === 'failed' && isActive && <PageError onRetry={retryLoad} />}
      </Animated.View>
      {isDisplayed && <PageGestures pageIndex={pageIndex} paging={paging} geometry={geometry} zoom={zoom} />}
    </>
  );
});
