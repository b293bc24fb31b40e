import type { Language, SessionEndReason } from '@sunbula/core';
import { queryRow, queryRows, type Database } from '../database/pool';
import { CATALOG_VERSION_COLUMN } from './curriculum.model';
import type { Account } from './family.model';

/** Before this time, an unused token has expired and an ended one is forgotten. */
const CUTOFF_SQL = `now() - interval '1 year'`;

export interface SessionRow {
  familyId: string;
  language: Language;
  catalogVersion: number;
  isExpired: boolean;
  isUsedToday: boolean;
}

export function findSession(database: Database, tokenHash: Buffer) {
  return queryRow<SessionRow>(
    database,
    `SELECT family_id AS "familyId", language, ${CATALOG_VERSION_COLUMN},
       last_used_at < ${CUTOFF_SQL} AS "isExpired", last_used_at > now() - interval '1 day' AS "isUsedToday"
     FROM sessions JOIN families ON families.id = family_id WHERE token_hash = $1`,
    [tokenHash],
  );
}

/** Returns false if the password changed after `account` was read; the session would outlive the reset. */
export async function insertSession(
  database: Database,
  tokenHash: Buffer,
  account: Account,
): Promise<boolean> {
  const rows = await queryRows(
    database,
    `INSERT INTO sessions (token_hash, family_id)
     SELECT $1, $2 FROM parent_users WHERE id = $3 AND password_hash = $4 FOR SHARE RETURNING family_id`,
    [tokenHash, account.family.id, account.family.parentUserId, account.passwordHash],
  );
  return rows.length > 0;
}

export async function touchSession(database: Database, tokenHash: Buffer): Promise<void> {
  await queryRows(database, 'UPDATE sessions SET last_used_at = now() WHERE token_hash = $1', [tokenHash]);
}

/** The parameters of `conditionSql` start at $2. */
async function endSessions(
  database: Database,
  reason: SessionEndReason,
  conditionSql: string,
  ...values: unknown[]
) {
  await queryRows(
    database,
    `WITH ended AS (DELETE FROM sessions WHERE ${conditionSql} RETURNING token_hash, family_id)
     INSERT INTO ended_sessions (token_hash, family_id, reason) SELECT *, $1 FROM ended`,
    [reason, ...values],
  );
}

export function endSession(database: Database, tokenHash: Buffer): Promise<void> {
  return endSessions(database, 'signedOut', 'token_hash = $2', tokenHash);
}

export function endFamilySessions(
  database: Database,
  familyId: string,
  reason: SessionEndReason,
): Promise<void> {
  return endSessions(database, reason, 'family_id = $2', familyId);
}

export async function expireSessions(database: Database): Promise<void> {
  await endSessions(database, 'expired', `last_used_at < ${CUTOFF_SQL}`);
  await queryRows(database, `DELETE FROM ended_sessions WHERE ended_at < ${CUTOFF_SQL}`);
}

export async function findEndReason(database: Database, tokenHash: Buffer) {
  const row = await queryRow<{ reason: SessionEndReason }>(
    database,
    `SELECT CASE WHEN family_id IS NULL THEN 'accountDeleted' ELSE reason END AS reason
     FROM ended_sessions WHERE token_hash = $1`,
    [tokenHash],
  );
  return row?.reason;
}
