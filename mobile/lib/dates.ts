import { isSameYear } from 'date-fns/isSameYear';
import { lightFormat } from 'date-fns/lightFormat';
import type { TFunction } from 'i18next';

function getListItem(commaSeparatedNames: string, index: number): string {
  return commaSeparatedNames.split(',')[index] ?? '';
}

/** Formats the day and month in the device's time zone, with the year if it differs from that of `now`. */
export function formatDate(date: Date, t: TFunction, now = new Date()): string {
  return t(isSameYear(date, now) ? 'dates.date' : 'dates.dateWithYear', {
    day: date.getDate(),
    month: getListItem(t('dates.months'), date.getMonth()),
    year: date.getFullYear(),
  });
}

export function formatDateTime(date: Date, t: TFunction, now = new Date()): string {
  return t('dates.dateTime', {
    weekday: formatWeekday(date, t),
    date: formatDate(date, t, now),
    time: lightFormat(date, 'h:mm'),
    period: t(date.getHours() < 12 ? 'dates.am' : 'dates.pm'),
  });
}

export function formatWeekday(date: Date, t: TFunction, width: 'long' | 'short' | 'narrow' = 'long'): string {
  return getListItem(t(`dates.weekdays.${width}`), date.getDay());
}

/** Formats `durationMs` as m:ss, rounded up to a whole second. */
export function formatCountdown(durationMs: number, t: TFunction): string {
  const seconds = Math.ceil(durationMs / 1000);
  return t('common.number', {
    value: `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`,
  });
}

export function formatMinutes(minutes: number, t: TFunction): string {
  return t('dates.minutes', { count: minutes });
}
