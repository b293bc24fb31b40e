import { Image, type ImageProps } from 'expo-image';
import { useMediaUri } from '@/lib/offline/hooks';
import { View } from './View';

interface MediaImageProps extends Omit<ImageProps, 'source'> {
  url: string;
  /** Without a label the image is decorative. */
  label?: string;
}

/** An image from the server, or from the device when its lesson is cached. */
export function MediaImage({ url, label = '', ...props }: MediaImageProps) {
  const uri = useMediaUri(url);
  return (
    <View aria-hidden={!label} className="pointer-events-none">
      <Image contentFit="contain" accessibilityLabel={label} {...props} source={uri} />
    </View>
  );
}
