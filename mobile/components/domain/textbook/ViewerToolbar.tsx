import type { TextbookView, TextDirection } from '@sunbula/core';
import IconChevronLeft from '@tabler/icons-react-native/IconChevronLeft';
import IconChevronRight from '@tabler/icons-react-native/IconChevronRight';
import IconCurrentLocation from '@tabler/icons-react-native/IconCurrentLocation';
import IconFileText from '@tabler/icons-react-native/IconFileText';
import IconZoomIn from '@tabler/icons-react-native/IconZoomIn';
import IconZoomOut from '@tabler/icons-react-native/IconZoomOut';
import clsx from 'clsx';
import { DirectionView } from '@/components/layout/DirectionView';
import { IconButton } from '@/components/ui/IconButton';
import { useTranslation } from '@/lib/hooks/use-translation';
import type { Viewer } from './use-viewer';

interface ViewerToolbarProps {
  view: TextbookView;
  viewer: Viewer;
  bookDirection: TextDirection;
  isVertical: boolean;
}

function ToolbarButtons({ view, viewer }: Pick<ViewerToolbarProps, 'view' | 'viewer'>) {
  const { t } = useTranslation();
  const { pageIndex, zoomLevel, hasPageFailed } = viewer;
  const hasNeighbours = view.pages.length > 1;
  const canReturn = pageIndex !== view.stepPageIndex || (view.region !== undefined && zoomLevel !== 'region');
  const returnLabel = t(view.region ? 'textbook.showRegion' : 'textbook.showStepPage');
  return (
    <>
      {hasNeighbours && (
        <IconButton
          testID="textbook-previous"
          variant="viewer"
          icon={IconChevronLeft}
          isDirectional
          label={t('textbook.previousPage')}
          disabled={pageIndex === 0}
          onPress={viewer.goToPreviousPage}
        />
      )}
      <IconButton
        testID="textbook-zoom-out"
        variant="viewer"
        icon={IconZoomOut}
        label={t('textbook.zoomOut')}
        disabled={hasPageFailed || zoomLevel === 'wholePage'}
        onPress={viewer.zoomOut}
      />
      <IconButton
        testID="textbook-fit"
        variant="viewer"
        icon={canReturn ? IconCurrentLocation : IconFileText}
        label={canReturn ? returnLabel : t('textbook.showWholePage')}
        disabled={!canReturn && zoomLevel === 'wholePage'}
        onPress={canReturn ? viewer.showStepPage : viewer.showWholePage}
      />
      <IconButton
        testID="textbook-zoom-in"
        variant="viewer"
        icon={IconZoomIn}
        label={t('textbook.zoomIn')}
        disabled={hasPageFailed || zoomLevel === 'maximum'}
        onPress={viewer.zoomIn}
      />
      {hasNeighbours && (
        <IconButton
          testID="textbook-next"
          variant="viewer"
          icon={IconChevronRight}
          isDirectional
          label={t('textbook.nextPage')}
          disabled={pageIndex === view.pages.length - 1}
          onPress={viewer.goToNextPage}
        />
      )}
    </>
  );
}

/** Follows the book's direction, whatever the interface language: "next" is on the side of the next page. */
export function ViewerToolbar({ view, viewer, bookDirection, isVertical }: ViewerToolbarProps) {
  return (
    <DirectionView
      direction={bookDirection}
      className={clsx(
        'items-center justify-evenly self-center',
        isVertical ? 'h-full max-h-[360px] w-touch' : 'h-16 w-full max-w-[380px] flex-row',
      )}
    >
      {viewer.isReady && <ToolbarButtons view={view} viewer={viewer} />}
    </DirectionView>
  );
}
