import { useWindowDimensions } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useDrawingScale } from '@/lib/hooks/use-drawing-scale';
import { useTranslation } from '@/lib/hooks/use-translation';
import { useWidthClass } from '@/lib/hooks/use-width-class';
import { Celebration } from '../result/Celebration';
import { StarRating } from './StarRating';
import { TowerTrophy } from './TowerTrophy';

/** The header, stars, heading and three buttons. */
const RESERVED_HEIGHT = 456;
const MIN_CELEBRATION_SIZE = 112;
const MAX_CELEBRATION_SIZE = 240;

interface FloorResultProps {
  starCount: number;
  avatarId: string;
  isTopFloor: boolean;
}

export function FloorResult({ starCount, avatarId, isTopFloor }: FloorResultProps) {
  const { t } = useTranslation();
  const isNarrow = useWidthClass() === 'narrow';
  const scale = useDrawingScale();
  const freeHeight = Math.max(MIN_CELEBRATION_SIZE, useWindowDimensions().height - RESERVED_HEIGHT);
  const Portrait = isTopFloor ? TowerTrophy : Celebration;
  return (
    <View className="grow justify-center">
      <Card testID="stars-summary" className="items-center gap-2">
        {!isNarrow && (
          <Portrait avatarId={avatarId} size={Math.min(MAX_CELEBRATION_SIZE * scale, freeHeight)} />
        )}
        <StarRating starCount={starCount} size={64 * scale} />
        <Text role="heading" variant="title" isCentered>
          {t(isTopFloor ? 'games.towerComplete' : 'games.floorComplete')}
        </Text>
      </Card>
    </View>
  );
}
