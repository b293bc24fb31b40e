import Svg, { Rect } from 'react-native-svg';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useTranslation } from '@/lib/hooks/use-translation';
import { getSeriesColor } from '@/lib/theme';
import { StarRating } from './StarRating';

const CONFETTI_COUNT = 24;

function Confetti() {
  return (
    <View aria-hidden className="absolute inset-0">
      <Svg width="100%" height="100%" viewBox="-100 -100 200 200">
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
  );
}

export function FloorResult({ starCount, avatarId }: { starCount: number; avatarId: string }) {
  const { t } = useTranslation();
  return (
    <Card testID="stars-summary" className="grow items-center justify-center gap-2">
      <View className="max-h-56 min-h-36 grow items-center justify-center self-stretch web:motion-safe:animate-pop">
        <Confetti />
        <View className="rounded-full border-4 border-highlight">
          <Avatar avatarId={avatarId} size={88} />
        </View>
      </View>
      <StarRating starCount={starCount} size={64} />
      <Text role="heading" variant="title" isCentered>
        {t('games.floorComplete')}
      </Text>
    </Card>
  );
}
