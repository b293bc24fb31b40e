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

/** Shifts a device's timestamp by its clock error, `now - sentAt`, and clamps it to [1970, now]. */
export function correctTimestamp(timestamp: string, sentAt: string | undefined, now: Date): Date {
  const clockErrorMs = sentAt === undefined ? 0 : now.getTime() - Date.parse(sentAt);
  return new Date(Math.max(0, Math.min(Date.parse(timestamp) + clockErrorMs, now.getTime())));
}
