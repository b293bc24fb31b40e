import type { Challenge, LeaderboardEntry } from '@sunbula/core';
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
import { ChallengeRules } from './ChallengeRules';
import { LeaderboardRow } from './LeaderboardRow';
import { Podium, PODIUM_SIZE, useDoNicknamesFit } from './Podium';

export function Leaderboard({ challenge, onOpenLessons }: { challenge: Challenge; onOpenLessons(): void }) {
  const { t } = useTranslation();
  const hasPodium = useWidthClass() !== 'narrow';
  const leaderboardQuery = useLiveLeaderboard(challenge, useActiveChild());
  const isActive = challenge.status === 'active';
  const rules = isActive && <ChallengeRules challenge={challenge} />;
  const doNicknamesFit = useDoNicknamesFit(leaderboardQuery.data?.entries);
  const renderRow = (entry: LeaderboardEntry) => (
    <LeaderboardRow
      key={entry.nickname}
      testID="leaderboard-entry"
      {...entry}
      isOwn={entry.nickname === leaderboardQuery.data?.ownEntry?.nickname}
    />
  );
  return (
    <QueryState query={leaderboardQuery}>
      {({ entries, ownEntry }) =>
        entries.length === 0 ? (
          <>
            <EmptyState
              testID="leaderboard-empty"
              illustration="star"
              message={t(isActive ? 'challenges.noEntries' : 'challenges.noFinalEntries')}
            >
              <Button icon={IconBook} label={t('challenges.openLessons')} onPress={onOpenLessons} />
            </EmptyState>
            {rules}
          </>
        ) : (
          <View testID="leaderboard" className="gap-2">
            {!isActive && (
              <Notice testID="leaderboard-final" tone="success" message={t('challenges.finalResult')} />
            )}
            {ownEntry && (
              <LeaderboardRow
                testID="leaderboard-own-entry"
                {...ownEntry}
                isOwn
                caption={t('challenges.ownRank')}
              />
            )}
            {!ownEntry && isActive && <Notice tone="gold" message={t('challenges.noOwnEntry')} />}
            {hasPodium && (
              <View testID="leaderboard-podium" className="gap-2">
                <Podium entries={entries} hasLabels={doNicknamesFit} />
                {!doNicknamesFit && entries.slice(0, PODIUM_SIZE).map(renderRow)}
              </View>
            )}
            {rules}
            {entries.slice(hasPodium ? PODIUM_SIZE : 0).map(renderRow)}
          </View>
        )
      }
    </QueryState>
  );
}
