import { normalizeText, type Child, type ChildRequest } from '@sunbula/core';
import { formatIsoSql, queryRow, queryRows, type Database } from '../lib/database';

const CHILD_COLUMNS = `id, family_id AS "familyId", first_name AS "firstName", grade, nickname,
  avatar_id AS "avatarId", points, ${formatIsoSql('created_at')} AS "createdAt"`;

function listProfileValues({ firstName, grade, nickname, avatarId }: ChildRequest) {
  return [firstName, grade, nickname, normalizeText(nickname), avatarId];
}

export function listChildren(database: Database, familyId: string) {
  return queryRows<Child>(
    database,
    `SELECT ${CHILD_COLUMNS} FROM children WHERE family_id = $1 ORDER BY created_at, id`,
    [familyId],
  );
}

export function findChild(database: Database, familyId: string, childId: string) {
  return queryRow<Child>(database, `SELECT ${CHILD_COLUMNS} FROM children WHERE family_id = $1 AND id = $2`, [
    familyId,
    childId,
  ]);
}

/** Locks the child until the transaction ends, and fails the optimistic writes that are under way. */
export function lockChild(transaction: Database, familyId: string, childId: string) {
  return queryRow<Child>(
    transaction,
    `UPDATE children SET progress_version = progress_version + 1 WHERE family_id = $1 AND id = $2
     RETURNING ${CHILD_COLUMNS}`,
    [familyId, childId],
  );
}

/** Returns undefined if the family already has `maxChildCount` children. */
export function insertChild(
  database: Database,
  familyId: string,
  profile: ChildRequest,
  maxChildCount: number,
) {
  return queryRow<Child>(
    database,
    `INSERT INTO children (family_id, first_name, grade, nickname, normalized_nickname, avatar_id)
     SELECT $1, $3, $4, $5, $6, $7 WHERE (SELECT count(*) FROM children WHERE family_id = $1) < $2
     RETURNING ${CHILD_COLUMNS}`,
    [familyId, maxChildCount, ...listProfileValues(profile)],
  );
}

export function updateChild(database: Database, childId: string, profile: ChildRequest) {
  return queryRow<Child>(
    database,
    `UPDATE children SET (first_name, grade, nickname, normalized_nickname, avatar_id) = ($2, $3, $4, $5, $6)
     WHERE id = $1 RETURNING ${CHILD_COLUMNS}`,
    [childId, ...listProfileValues(profile)],
  );
}

export function deleteChild(database: Database, familyId: string, childId: string) {
  return queryRow(database, 'DELETE FROM children WHERE family_id = $1 AND id = $2 RETURNING id', [
    familyId,
    childId,
  ]);
}
