import { containsFirstName, type Child, type ChildRequest } from '@sunbula/core';
import type { FamilyContext } from '../context';
import { ApiError, requireFound } from '../lib/api-error';
import { isUniqueViolation, runInTransaction } from '../lib/database';
import { isNicknameBlocked } from '../lib/nickname-blocklist';
import { listEnteredChallengeIds } from '../models/challenge.model';
import {
  deleteChild,
  findChild,
  insertChild,
  listChildren,
  lockChild,
  updateChild,
} from '../models/child.model';

const MAX_CHILD_COUNT = 100;
const NICKNAME_MESSAGE = 'Choose another nickname';

function assertNicknameAllowed({ nickname, firstName }: ChildRequest): void {
  if (isNicknameBlocked(nickname)) throw new ApiError('nicknameBlocked', NICKNAME_MESSAGE);
  if (containsFirstName(nickname, firstName))
    throw new ApiError('nicknameContainsFirstName', NICKNAME_MESSAGE);
}

function rethrowNicknameConflict(error: unknown): never {
  throw isUniqueViolation(error) ? new ApiError('nicknameTaken', NICKNAME_MESSAGE) : error;
}

export async function requireChild(
  { pool, familyId }: Pick<FamilyContext, 'pool' | 'familyId'>,
  childId: string,
): Promise<Child> {
  return requireFound(await findChild(pool, familyId, childId), 'Child');
}

export function getChildren({ pool, familyId }: FamilyContext): Promise<Child[]> {
  return listChildren(pool, familyId);
}

export async function addChild({ pool, familyId }: FamilyContext, profile: ChildRequest): Promise<Child> {
  assertNicknameAllowed(profile);
  const child = await insertChild(pool, familyId, profile, MAX_CHILD_COUNT).catch(rethrowNicknameConflict);
  if (!child) throw new ApiError('childLimitReached', `A family has at most ${MAX_CHILD_COUNT} children`);
  return child;
}

export async function editChild(
  { dependencies, pool, familyId, now }: FamilyContext,
  { id, ...changes }: Partial<ChildRequest> & { id: string },
): Promise<Child> {
  const child = await runInTransaction(pool, async (transaction) => {
    const profile = { ...requireFound(await lockChild(transaction, familyId, id), 'Child'), ...changes };
    if (changes.nickname || changes.firstName) assertNicknameAllowed(profile);
    return updateChild(transaction, id, profile).catch(rethrowNicknameConflict);
  });
  dependencies.notifyLeaderboardChange(await listEnteredChallengeIds(pool, familyId, now));
  return requireFound(child, 'Child');
}

export async function removeChild(
  { dependencies, pool, familyId, now }: FamilyContext,
  { id }: { id: string },
) {
  const challengeIds = await listEnteredChallengeIds(pool, familyId, now);
  requireFound(await deleteChild(pool, familyId, id), 'Child');
  dependencies.notifyLeaderboardChange(challengeIds);
  return null;
}
