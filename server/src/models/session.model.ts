import type { Language } from '@sunbula/core';
import { queryRow, queryRows, type Database } from '../lib/database';
import { CATALOG_VERSION_COLUMN } from './curriculum.model';
import type { Account } from './family.model';

export interface SessionRow {
  familyId: string;
  language: Language;
  catalogVersion: number;
}

export function findSession(database: Database, tokenHash: Buffer) {
  return queryRow<SessionRow>(
    database,
    `SELECT family_id AS "familyId", language, ${CATALOG_VERSION_COLUMN}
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

export async function deleteSession(database: Database, tokenHash: Buffer): Promise<void> {
  await queryRows(database, 'DELETE FROM sessions WHERE token_hash = $1', [tokenHash]);
}

export async function deleteFamilySessions(database: Database, familyId: string): Promise<void> {
  await queryRows(database, 'DELETE FROM sessions WHERE family_id = $1', [familyId]);
}
