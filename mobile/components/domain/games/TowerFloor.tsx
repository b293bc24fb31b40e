import type { FloorState } from '@sunbula/core';
import IconCheck from '@tabler/icons-react-native/IconCheck';
import IconLock from '@tabler/icons-react-native/IconLock';
import clsx from 'clsx';
import { Icon } from '@/components/ui/Icon';
import { Illustration } from '@/components/ui/Illustration';
import { Text } from '@/components/ui/Text';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { View } from '@/components/ui/View';
import { getAvatarName } from '@/lib/constants/avatars';
import { useDrawingScale } from '@/lib/hooks/use-drawing-scale';
import { useTranslation } from '@/lib/hooks/use-translation';
import { GameGlyph } from './GameGlyph';
import { StarRating } from './StarRating';
import { StoneWall } from './TowerParts';

interface TowerFloorProps extends Pick<TouchableProps, 'onPress' | 'onLayout'> {
  state: FloorState;
  /** Set on the highest open floor, whose window shows the pupil's avatar. */
  avatarId?: string;
}

export function TowerFloor({
  state: { floor, topic, bestStars, isLocked },
  avatarId,
  ...props
}: TowerFloorProps) {
  const { t } = useTranslation();
  const scale = useDrawingScale();
  return (
    <Touchable
      {...props}
      testID={`floor-${floor}`}
      aria-label={`${t('games.floor', { floor })}. ${isLocked ? t('games.locked') : t('games.stars', { value: bestStars })}`}
      className="mx-3 min-h-24 flex-row items-center gap-2 border-x-4 border-b-4 border-stone-border bg-stone p-2"
    >
      <StoneWall />
      <View
        className={clsx(
          'h-10 w-10 justify-center rounded-full',
          isLocked ? 'bg-viewer-control' : 'bg-accent',
        )}
      >
        <Text variant="figure" color="white" isCentered>
          {t('common.number', { value: floor })}
        </Text>
      </View>
      <View
        className={clsx(
          'flex-1 items-center rounded-lg border-2 border-b-4 pb-1',
          isLocked ? 'border-transparent bg-stone' : 'bg-white',
          !isLocked && (avatarId ? 'border-accent' : 'border-stone-border'),
        )}
      >
        <GameGlyph text={topic} size={26} className="self-stretch" />
        {!isLocked && <StarRating starCount={bestStars} size={22 * scale} />}
      </View>
      <View
        className={clsx(
          'items-center justify-center rounded-t-2xl border-b-4 border-stone-border pt-1',
          isLocked ? 'bg-viewer-control' : 'bg-highlight',
        )}
        style={{ width: 56 * scale, height: 68 * scale }}
      >
        {avatarId ? (
          <Illustration name={getAvatarName(avatarId)} size={46 * scale} />
        ) : (
          <Icon icon={isLocked ? IconLock : IconCheck} color={isLocked ? 'white' : 'ink'} size={30 * scale} />
        )}
      </View>
    </Touchable>
  );
}
