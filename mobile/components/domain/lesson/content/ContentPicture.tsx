import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { MediaImage } from '@/components/ui/MediaImage';

const INITIAL_ASPECT_RATIO = 2.4;

/** A lesson picture on its light panel, at most `maxHeightRatio` of the window high. */
export function ContentPicture({ url, maxHeightRatio = 0.28 }: { url: string; maxHeightRatio?: number }) {
  const [aspectRatio, setAspectRatio] = useState(INITIAL_ASPECT_RATIO);
  const { width, height } = useWindowDimensions();
  // A near-square picture is a single symbol, which needs less height than a diagram.
  const maxHeight = Math.max(width, height) * maxHeightRatio * (aspectRatio < 1.2 ? 0.65 : 1);
  return (
    <View className="rounded-lg bg-panel p-2">
      <MediaImage
        url={url}
        style={{ width: '100%', aspectRatio, maxHeight: Math.min(maxHeight, 280), alignSelf: 'center' }}
        onLoad={({ source }) => source.height > 0 && setAspectRatio(source.width / source.height)}
      />
    </View>
  );
}
