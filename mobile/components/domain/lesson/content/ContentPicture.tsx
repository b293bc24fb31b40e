import { useWindowDimensions } from 'react-native';
import { useDrawingScale } from '@/lib/hooks/use-drawing-scale';
import { PictureView, type PictureViewProps } from './picture/PictureView';

const MIN_HEIGHT = 72;
const MAX_HEIGHT = 280;
/** A drawing is laid out for a 360 pt screen; a wider phone enlarges it by up to this factor. */
const MAX_PHONE_SCALE = 1.25;
const COMPACT_SCALE = 0.8;

interface ContentPictureProps extends Pick<
  PictureViewProps,
  'picture' | 'image' | 'label' | 'stage' | 'targets' | 'fallback'
> {
  maxHeightRatio?: number;
  /** Leaves more height to the answers below the picture. */
  isCompact?: boolean;
}

/** A step's picture on its light panel, at most `maxHeightRatio` of the window high if it stays legible. */
export function ContentPicture({ maxHeightRatio = 0.29, isCompact, ...props }: ContentPictureProps) {
  const { width, height } = useWindowDimensions();
  const drawingScale = useDrawingScale();
  const compactScale = isCompact ? COMPACT_SCALE : 1;
  const preferredHeight = Math.max(width, height) * maxHeightRatio * compactScale;
  if (!props.picture && !props.image) return null;
  return (
    <PictureView
      {...props}
      maxHeight={Math.min(Math.max(preferredHeight, MIN_HEIGHT), MAX_HEIGHT * drawingScale)}
      maxScale={MAX_PHONE_SCALE * compactScale * drawingScale}
      className="rounded-lg bg-panel p-1"
    />
  );
}
