import type pg from 'pg';
import { synchronizeChallenges } from '../models/challenge.model';
import { getWeek, type Week } from '../calendar/time';

export type ChallengeScheduler = ReturnType<typeof createChallengeScheduler>;

export function createChallengeScheduler(pool: pg.Pool) {
  let scheduledWeek: Week | undefined;

  /** Creates the missing weekly challenges and updates the stored statuses. */
  async function synchronize(now: Date): Promise<void> {
    const week = getWeek(now);
    await synchronizeChallenges(pool, week, now);
    scheduledWeek = week;
  }

  return {
    synchronize,
    /** Queries the database only for the first call of a week. */
    async ensureCurrentWeek(now: Date): Promise<void> {
      if (!scheduledWeek || now >= scheduledWeek.endsAt || now < scheduledWeek.startsAt)
        await synchronize(now);
    },
  };
}
