import { queryRow, queryRows, type Database } from '../database/pool';

const MAX_GUESS_COUNT = 5;

/** Replaces the account's earlier code. */
export async function upsertResetCode(
  database: Database,
  parentUserId: string,
  codeHash: string,
  expiresAt: Date,
) {
  await queryRows(
    database,
    `INSERT INTO password_resets (parent_user_id, code_hash, expires_at) VALUES ($1, $2, $3)
     ON CONFLICT (parent_user_id) DO UPDATE SET code_hash = $2, expires_at = $3, guess_count = 0, is_redeemed = false`,
    [parentUserId, codeHash, expiresAt],
  );
}

/** Counts a guess and returns the code's hash, unless the code is expired or has no guesses left. */
export async function consumeResetGuess(database: Database, parentUserId: string, now: Date) {
  const row = await queryRow<{ codeHash: string }>(
    database,
    `UPDATE password_resets SET guess_count = guess_count + 1
     WHERE parent_user_id = $1 AND expires_at > $2 AND guess_count < $3 RETURNING code_hash AS "codeHash"`,
    [parentUserId, now, MAX_GUESS_COUNT],
  );
  return row?.codeHash;
}

/** Uses up the code and sets the password. Returns false if a concurrent request used the code. */
export async function redeemResetCode(
  database: Database,
  parentUserId: string,
  codeHash: string,
  passwordHash: string,
): Promise<boolean> {
  const rows = await queryRows(
    database,
    `WITH redeemed AS (
       UPDATE password_resets SET is_redeemed = true, guess_count = 0
       WHERE parent_user_id = $1 AND code_hash = $2 AND NOT is_redeemed RETURNING parent_user_id
     )
     UPDATE parent_users SET password_hash = $3 FROM redeemed WHERE id = parent_user_id RETURNING id`,
    [parentUserId, codeHash, passwordHash],
  );
  return rows.length > 0;
}
