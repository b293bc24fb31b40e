import type { FloorState, GameId } from '@sunbula/core';
import IconPlayerPlayFilled from '@tabler/icons-react-native/IconPlayerPlayFilled';
import { DirectionView } from '@/components/layout/DirectionView';
import { Gradient } from '@/components/ui/Gradient';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { View } from '@/components/ui/View';
import { useTranslation } from '@/lib/hooks/use-translation';
import { createGradient } from '@/lib/theme';
import { GAME_STYLES } from './game-styles';

const BLOCK_ROTATIONS = ['7deg', '-4deg', '5deg'];

interface GameTileProps {
  gameId: GameId;
  floors: FloorState[];
  onPress(): void;
}

export function GameTile({ gameId, floors, onPress }: GameTileProps) {
  const { t } = useTranslation();
  const { color, glyphs } = GAME_STYLES[gameId];
  const finishedCount = floors.filter(({ bestStars }) => bestStars > 0).length;
  return (
    <Touchable
      testID={`game-${gameId}`}
      onPress={onPress}
      className="gap-4 overflow-hidden rounded-xl p-4"
      style={{ backgroundColor: color }}
    >
      <Gradient colors={createGradient(color)} />
      <DirectionView aria-hidden direction="rtl" className="flex-row justify-center gap-3 pt-2">
        {glyphs.map((glyph, index) => (
          <View
            key={glyph}
            className="aspect-square max-w-24 flex-1 justify-center rounded-lg border-b-4 border-highlight bg-white"
            style={{ transform: [{ rotate: BLOCK_ROTATIONS[index] ?? '0deg' }] }}
          >
            <Text variant="glyph" color="ink" isCentered>
              {glyph}
            </Text>
          </View>
        ))}
      </DirectionView>
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="title" color="white">
            {t(`games.${gameId}`)}
          </Text>
          <Text color="white">{t('games.floorCount', { current: finishedCount, total: floors.length })}</Text>
        </View>
        <View className="h-touch w-touch items-center justify-center rounded-full bg-highlight">
          <Icon icon={IconPlayerPlayFilled} color="ink" />
        </View>
      </View>
    </Touchable>
  );
}
