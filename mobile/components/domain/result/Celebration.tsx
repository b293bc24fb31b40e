import Svg, { Rect } from 'react-native-svg';
import { Avatar } from '@/components/ui/Avatar';
import { View } from '@/components/ui/View';
import { getSeriesColor } from '@/lib/theme';

const CONFETTI_COUNT = 24;
const AVATAR_SIZE_RATIO = 0.54;

/** The pupil's avatar in a ring of confetti. */
export function Celebration({ avatarId, size }: { avatarId: string; size: number }) {
  return (
    <View
      testID="celebration"
      aria-hidden
      className="items-center justify-center self-center web:motion-safe:animate-pop"
      style={{ width: size, height: size }}
    >
      <View className="absolute inset-0">
        <Svg width={size} height={size} viewBox="-100 -100 200 200">
          {Array.from({ length: CONFETTI_COUNT }, (_, index) => (
            <Rect
              key={index}
              width={6}
              height={index % 3 === 0 ? 6 : 13}
              rx={3}
              fill={getSeriesColor(index)}
              transform={`rotate(${(360 * index) / CONFETTI_COUNT}) translate(0 ${index % 2 === 0 ? 70 : 85})`}
            />
          ))}
        </Svg>
      </View>
      <View className="rounded-full border-4 border-highlight">
        <Avatar avatarId={avatarId} size={size * AVATAR_SIZE_RATIO} />
      </View>
    </View>
  );
}
