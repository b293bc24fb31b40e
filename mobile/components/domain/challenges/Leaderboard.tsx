import type { Challenge } from '@sunbula/core';
import IconBook from '@tabler/icons-react-native/IconBook';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { QueryState } from '@/components/ui/QueryState';
import { View } from '@/components/ui/View';
import { useActiveChild } from '@/lib/hooks/use-active-child';
import { useTranslation } from '@/lib/hooks/use-translation';
import { useLiveLeaderboard } from '@/lib/queries/challenges';
import { useWidthClass } from '@/lib/hooks/use-width-class';
import { LeaderboardRow } from './LeaderboardRow';
import { Podium, PODIUM_SIZE } from './Podium';

export function Leaderboard({ challenge, onOpenLessons }: { challenge: Challenge; onOpenLessons(): void }) {
  const { t } = useTranslation();
  const hasPodium = useWidthClass() !== 'narrow';
  const leaderboardQuery = useLiveLeaderboard(challenge.id, useActiveChild());
  const isActive = challenge.status === 'active';
  return (
    <QueryState query={leaderboardQuery}>
      {({ entries, ownEntry }) =>
        entries.length === 0 ? (
          <EmptyState
            testID="leaderboard-empty"
            illustration="star"
            message={t(isActive ? 'challenges.noEntries' : 'challenges.noFinalEntries')}
          >
            <Button icon={IconBook} label={t('challenges.openLessons')} onPress={onOpenLessons} />
          </EmptyState>
        ) : (
          <View testID="leaderboard" className="gap-2">
            {ownEntry && (
              <LeaderboardRow
                testID="leaderboard-own-entry"
                {...ownEntry}
                isOwn
                caption={t('challenges.ownRank')}
              />
            )}
            {!ownEntry && isActive && <Notice tone="gold" message={t('challenges.noOwnEntry')} />}
            {hasPodium && <Podium entries={entries} />}
            {entries.slice(hasPodium ? PODIUM_SIZE : 0).map((entry) => (
              <LeaderboardRow
                key={entry.nickname}
                testID="leaderboard-entry"
                {...entry}
                isOwn={entry.nickname === ownEntry?.nickname}
              />
            ))}
          </View>
        )
      }
    </QueryState>
  );
}
