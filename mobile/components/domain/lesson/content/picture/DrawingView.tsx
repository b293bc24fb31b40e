import { selectVisible, type Drawing } from '@sunbula/core/pictures';
import { useState } from 'react';
import { DirectionView } from '@/components/layout/DirectionView';
import { MediaImage } from '@/components/ui/MediaImage';
import { View } from '@/components/ui/View';
import { PictureLabel } from './PictureLabel';
import { RegionTargets, type PictureTargets } from './RegionTargets';
import { ShapeLayer } from './ShapeLayer';
import type { ImageRetry } from './use-image-retry';

interface DrawingViewProps {
  drawing: Drawing;
  /** The drawing takes its container's width, up to this scale. */
  maxScale: number;
  stage?: number;
  targets?: PictureTargets;
  label: string | undefined;
  retry: ImageRetry;
}

function toPercentage(length: number, total: number) {
  return `${(100 * length) / total}%` as const;
}

export function DrawingView({ drawing, maxScale, stage, targets, label, retry }: DrawingViewProps) {
  const { width, height } = drawing;
  const [measuredWidth, setMeasuredWidth] = useState<number>();
  const scale = measuredWidth ? measuredWidth / width : Math.min(maxScale, 1);
  const isRevealed = ({ regionId = '' }: { regionId?: string }) =>
    !targets?.regionIds.includes(regionId) || targets.statuses[regionId] === 'correct';
  const shapes = selectVisible(drawing.shapes, stage).filter(isRevealed);
  const labels = selectVisible(drawing.labels, stage).filter(isRevealed);
  const needsScale = drawing.labels.length > 0 || targets;
  return (
    <View
      testID="picture"
      className="w-full self-center"
      style={{ maxWidth: width * maxScale, aspectRatio: width / height }}
      onLayout={({ nativeEvent }) => needsScale && setMeasuredWidth(nativeEvent.layout.width)}
    >
      <DirectionView direction="ltr" className="absolute inset-0">
        <View accessible role="img" aria-label={label} className="pointer-events-none absolute inset-0">
          <ShapeLayer drawing={drawing} shapes={shapes.filter(({ isOverlay }) => !isOverlay)} />
          {drawing.images.map((image, index) => (
            // An image of a later stage is mounted transparent, so that it has loaded when it appears.
            <View
              key={index}
              className="absolute"
              style={{
                left: toPercentage(image.x, width),
                top: toPercentage(image.y, height),
                width: toPercentage(image.width, width),
                opacity: selectVisible([image], stage).length,
              }}
            >
              <MediaImage
                key={retry.getKey(image.url)}
                url={image.url}
                style={{ width: '100%', aspectRatio: image.width / image.height }}
                {...retry.getHandlers(image.url)}
              />
            </View>
          ))}
          <ShapeLayer drawing={drawing} shapes={shapes.filter(({ isOverlay }) => isOverlay)} />
          {labels.map((label, index) => (
            <PictureLabel key={index} label={label} scale={scale} />
          ))}
        </View>
        {targets && !retry.hasFailed && <RegionTargets {...targets} drawing={drawing} scale={scale} />}
      </DirectionView>
    </View>
  );
}
