import { computeFloorStates, GAME_IDS } from '@sunbula/core';
import { useTranslation } from 'react-i18next';
import { GameCard } from '@/components/domain/games/GamesCard';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { useActiveChild } from '@/lib/hooks/use-active-child';
import { useGameResults } from '@/lib/sync/hooks';
import type { FamilyScreenProps } from '../navigation/routes';

const GAME_PICTURES = {
  letters: { illustration: 'openBook', sample: 'أ  ب  ت' },
  numbers: { illustration: 'abacus', sample: '١  ٢  ٣' },
} as const;

export function GamesScreen({ navigation }: FamilyScreenProps<'Games'>) {
  const { t } = useTranslation();
  const results = useGameResults(useActiveChild().id).data ?? [];
  return (
    <Screen header={<ScreenHeader title={t('games.title')} onBack={navigation.goBack} />}>
      {GAME_IDS.map((gameId) => {
        const floors = computeFloorStates(gameId, results);
        const current = floors.filter(({ bestStars }) => bestStars > 0).length;
        return (
          <GameCard
            key={gameId}
            testID={`game-${gameId}`}
            {...GAME_PICTURES[gameId]}
            title={t(`games.${gameId}`)}
            subtitle={t('games.floorCount', { current, total: floors.length })}
            onPress={() => navigation.navigate('Tower', { gameId })}
          />
        );
      })}
    </Screen>
  );
}
