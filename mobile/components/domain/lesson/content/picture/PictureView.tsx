import type { Picture } from '@sunbula/core';
import type { Drawing, PictureLayout } from '@sunbula/core/pictures';
import clsx from 'clsx';
import { useState, type ReactNode } from 'react';
import { MediaImage } from '@/components/ui/MediaImage';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useTranslation } from '@/lib/hooks/use-translation';
import { DrawingView } from './DrawingView';
import type { PictureTargets } from './RegionTargets';
import { useDrawing } from './use-drawing';
import { useImageRetry, useRetrySchedule, type ImageRetry } from './use-image-retry';

/** A drawing exceeds its `maxHeight` before it shrinks below either of these. */
const MIN_LABEL_SIZE = 18;
const MIN_SHAPE_SCALE = 0.75;

/** The two payload keys of a picture. `picture` wins if both are set. */
export interface PictureSource {
  picture?: Picture | null;
  image?: string | null;
}

export interface PictureViewProps extends PictureSource {
  maxHeight: number;
  maxScale?: number;
  layout?: PictureLayout;
  /** The default is the finished picture. */
  stage?: number;
  targets?: PictureTargets;
  /** Describes `image`, or replaces the description of `picture`. */
  label?: string;
  /** Hides the picture from screen readers, where a button or a text beside it names it. */
  isDecorative?: boolean;
  /** Rendered under the picture while it cannot be shown. */
  fallback?: ReactNode;
  className?: string;
}

function getMaxScale(
  { height, labels, shapes }: Drawing,
  { maxHeight, maxScale = 1, targets }: PictureViewProps,
): number {
  const legibleScale = Math.max(
    shapes.length > 0 ? MIN_SHAPE_SCALE : 0,
    ...labels.map(({ size }) => MIN_LABEL_SIZE / size),
  );
  return Math.min(Math.max(maxHeight / height, targets ? 1 : Math.min(legibleScale, 1)), maxScale);
}

function FailureLabel({ label, onRetry }: { label: string; onRetry(): void }) {
  useRetrySchedule(onRetry);
  return (
    <View testID="picture-failed" className="absolute inset-0 justify-center bg-panel px-1">
      <Text color="ink" isCentered>
        {label}
      </Text>
    </View>
  );
}

interface ImageFileProps extends Pick<PictureViewProps, 'label' | 'maxHeight'> {
  url: string;
  retry: ImageRetry;
}

function ImageFile({ url, label, maxHeight, retry }: ImageFileProps) {
  // Android reports the size of a bitmap that is downsampled to the view, and reloads on every resize.
  // Only the first load's proportions are therefore used, and never its size.
  const [aspectRatio, setAspectRatio] = useState<number>();
  const { onError, onLoad } = retry.getHandlers(url);
  return (
    <MediaImage
      key={retry.getKey(url)}
      testID="picture-file"
      url={url}
      label={label}
      style={
        aspectRatio ? { width: '100%', aspectRatio, maxHeight, alignSelf: 'center' } : { height: maxHeight }
      }
      onError={onError}
      onLoad={({ source }) => {
        onLoad();
        if (source.height > 0) setAspectRatio((ratio) => ratio ?? source.width / source.height);
      }}
    />
  );
}

/** A drawn picture or an image file. While one of its files fails to load, its label covers it. */
export function PictureView(props: PictureViewProps) {
  const { picture, image, layout, stage, targets, maxHeight, isDecorative, className } = props;
  const { t } = useTranslation();
  const drawing = useDrawing(picture, layout);
  const retry = useImageRetry();
  const label = props.label ?? drawing?.description;
  if (!picture && !image) return null;
  return (
    <>
      <View aria-hidden={isDecorative} className={clsx('justify-center overflow-hidden', className)}>
        {drawing ? (
          <DrawingView
            {...{ drawing, label, stage, targets, retry }}
            maxScale={getMaxScale(drawing, props)}
          />
        ) : image ? (
          <ImageFile key={image} url={image} {...{ label, maxHeight, retry }} />
        ) : (
          <Text color="ink" isCentered>
            {label ?? t('pictures.unavailable')}
          </Text>
        )}
        {retry.hasFailed && (
          <FailureLabel label={label ?? t('pictures.unavailable')} onRetry={retry.retryFailedImages} />
        )}
      </View>
      {(retry.hasFailed || (!drawing && !image)) && props.fallback}
    </>
  );
}
