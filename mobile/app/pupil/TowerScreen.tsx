import { gamesClips } from '@/assets/audio/games';
import { GAME_STYLES } from '@/components/domain/games/game-styles';
import { GameBackground } from '@/components/domain/games/GameBackground';
import { Tower } from '@/components/domain/games/Tower';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { AccentScope } from '@/components/layout/ThemeScope';
import { QueryState } from '@/components/ui/QueryState';
import { usePlayClips } from '@/lib/audio/hooks';
import { useActiveChild } from '@/lib/hooks/use-active-child';
import { useTranslation } from '@/lib/hooks/use-translation';
import { useGameResults } from '@/lib/sync/hooks';
import { computeFloorStates } from '@sunbula/core';
import type { FamilyScreenProps } from '../../lib/navigation/routes';

export function TowerScreen({ navigation, route }: FamilyScreenProps<'Tower'>) {
  const { t } = useTranslation();
  const { gameId } = route.params;
  const { color } = GAME_STYLES[gameId];
  const child = useActiveChild();
  const resultsQuery = useGameResults(child.id);
  const playClips = usePlayClips();
  return (
    <AccentScope color={color}>
      <GameBackground />
      <ScreenHeader title={t(`games.${gameId}`)} color={color} onBack={navigation.goBack} />
      <QueryState query={resultsQuery}>
        {(results) => (
          <Tower
            floors={computeFloorStates(gameId, results)}
            avatarId={child.avatarId}
            onFloorPress={({ floor, isLocked }) =>
              isLocked ? playClips(gamesClips.locked) : navigation.navigate('Floor', { gameId, floor })
            }
          />
        )}
      </QueryState>
    </AccentScope>
  );
}
