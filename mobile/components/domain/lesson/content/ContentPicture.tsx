import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { MediaImage } from '@/components/ui/MediaImage';
import { View } from '@/components/ui/View';
import { useDrawingScale } from '@/lib/hooks/use-drawing-scale';

/** A row of emoji, the most common picture, so that loading rarely moves the layout. */
const INITIAL_SOURCE_SIZE = { width: 420, height: 176 };
const DIAGRAM_SOURCE_HEIGHT = 400;
const MIN_HEIGHT = 72;
const MAX_HEIGHT = 280;

interface ContentPictureProps {
  url: string;
  maxHeightRatio?: number;
  /** Gives a picture with less detail than a diagram less height, leaving it to the answers below. */
  isCompact?: boolean;
}

/** A lesson picture on its light panel, at most `maxHeightRatio` of the window high. */
export function ContentPicture({ url, maxHeightRatio = 0.29, isCompact }: ContentPictureProps) {
  const [sourceSize, setSourceSize] = useState(INITIAL_SOURCE_SIZE);
  const { width, height } = useWindowDimensions();
  const aspectRatio = sourceSize.width / sourceSize.height;
  // A square picture is a single symbol, which needs less height than a diagram.
  const shapeScale = aspectRatio === 1 ? 0.62 : 1;
  const detailScale = isCompact ? Math.min(sourceSize.height / DIAGRAM_SOURCE_HEIGHT, 1) : 1;
  const scaledHeight = Math.max(width, height) * maxHeightRatio * shapeScale * detailScale;
  const maxHeight = Math.min(Math.max(scaledHeight, MIN_HEIGHT), MAX_HEIGHT * useDrawingScale());
  return (
    <View className="rounded-lg bg-panel p-1">
      <MediaImage
        url={url}
        style={{ width: '100%', aspectRatio, maxHeight, alignSelf: 'center' }}
        onLoad={({ source }) => source.height > 0 && setSourceSize(source)}
      />
    </View>
  );
}
