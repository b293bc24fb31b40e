import { queryRows, type Database } from '../database/pool';
import { expireSessions } from './session.model';

export async function deleteExpiredRows(database: Database, now: Date): Promise<void> {
  await queryRows(database, 'DELETE FROM password_resets WHERE expires_at <= $1', [now]);
  await queryRows(database, 'DELETE FROM rate_limits WHERE expire <= $1', [now.getTime()]);
  await expireSessions(database);
}
