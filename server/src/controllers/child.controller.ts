import {
  getAvatarThreshold,
  isAvatarUnlocked,
  type Child,
  type ChildRequest,
  type NewChildRequest,
} from '@sunbula/core';
import type { FamilyContext } from '../context';
import { ApiError, requireFound } from '../http/api-error';
import { isUniqueViolation, runInTransaction } from '../database/pool';
import { findNicknameViolation } from '../nicknames/nickname-rules';
import { listEnteredChallengeIds, updateWithdrawals } from '../models/challenge.model';
import {
  deleteChild,
  findChild,
  insertChild,
  listChildren,
  lockChild,
  updateChild,
} from '../models/child.model';
import { lockFamily } from '../models/family.model';
import { findProgress } from '../models/progress.model';

export const MAX_CHILD_COUNT = 100;
const NICKNAME_MESSAGE = 'Choose another nickname';

function assertNicknameAllowed(profile: ChildRequest): void {
  const errorCode = findNicknameViolation(profile);
  if (errorCode) throw new ApiError(errorCode, NICKNAME_MESSAGE);
}

function assertAvatarUnlocked(avatarId: string, masteredSkillCount = 0): void {
  if (!isAvatarUnlocked(avatarId, masteredSkillCount))
    throw new ApiError(
      'invalidRequest',
      `avatarId ${avatarId} needs ${getAvatarThreshold(avatarId)} mastered skill(s)`,
    );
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

export function addChild({ pool, familyId }: FamilyContext, profile: NewChildRequest): Promise<Child> {
  return runInTransaction(pool, async (transaction) => {
    requireFound(await lockFamily(transaction, familyId), 'Family');
    const children = await listChildren(transaction, familyId);
    const storedChild = children.find(({ id }) => id === profile.id);
    if (storedChild) return storedChild;
    if (children.length >= MAX_CHILD_COUNT)
      throw new ApiError('childLimitReached', `A family has at most ${MAX_CHILD_COUNT} children`);
    assertNicknameAllowed(profile);
    assertAvatarUnlocked(profile.avatarId);
    return requireFound(
      await insertChild(transaction, familyId, profile).catch(rethrowNicknameConflict),
      'Child',
    );
  });
}

export async function editChild(
  { dependencies, pool, familyId, now }: FamilyContext,
  { id, ...changes }: Partial<ChildRequest> & { id: string },
): Promise<Child> {
  const child = await runInTransaction(pool, async (transaction) => {
    const profile = { ...requireFound(await lockChild(transaction, familyId, id), 'Child'), ...changes };
    if (changes.nickname || changes.firstName) assertNicknameAllowed(profile);
    if (changes.avatarId) {
      const progress = await findProgress(transaction, familyId, id);
      assertAvatarUnlocked(changes.avatarId, progress?.masteredSkillIds.length);
    }
    if (changes.grade) await updateWithdrawals(transaction, id, changes.grade, now);
    return updateChild(transaction, id, changes).catch(rethrowNicknameConflict);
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
