import { LEADERBOARD_SIZE, type Challenge, type Child, type Leaderboard } from '@sunbula/core';
import { keepPreviousData, queryOptions, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { ApiClient } from '../api';
import { subscribeToLeaderboard } from '../challenges/leaderboard-socket';
import { computeStatusRefreshDelay, POLL_INTERVAL_MS } from '../challenges/schedule';
import { useServices } from '../services/context';
import { useSession } from '../store/session';

const REFETCH_THROTTLE_MS = 5000;

function getLeaderboardOptions(
  api: ApiClient,
  challengeId: string,
  status: Challenge['status'],
  childId: string,
) {
  return queryOptions({
    // With the status, the final result is fetched when the challenge closes.
    queryKey: ['leaderboard', challengeId, status, childId],
    placeholderData: keepPreviousData,
    queryFn: () => api.get<Leaderboard>(`/challenges/${challengeId}/leaderboard`, { childId }),
    meta: { isPersisted: false },
  });
}

export function useChallenges({ id: childId, grade }: Child) {
  const { api } = useServices();
  return useQuery({
    queryKey: ['challenges', childId, grade],
    queryFn: () => api.get<Challenge[]>('/challenges', { childId }),
    refetchInterval: ({ state }) => computeStatusRefreshDelay(state.data ?? [], Date.now()),
    meta: { isPersisted: false },
  });
}

/** A leaderboard that follows socket events, and is polled while the socket is down. */
export function useLiveLeaderboard({ id: challengeId, status }: Challenge, child: Child) {
  const childId = child.id;
  const nickname = child.nicknameAlias ?? child.nickname;
  const { api, apiUrl, queryClient } = useServices();
  const token = useSession((session) => session.token);
  const [isSubscribed, setIsSubscribed] = useState(false);

  useEffect(() => {
    if (!token || status === 'closed') return;
    const { queryKey } = getLeaderboardOptions(api, challengeId, status, childId);
    let refetchTimer: ReturnType<typeof setTimeout> | undefined;
    function refetchLeaderboard() {
      clearTimeout(refetchTimer);
      refetchTimer = undefined;
      void queryClient.invalidateQueries({ queryKey });
    }
    const closeSocket = subscribeToLeaderboard({
      apiUrl,
      token,
      challengeId,
      childId,
      onSubscriptionChange(isNowSubscribed) {
        setIsSubscribed(isNowSubscribed);
        if (isNowSubscribed) refetchLeaderboard();
      },
      onEntries(entries) {
        const ownEntry = entries.find((entry) => entry.nickname === nickname);
        // An event omits a rank below the top entries, and a response in flight may predate the event.
        if ((!ownEntry && entries.length >= LEADERBOARD_SIZE) || queryClient.isFetching({ queryKey }) > 0) {
          refetchTimer ??= setTimeout(refetchLeaderboard, REFETCH_THROTTLE_MS);
        }
        queryClient.setQueryData(
          queryKey,
          (leaderboard) => leaderboard && { entries, ownEntry: ownEntry ?? leaderboard.ownEntry },
        );
      },
    });
    return () => {
      closeSocket();
      clearTimeout(refetchTimer);
    };
  }, [api, apiUrl, queryClient, token, challengeId, status, childId, nickname]);

  return useQuery({
    ...getLeaderboardOptions(api, challengeId, status, childId),
    refetchInterval: isSubscribed || status === 'closed' ? false : POLL_INTERVAL_MS,
  });
}
