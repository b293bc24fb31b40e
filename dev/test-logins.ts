import type { ChildRequest } from '@sunbula/core';
import bcrypt from 'bcryptjs';
import pg from 'pg';
import { hashSecret } from '../server/src/accounts/credentials';
import { runInTransaction } from '../server/src/database/pool';
import { insertChild } from '../server/src/models/child.model';
import { findAccountByEmail, insertAccount, updateFamily } from '../server/src/models/family.model';

export const TEST_LOGIN = { email: 'parent@sunbula.test', password: 'sunbula-dev', pin: '1234' };

const TEST_CHILDREN: ChildRequest[] = [
  { firstName: 'ليان', grade: 1, nickname: 'أرنوب التجربة', avatarId: 'avatar-1' },
  { firstName: 'كرم', grade: 3, nickname: 'نمر التجربة', avatarId: 'avatar-2' },
  { firstName: 'جنى', grade: 5, nickname: 'نجمة التجربة', avatarId: 'avatar-3' },
];

export async function createTestLoginIfMissing(databaseUrl: string): Promise<void> {
  const pool = new pg.Pool({ connectionString: databaseUrl });
  await runInTransaction(pool, async (transaction) => {
    const { email, password, pin } = TEST_LOGIN;
    if (await findAccountByEmail(transaction, email)) return;
    const passwordHash = await hashSecret(password);
    const family = await insertAccount(transaction, {
      email,
      passwordHash,
      displayName: 'أم كرم',
      language: 'ar',
    });
    if (!family) throw new Error(`insertAccount returned no row for ${email}`);
    await updateFamily(transaction, family.id, { pinHash: await bcrypt.hash(pin, 6) });
    for (const child of TEST_CHILDREN) await insertChild(transaction, family.id, child);
  }).finally(() => pool.end());
}
