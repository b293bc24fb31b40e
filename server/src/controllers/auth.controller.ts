import type { Session, SignInRequest, SignUpRequest } from '@sunbula/core';
import type { FamilyContext, PublicContext } from '../context';
import { ApiError, requireFound } from '../lib/api-error';
import { computeSha256, createSessionToken, hashSecret } from '../lib/credentials';
import { isUniqueViolation, type Database } from '../lib/database';
import { findAccountByEmail, insertAccount, type Account } from '../models/family.model';
import { deleteSession, insertSession } from '../models/session.model';

async function startSession(database: Database, account: Account | undefined): Promise<Session> {
  const token = createSessionToken();
  if (!account || !(await insertSession(database, computeSha256(token), account)))
    throw new ApiError('invalidCredentials', 'Wrong email or password');
  return { token, family: account.family };
}

export async function signUp(
  { pool }: PublicContext,
  { email, password, displayName, language = 'ar' }: SignUpRequest,
): Promise<Session> {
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
  const isCorrect = await dependencies.rateLimits.verifyPassword(email, account?.passwordHash, password);
  return startSession(pool, isCorrect ? account : undefined);
}

export async function signOut({ dependencies, pool, familyId, tokenHash }: FamilyContext) {
  await deleteSession(pool, tokenHash);
  dependencies.disconnectSockets(familyId, tokenHash);
  return null;
}
