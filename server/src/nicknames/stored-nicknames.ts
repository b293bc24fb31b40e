import { randomInt } from 'node:crypto';
import { normalizeSpelling, toArabicIndicDigits } from '@sunbula/core';
import type pg from 'pg';
import { findNicknameViolation } from './nickname-rules';

interface NicknameRow {
  id: string;
  firstName: string;
  nickname: string;
  key: string;
  alias: string | null;
}

const createAlias = () => toArabicIndicDigits(`سنبلة ${randomInt(100_000, 1_000_000)}`);

/**
 * Applies today's rules to the stored nicknames without changing any. A rejected one gets an alias for
 * leaderboards. Of two that have become equal, one gets the new uniqueness key and both stay.
 */
export async function recheckStoredNicknames(client: pg.Client): Promise<void> {
  const { rows } = await client.query<NicknameRow>(
    `SELECT id, first_name AS "firstName", nickname, nickname_alias AS alias,
       coalesce(normalized_nickname, lower(nickname)) AS key FROM children`,
  );
  const usedKeys = new Set(rows.map(({ key }) => key));
  const changedRows = rows.flatMap((row) => {
    const currentKey = normalizeSpelling(row.nickname);
    const key = usedKeys.has(currentKey) ? row.key : currentKey;
    usedKeys.add(key);
    const alias = findNicknameViolation(row) ? (row.alias ?? createAlias()) : null;
    return key === row.key && alias === row.alias ? [] : { ...row, key, alias };
  });
  await client.query(
    `UPDATE children SET normalized_nickname = key, nickname_alias = alias
     FROM json_to_recordset($1) AS change (id uuid, nickname text, key text, alias text)
     WHERE (children.id, children.nickname) = (change.id, change.nickname)`,
    [JSON.stringify(changedRows)],
  );
}
