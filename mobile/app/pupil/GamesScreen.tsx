import { computeFloorStates, GAME_IDS } from '@sunbula/core';
import { GameBackground } from '@/components/domain/games/GameBackground';
import { GameTile } from '@/components/domain/games/GameTile';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { useActiveChild } from '@/lib/hooks/use-active-child';
import { useTranslation } from '@/lib/hooks/use-translation';
import { useGameResults } from '@/lib/sync/hooks';
import type { FamilyScreenProps } from '../../lib/navigation/routes';

export function GamesScreen({ navigation }: FamilyScreenProps<'Games'>) {
  const { t } = useTranslation();
  const results = useGameResults(useActiveChild().id).data ?? [];
  return (
    <Screen
      background={<GameBackground />}
      header={<ScreenHeader title={t('games.title')} onBack={navigation.goBack} />}
    >
      {GAME_IDS.map((gameId) => (
        <GameTile
          key={gameId}
          gameId={gameId}
          floors={computeFloorStates(gameId, results)}
          onPress={() => navigation.navigate('Tower', { gameId })}
        />
      ))}
    </Screen>
  );
}
