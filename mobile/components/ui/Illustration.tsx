import { Image } from 'expo-image';
import { illustrations } from '@/assets/images';
import { View } from './View';

export type IllustrationName = keyof typeof illustrations;

interface IllustrationProps {
  name: IllustrationName;
  size: number;
}

/** A decorative bundled image. */
export function Illustration({ name, size }: IllustrationProps) {
  return (
    <View aria-hidden className="pointer-events-none">
      <Image
        source={illustrations[name]}
        accessibilityLabel=""
        contentFit="contain"
        style={{ width: size, height: size }}
      />
    </View>
  );
}

/** An illustration on a white disc. */
export function IllustrationBadge({ name, size }: IllustrationProps) {
  return (
    <View className="items-center justify-center rounded-full bg-white" style={{ width: size, height: size }}>
      <Illustration name={name} size={size * 0.66} />
    </View>
  );
}
