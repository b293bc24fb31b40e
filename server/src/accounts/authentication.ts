import type { Database } from '../database/pool';
import { ApiError } from '../http/api-error';
import { findEndReason, findSession, touchSession, type SessionRow } from '../models/session.model';

/** Rejects with a 401 that names the reason if the session has ended. */
export async function authenticateToken(database: Database, tokenHash: Buffer): Promise<SessionRow> {
  const session = await findSession(database, tokenHash);
  if (session && !session.isExpired) {
    if (!session.isUsedToday) await touchSession(database, tokenHash);
    return session;
  }
  const reason = session ? 'expired' : await findEndReason(database, tokenHash);
  throw new ApiError('unauthenticated', 'The bearer token is unknown, revoked or expired', { reason });
}
