import type { PublicContext } from '../context';
import { queryRows } from '../database/pool';

/** Missing media is no failure: a load balancer would then stop the answers too. */
export async function checkHealth({ pool, dependencies }: PublicContext) {
  const [media] = await Promise.all([dependencies.checkMedia(), queryRows(pool, 'SELECT 1')]);
  return { status: media === 'ok' ? 'ok' : 'degraded', media } as const;
}
