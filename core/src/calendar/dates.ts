/** Days and weeks are those of the schools, wherever a device or the server is. */
export const TIME_ZONE = 'Asia/Hebron';
export const DAY_MS = 86_400_000;
/** Saturday, as `Date.prototype.getDay` numbers it. */
export const FIRST_WEEKDAY = 6;
export const DAYS_PER_WEEK = 7;

// Created on first use, because loading the time zone data would delay the app's start.
let dateFormat: Intl.DateTimeFormat | undefined;

/** Returns the date of `time` in `TIME_ZONE`, as YYYY-MM-DD. */
export function toDateKey(time: Date | string | number): string {
  dateFormat ??= new Intl.DateTimeFormat('en-US', {
    timeZone: TIME_ZONE,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
  });
  const [month, day, year] = dateFormat.format(new Date(time)).split('/');
  return `${year}-${month}-${day}`;
}

export function addDaysToDateKey(dateKey: string, dayCount: number): string {
  return new Date(Date.parse(dateKey) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Lists Saturday to Friday of the week that contains `dateKey`. */
export function listWeekDates(dateKey: string): string[] {
  const dayIndex = (new Date(dateKey).getUTCDay() + DAYS_PER_WEEK - FIRST_WEEKDAY) % DAYS_PER_WEEK;
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => addDaysToDateKey(dateKey, index - dayIndex));
}
