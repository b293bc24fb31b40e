import { useState } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryState } from '@/components/ui/QueryState';
import { View } from '@/components/ui/View';
import { useActiveChild } from '@/lib/hooks/use-active-child';
import { useTranslation } from '@/lib/hooks/use-translation';
import { useChallenges } from '@/lib/queries/challenges';
import { ChallengeCard } from './ChallengeCard';
import { Leaderboard } from './Leaderboard';

/** The challenges of the child's grade, and the leaderboard of the selected one. */
export function ChallengeList({ onOpenLessons }: { onOpenLessons(): void }) {
  const { t } = useTranslation();
  const challengesQuery = useChallenges(useActiveChild());
  const [selectedId, setSelectedId] = useState<string>();
  // A challenge that ends moves down the list, and must stay on screen with its final result.
  if (!selectedId && challengesQuery.data?.[0] && !challengesQuery.isFetching)
    setSelectedId(challengesQuery.data[0].id);
  return (
    <QueryState query={challengesQuery}>
      {(challenges) => {
        const selectedChallenge = challenges.find(({ id }) => id === selectedId) ?? challenges[0];
        if (!selectedChallenge) return <EmptyState illustration="trophy" message={t('challenges.none')} />;
        return (
          <>
            <View role="tablist" className="gap-2">
              {challenges.map((challenge) => (
                <ChallengeCard
                  key={challenge.id}
                  challenge={challenge}
                  isSelected={challenge === selectedChallenge}
                  onPress={() => setSelectedId(challenge.id)}
                />
              ))}
            </View>
            {selectedChallenge.status === 'upcoming' ? (
              <EmptyState illustration="seedling" message={t('challenges.upcoming')} />
            ) : (
              <Leaderboard
                key={selectedChallenge.id}
                challenge={selectedChallenge}
                onOpenLessons={onOpenLessons}
              />
            )}
          </>
        );
      }}
    </QueryState>
  );
}
