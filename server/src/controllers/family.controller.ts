import type { Family, Language } from '@sunbula/core';
import { clearAccountLimits, verifyPassword } from '../accounts/rate-limits';
import type { FamilyContext } from '../context';
import { runInTransaction } from '../database/pool';
import { ApiError, requireFound } from '../http/api-error';
import { listEnteredChallengeIds } from '../models/challenge.model';
import { deleteFamily, findAccountByFamilyId, updateFamily } from '../models/family.model';
import { endFamilySessions } from '../models/session.model';

async function confirmPassword(
  { dependencies, pool, familyId, tokenHash }: FamilyContext,
  password: string,
): Promise<Family> {
  const { family, passwordHash } = requireFound(await findAccountByFamilyId(pool, familyId), 'Family');
  const { confirmationFailures } = dependencies.rateLimits;
  if (!(await verifyPassword(confirmationFailures, tokenHash.toString('hex'), passwordHash, password)))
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
  await clearAccountLimits(dependencies.rateLimits, email);
  await runInTransaction(pool, async (transaction) => {
    await endFamilySessions(transaction, familyId, 'accountDeleted');
    await deleteFamily(transaction, familyId);
  });
  dependencies.disconnectSockets(familyId);
  dependencies.notifyLeaderboardChange(challengeIds);
  return null;
}
