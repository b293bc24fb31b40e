import { toArabicIndicDigits, type FloorState } from '@sunbula/core';
import IconLock from '@tabler/icons-react-native/IconLock';
import clsx from 'clsx';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from '@/components/layout/Column';
import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { Illustration } from '@/components/ui/Illustration';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { StarRating } from './StarRating';

const CURRENT_FLOOR_TOP_MARGIN = 200;

interface TowerProps {
  floors: FloorState[];
  avatarId: string;
  onFloorPress(floor: FloorState): void;
}

/** Floor 1 is at the bottom. The pupil's avatar marks the highest open floor, which starts in view. */
export function Tower({ floors, avatarId, onFloorPress }: TowerProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef<ScrollView>(null);
  const descendingFloors = [...floors].reverse();
  const currentFloor = descendingFloors.find(({ isLocked }) => !isLocked);

  return (
    <ScrollView ref={scrollViewRef}>
      <Column className="pt-4">
        <View className="-mb-1 items-center">
          <Illustration name="castle" size={140} />
        </View>
        {descendingFloors.map((state) => {
          const { floor, topic, bestStars, isLocked } = state;
          const isCurrent = state === currentFloor;
          return (
            <Touchable
              key={floor}
              testID={`floor-${floor}`}
              aria-label={`${t('games.floor', { floor })}. ${isLocked ? t('games.locked') : t('games.stars', { value: bestStars })}`}
              onPress={() => onFloorPress(state)}
              onLayout={({ nativeEvent: { layout } }) =>
                isCurrent &&
                scrollViewRef.current?.scrollTo({ y: layout.y - CURRENT_FLOOR_TOP_MARGIN, animated: false })
              }
              className={clsx(
                'mx-2 min-h-20 flex-row flex-wrap items-center gap-x-2 border-x-8 border-t-4 px-3 py-2',
                isLocked ? 'border-border bg-inset' : 'border-gold-border',
                !isLocked && (isCurrent ? 'bg-gold-background' : 'bg-card'),
              )}
            >
              <Text variant="title" color={isLocked ? 'muted' : 'gold-text'} isCentered className="min-w-8">
                {t('common.number', { value: floor })}
              </Text>
              <Text
                variant="arabic"
                color={isLocked ? 'muted' : 'foreground'}
                direction="rtl"
                isCentered
                className="grow"
              >
                {toArabicIndicDigits(topic)}
              </Text>
              <View className="w-20 items-center">
                {isLocked ? (
                  <Icon icon={IconLock} color="muted" size={32} />
                ) : bestStars === 0 ? (
                  <Avatar avatarId={avatarId} size={56} />
                ) : (
                  <StarRating starCount={bestStars} size={24} />
                )}
              </View>
            </Touchable>
          );
        })}
      </Column>
      <View className="bg-primary" style={{ height: 28 + insets.bottom }} />
    </ScrollView>
  );
}
