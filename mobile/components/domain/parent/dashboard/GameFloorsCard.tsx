import { computeFloorStates, GAME_IDS, type GameResult } from '@sunbula/core';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useTranslation } from '@/lib/hooks/use-translation';

export function GameFloorsCard({ results }: { results: readonly GameResult[] }) {
  const { t } = useTranslation();
  return (
    <Card testID="dashboard-games" className="gap-2">
      <Text role="heading" variant="label">
        {t('dashboard.games')}
      </Text>
      {GAME_IDS.map((gameId) => {
        const floors = computeFloorStates(gameId, results);
        const finishedCount = floors.filter(({ bestStars }) => bestStars > 0).length;
        return (
          <View key={gameId} accessible className="gap-1">
            <View className="flex-row flex-wrap items-center justify-between gap-x-2">
              <Text>{t(`games.${gameId}`)}</Text>
              <Text variant="caption" color="muted">
                {t('games.floorCount', { current: finishedCount, total: floors.length })}
              </Text>
            </View>
            <ProgressBar value={finishedCount / floors.length} />
          </View>
        );
      })}
    </Card>
  );
}
