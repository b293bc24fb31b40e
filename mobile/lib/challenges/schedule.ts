import type { Challenge } from '@sunbula/core';

export const POLL_INTERVAL_MS = 30_000;
/** Bounds how late a device with a slow clock sees a challenge end. */
const MAX_REFRESH_DELAY_MS = 2 * 60_000;
const CLOCK_TOLERANCE_MS = 1000;

/** Returns the delay until a status is due to change. The server's clock decides, so an overdue change is polled. */
export function computeStatusRefreshDelay(challenges: Challenge[], now: number): number {
  const delays = challenges
    .filter(({ status }) => status !== 'closed')
    .map(({ status, startsAt, endsAt }) => Date.parse(status === 'upcoming' ? startsAt : endsAt) - now)
    .map((delay) => (delay > 0 ? delay + CLOCK_TOLERANCE_MS : POLL_INTERVAL_MS));
  return Math.min(MAX_REFRESH_DELAY_MS, ...delays);
}

/** Returns the start of an upcoming challenge, else its end. An end at midnight is 23:59 of the last day. */
export function getDisplayedTime({ status, startsAt, endsAt }: Challenge): Date {
  if (status === 'upcoming') return new Date(startsAt);
  const end = new Date(endsAt);
  return end.getHours() === 0 && end.getMinutes() === 0 ? new Date(end.getTime() - 60_000) : end;
}
