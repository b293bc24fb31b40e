import type { Challenge, Leaderboard } from '@sunbula/core';
import type { FamilyContext } from '../context';
import { requireFound } from '../http/api-error';
import { findChallenge, listChallenges } from '../models/challenge.model';
import { findOwnEntry, listTopEntries, MAX_COUNTED_ENTRIES } from '../models/leaderboard.model';
import { requireChild } from './child.controller';

export async function getChallenges(
  context: FamilyContext,
  { childId }: { childId: string },
): Promise<Challenge[]> {
  const { grade } = await requireChild(context, childId);
  await context.dependencies.challengeScheduler.synchronize(context.now);
  return listChallenges(context.pool, grade, context.now);
}

export async function getLeaderboard(
  context: FamilyContext,
  { id, childId }: { id: string; childId: string },
): Promise<Leaderboard> {
  const { pool, dependencies } = context;
  const { nickname, nicknameAlias, avatarId } = await requireChild(context, childId);
  requireFound(await findChallenge(pool, id), 'Challenge');
  const [entries, own] = await Promise.all([listTopEntries(pool, id), findOwnEntry(pool, id, childId)]);
  if (!own) return { entries, ownEntry: null };

  const higherEntryCount =
    own.higherEntryCount < MAX_COUNTED_ENTRIES
      ? own.higherEntryCount
      : Math.max(MAX_COUNTED_ENTRIES, await dependencies.rankCache.countHigherEntries(id, own.points));
  return {
    entries,
    ownEntry: {
      rank: higherEntryCount + 1,
      nickname: nicknameAlias ?? nickname,
      avatarId,
      points: own.points,
    },
  };
}
