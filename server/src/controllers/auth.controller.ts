import type { Session, SignInRequest, SignUpRequest } from '@sunbula/core';
import type { FamilyContext, PublicContext } from '../context';
import { ApiError, requireFound } from '../http/api-error';
import { computeSha256, createSessionToken, hashSecret } from '../accounts/credentials';
import { verifyPassword } from '../accounts/rate-limits';
import { isUniqueViolation, type Database } from '../database/pool';
import { findAccountByEmail, insertAccount, replacePasswordHash, type Account } from '../models/family.model';
import { endSession, insertSession } from '../models/session.model';

async function startSession(database: Database, account: Account | undefined): Promise<Session> {
  const token = createSessionToken();
  if (!account || !(await insertSession(database, computeSha256(token), account)))
    throw new ApiError('invalidCredentials', 'Wrong email or password');
  return { token, family: account.family };
}

export async function signUp(
  { dependencies, pool, clientAddress }: PublicContext,
  { email, password, displayName, language = 'ar' }: SignUpRequest,
): Promise<Session> {
  await dependencies.rateLimits.signUps.admitEvent(clientAddress);
  const passwordHash = await hashSecret(password);
  const family = await insertAccount(pool, { email, passwordHash, displayName, language }).catch(
    (error: unknown) => {
      throw isUniqueViolation(error) ? new ApiError('emailTaken', 'email already has an account') : error;
    },
  );
  return startSession(pool, { family: requireFound(family, 'Family'), passwordHash });
}

export async function signIn(
  { dependencies, pool }: PublicContext,
  { email, password }: SignInRequest,
): Promise<Session> {
  const account = await findAccountByEmail(pool, email);
  const { signInFailures } = dependencies.rateLimits;
  const match = await verifyPassword(signInFailures, email, account?.passwordHash, password);
  const session = await startSession(pool, match && account);
  if (account && match === 'outdated') await replacePasswordHash(pool, account, await hashSecret(password));
  return session;
}

export async function signOut({ dependencies, pool, familyId, tokenHash }: FamilyContext) {
  await endSession(pool, tokenHash);
  dependencies.disconnectSockets(familyId, tokenHash);
  return null;
}
