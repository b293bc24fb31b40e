import type { Family, Language } from '@sunbula/core';
import type { FamilyContext } from '../context';
import { ApiError, requireFound } from '../lib/api-error';
import { listEnteredChallengeIds } from '../models/challenge.model';
import { deleteFamily, findAccountByFamilyId, updateFamily } from '../models/family.model';

async function confirmPassword(
  { dependencies, pool, familyId }: FamilyContext,
  password: string,
): Promise<Family> {
  const { family, passwordHash } = requireFound(await findAccountByFamilyId(pool, familyId), 'Family');
  if (!(await dependencies.rateLimits.verifyPassword(family.email, passwordHash, password)))
    throw new ApiError('incorrectPassword', 'password is incorrect');
  return family;
}

export async function getFamily({ pool, familyId }: FamilyContext): Promise<Family> {
  return requireFound(await findAccountByFamilyId(pool, familyId), 'Family').family;
}

export async function setLanguage({ pool, familyId }: FamilyContext, { language }: { language: Language }) {
  return requireFound(await updateFamily(pool, familyId, { language }), 'Family');
}

export async function setPin(
  context: FamilyContext,
  { pinHash, password }: { pinHash: string; password: string },
) {
  await confirmPassword(context, password);
  return requireFound(await updateFamily(context.pool, context.familyId, { pinHash }), 'Family');
}

export async function removeFamily(context: FamilyContext, { password }: { password: string }) {
  const { dependencies, pool, familyId, now } = context;
  const { email } = await confirmPassword(context, password);
  const challengeIds = await listEnteredChallengeIds(pool, familyId, now);
  await dependencies.rateLimits.clearAccount(email);
  await deleteFamily(pool, familyId);
  dependencies.disconnectSockets(familyId);
  dependencies.notifyLeaderboardChange(challengeIds);
  return null;
}
