import type { FloorState, GameId } from '@sunbula/core';
import IconPlayerPlayFilled from '@tabler/icons-react-native/IconPlayerPlayFilled';
import clsx from 'clsx';
import { DirectionView } from '@/components/layout/DirectionView';
import { Gradient } from '@/components/ui/Gradient';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { View } from '@/components/ui/View';
import { useDrawingScale } from '@/lib/hooks/use-drawing-scale';
import { useTranslation } from '@/lib/hooks/use-translation';
import { useWidthClass } from '@/lib/hooks/use-width-class';
import { createGradient } from '@/lib/theme';
import { GAME_STYLES } from './game-styles';
import { GameGlyph } from './GameGlyph';

const BLOCK_ROTATIONS = ['7deg', '-4deg', '5deg'];

interface GameTileProps {
  gameId: GameId;
  floors: FloorState[];
  onPress(): void;
}

export function GameTile({ gameId, floors, onPress }: GameTileProps) {
  const { t } = useTranslation();
  const isNarrow = useWidthClass() === 'narrow';
  const scale = useDrawingScale();
  const { color, glyphs } = GAME_STYLES[gameId];
  const finishedCount = floors.filter(({ bestStars }) => bestStars > 0).length;
  const floorCountText = (
    <Text color="white">{t('games.floorCount', { current: finishedCount, total: floors.length })}</Text>
  );
  return (
    <Touchable
      testID={`game-${gameId}`}
      onPress={onPress}
      className="gap-3 overflow-hidden rounded-xl"
      style={{ backgroundColor: color, padding: 16 * scale }}
    >
      <Gradient colors={createGradient(color)} />
      <DirectionView aria-hidden direction="rtl" className="flex-row justify-center gap-3 pt-2">
        {glyphs.map((glyph, index) => (
          <View
            key={glyph}
            className="aspect-square flex-1 justify-center rounded-lg border-b-4 border-highlight bg-white"
            style={{ maxWidth: 96 * scale, transform: [{ rotate: BLOCK_ROTATIONS[index] ?? '0deg' }] }}
          >
            <GameGlyph text={glyph} size={44} />
          </View>
        ))}
      </DirectionView>
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant={isNarrow ? 'label' : 'title'} color="white">
            {t(`games.${gameId}`)}
          </Text>
          {!isNarrow && floorCountText}
        </View>
        <View className="h-touch w-touch items-center justify-center rounded-full bg-highlight">
          <Icon icon={IconPlayerPlayFilled} color="ink" />
        </View>
      </View>
      {isNarrow && floorCountText}
      <View aria-hidden className="flex-row gap-1">
        {floors.map(({ floor, bestStars }) => (
          <View
            key={floor}
            className={clsx('h-2 flex-1 rounded-full', bestStars > 0 ? 'bg-highlight' : 'bg-header-control')}
          />
        ))}
      </View>
    </Touchable>
  );
}
