import { tz } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { startOfWeek } from 'date-fns/startOfWeek';

export const TIME_ZONE = 'Asia/Hebron';
const SATURDAY = 6;
const DAYS_PER_WEEK = 7;

export interface Week {
  startsAt: Date;
  endsAt: Date;
  /** The local dates, as YYYY-MM-DD. */
  dates: string[];
}

export function getWeek(now: Date): Week {
  const start = startOfWeek(now, { weekStartsOn: SATURDAY, in: tz(TIME_ZONE) });
  return {
    startsAt: new Date(start.getTime()),
    endsAt: new Date(addDays(start, DAYS_PER_WEEK).getTime()),
    dates: Array.from({ length: DAYS_PER_WEEK }, (_, index) => format(addDays(start, index), 'yyyy-MM-dd')),
  };
}

/**
 * Returns a function that shifts a device's timestamp by its clock error, `now - sentAt`, clamps it to
 * [1970, now] and returns it in epoch milliseconds.
 */
export function createTimeCorrector(sentAt: string | undefined, now: Date): (timestamp: string) => number {
  const clockErrorMs = sentAt === undefined ? 0 : now.getTime() - Date.parse(sentAt);
  return (timestamp) => Math.max(0, Math.min(Date.parse(timestamp) + clockErrorMs, now.getTime()));
}

export function correctTimestamp(timestamp: string, sentAt: string | undefined, now: Date): Date {
  return new Date(createTimeCorrector(sentAt, now)(timestamp));
}
