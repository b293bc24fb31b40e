import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { gamesClips } from '@/assets/audio/games';
import { Tower } from '@/components/domain/games/Tower';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { QueryState } from '@/components/ui/QueryState';
import { usePlayClips } from '@/lib/audio/hooks';
import { useActiveChild } from '@/lib/hooks/use-active-child';
import { useGameResults } from '@/lib/sync/hooks';
import { computeFloorStates } from '@sunbula/core';
import type { FamilyScreenProps } from '../navigation/routes';

export function TowerScreen({ navigation, route }: FamilyScreenProps<'Tower'>) {
  const { t } = useTranslation();
  const { gameId } = route.params;
  const child = useActiveChild();
  const resultsQuery = useGameResults(child.id);
  const playClips = usePlayClips();
  return (
    <View className="flex-1 bg-background">
      <ScreenHeader title={t(`games.${gameId}`)} onBack={navigation.goBack} />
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
    </View>
  );
}
