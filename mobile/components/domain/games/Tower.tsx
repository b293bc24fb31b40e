import type { FloorState } from '@sunbula/core';
import { useRef } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useDrawingScale } from '@/lib/hooks/use-drawing-scale';
import { useTranslation } from '@/lib/hooks/use-translation';
import { TowerFloor } from './TowerFloor';
import { TowerDoor, TowerRoof } from './TowerParts';
import { TowerTrophy } from './TowerTrophy';

const CURRENT_FLOOR_TOP_MARGIN = 200;

interface TowerProps {
  floors: FloorState[];
  avatarId: string;
  onFloorPress(floor: FloorState): void;
}

/** Floor 1 is at the bottom. The pupil's avatar starts in view, on the highest open floor or above a finished tower. */
export function Tower({ floors, avatarId, onFloorPress }: TowerProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const scale = useDrawingScale();
  const scrollViewRef = useRef<ScrollView>(null);
  const descendingFloors = [...floors].reverse();
  const isComplete = floors.every(({ bestStars }) => bestStars > 0);
  const currentFloor = isComplete ? undefined : descendingFloors.find(({ isLocked }) => !isLocked);

  return (
    <ScrollView ref={scrollViewRef} contentContainerClassName="grow justify-end">
      <View className="w-full self-center px-2 pt-4" style={{ maxWidth: 336 * scale }}>
        {isComplete && (
          <View onLayout={() => scrollViewRef.current?.scrollTo({ y: 0, animated: false })}>
            <Text role="heading" variant="heading" isCentered>
              {t('games.towerComplete')}
            </Text>
            <TowerTrophy avatarId={avatarId} size={160 * scale} />
          </View>
        )}
        <TowerRoof />
        {descendingFloors.map((state) => (
          <TowerFloor
            key={state.floor}
            state={state}
            avatarId={state === currentFloor ? avatarId : undefined}
            onPress={() => onFloorPress(state)}
            onLayout={({ nativeEvent: { layout } }) =>
              state === currentFloor &&
              scrollViewRef.current?.scrollTo({ y: layout.y - CURRENT_FLOOR_TOP_MARGIN, animated: false })
            }
          />
        ))}
        <TowerDoor />
      </View>
      <View className="bg-grass" style={{ height: 28 + insets.bottom }} />
    </ScrollView>
  );
}
