import { DAY_MS } from './dates';

/** An older timestamp comes from a clock that was reset, and was corrected before the request was sent. */
const MAX_QUEUE_AGE_MS = 730 * DAY_MS;
/** A request can take this long, so a smaller `now - sentAt` is latency, which would reorder close events. */
const MAX_LATENCY_MS = 10_000;

/**
 * Converts a device's `timestamp` to the server's time, by the clock error `now - sentAt`. A result in the
 * future or more than two years in the past becomes `now`, as does a missing `timestamp`.
 */
export function correctTimestamp(
  timestamp: string | null | undefined,
  sentAt: string | undefined,
  now: Date,
): string {
  const offsetMs = sentAt ? now.getTime() - Date.parse(sentAt) : 0;
  const clockErrorMs = offsetMs < 0 || offsetMs > MAX_LATENCY_MS ? offsetMs : 0;
  const ageMs = timestamp ? now.getTime() - clockErrorMs - Date.parse(timestamp) : 0;
  return new Date(now.getTime() - (ageMs > 0 && ageMs <= MAX_QUEUE_AGE_MS ? ageMs : 0)).toISOString();
}
