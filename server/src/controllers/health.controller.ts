import type { PublicContext } from '../context';
import { queryRows } from '../lib/database';

export async function checkHealth({ pool }: PublicContext) {
  await queryRows(pool, 'SELECT 1');
  return { status: 'ok' };
}
