import { normalizeSpelling, type Child, type ChildRequest, type NewChildRequest } from '@sunbula/core';
import { formatIsoSql, queryRow, queryRows, type Database } from '../database/pool';

const CHILD_COLUMNS = `id, family_id AS "familyId", first_name AS "firstName", grade, nickname,
  nickname_alias AS "nicknameAlias", avatar_id AS "avatarId", points, ${formatIsoSql('created_at')} AS "createdAt"`;

function listProfileValues({ firstName, grade, nickname, avatarId }: Partial<ChildRequest>) {
  return [firstName, grade, nickname, nickname && normalizeSpelling(nickname), avatarId];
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

/** Returns undefined if `profile.id` exists. */
export function insertChild(database: Database, familyId: string, profile: NewChildRequest) {
  return queryRow<Child>(
    database,
    `INSERT INTO children (family_id, id, first_name, grade, nickname, normalized_nickname, avatar_id)
     VALUES ($1, coalesce($2, gen_random_uuid()), $3, $4, $5, $6, $7)
     ON CONFLICT (id) DO NOTHING RETURNING ${CHILD_COLUMNS}`,
    [familyId, profile.id, ...listProfileValues(profile)],
  );
}

/** The caller has checked the nickname if `changes` has either name, so that its alias ends. */
export function updateChild(database: Database, childId: string, changes: Partial<ChildRequest>) {
  return queryRow<Child>(
    database,
    `UPDATE children SET first_name = coalesce($2, first_name), grade = coalesce($3, grade),
       nickname = coalesce($4, nickname), avatar_id = coalesce($6, avatar_id),
       normalized_nickname = CASE WHEN nickname <> $4 THEN $5 ELSE normalized_nickname END,
       nickname_alias = CASE WHEN coalesce($2, $4) IS NULL THEN nickname_alias END
     WHERE id = $1 RETURNING ${CHILD_COLUMNS}`,
    [childId, ...listProfileValues(changes)],
  );
}

export function deleteChild(database: Database, familyId: string, childId: string) {
  return queryRow(database, 'DELETE FROM children WHERE family_id = $1 AND id = $2 RETURNING id', [
    familyId,
    childId,
  ]);
}
