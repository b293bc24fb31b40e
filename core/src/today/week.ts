import type { GameResult } from '../api/activities';
import { addDaysToDateKey, DAYS_PER_WEEK, listWeekDates, toDateKey } from '../calendar/dates';

/** Lists the days of the week of `today`. A day is active if it is in `activeDates` or has a game result. */
export function listWeekDays(
  today: string,
  activeDates: readonly string[],
  gameResults: readonly Pick<GameResult, 'playedAt'>[],
) {
  // Converting to the time zone is slow, and a child can have thousands of older results.
  const earliestDate = addDaysToDateKey(today, -DAYS_PER_WEEK);
  const gameDates = gameResults.flatMap(({ playedAt }) =>
    playedAt >= earliestDate ? toDateKey(playedAt) : [],
  );
  return listWeekDates(today).map((date) => ({
    date,
    isActive: activeDates.includes(date) || gameDates.includes(date),
  }));
}
