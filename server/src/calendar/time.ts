import { tz } from '@date-fns/tz';
import { DAYS_PER_WEEK, FIRST_WEEKDAY, listWeekDates, TIME_ZONE, toDateKey } from '@sunbula/core';
import { addDays } from 'date-fns/addDays';
import { startOfWeek } from 'date-fns/startOfWeek';

export interface Week {
  startsAt: Date;
  endsAt: Date;
  /** The local dates, as YYYY-MM-DD. */
  dates: string[];
}

export function getWeek(now: Date): Week {
  const start = startOfWeek(now, { weekStartsOn: FIRST_WEEKDAY, in: tz(TIME_ZONE) });
  return {
    startsAt: new Date(start.getTime()),
    endsAt: new Date(addDays(start, DAYS_PER_WEEK).getTime()),
    dates: listWeekDates(toDateKey(now)),
  };
}
