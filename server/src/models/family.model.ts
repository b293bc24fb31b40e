import type { Family, Language } from '@sunbula/core';
import { formatIsoSql, queryRow, queryRows, type Database } from '../database/pool';

const FAMILY_COLUMNS = `families.id, parent_user_id AS "parentUserId", email, display_name AS "displayName",
  pin_hash AS "pinHash", language, ${formatIsoSql('created_at')} AS "createdAt"`;

export interface Account {
  family: Family;
  passwordHash: string;
}

async function findAccount(database: Database, column: 'email' | 'families.id', value: string) {
  const row = await queryRow<Family & { passwordHash: string }>(
    database,
    `SELECT ${FAMILY_COLUMNS}, password_hash AS "passwordHash"
     FROM families JOIN parent_users ON parent_users.id = parent_user_id WHERE ${column} = $1`,
    [value],
  );
  if (!row) return undefined;
  const { passwordHash, ...family } = row;
  return { family, passwordHash };
}

export function findAccountByEmail(database: Database, email: string): Promise<Account | undefined> {
  return findAccount(database, 'email', email);
}

export function findAccountByFamilyId(database: Database, familyId: string): Promise<Account | undefined> {
  return findAccount(database, 'families.id', familyId);
}

export function insertAccount(
  database: Database,
  account: { email: string; passwordHash: string; displayName: string; language: Language },
) {
  return queryRow<Family>(
    database,
    `WITH new_family AS (INSERT INTO families (display_name, language) VALUES ($1, $2) RETURNING *),
     new_user AS (
       INSERT INTO parent_users (id, email, password_hash) SELECT parent_user_id, $3, $4 FROM new_family
       RETURNING email
     )
     SELECT ${FAMILY_COLUMNS} FROM new_family AS families, new_user`,
    [account.displayName, account.language, account.email, account.passwordHash],
  );
}

export function updateFamily(
  database: Database,
  familyId: string,
  changes: { language?: Language; pinHash?: string },
) {
  return queryRow<Family>(
    database,
    `UPDATE families SET language = coalesce($2, language), pin_hash = coalesce($3, pin_hash)
     FROM parent_users WHERE families.id = $1 AND parent_users.id = parent_user_id RETURNING ${FAMILY_COLUMNS}`,
    [familyId, changes.language, changes.pinHash],
  );
}

/** Has no effect if the password changed after `account` was read. */
export async function replacePasswordHash(database: Database, account: Account, passwordHash: string) {
  await queryRows(
    database,
    'UPDATE parent_users SET password_hash = $3 WHERE id = $1 AND password_hash = $2',
    [account.family.parentUserId, account.passwordHash, passwordHash],
  );
}

export function lockFamily(transaction: Database, familyId: string) {
  return queryRow(transaction, 'SELECT FROM families WHERE id = $1 FOR NO KEY UPDATE', [familyId]);
}

export async function deleteFamily(database: Database, familyId: string): Promise<void> {
  await queryRows(database, 'DELETE FROM families WHERE id = $1', [familyId]);
}
