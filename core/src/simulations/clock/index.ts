import { z } from 'zod';
import { toWesternDigits } from '../../text/digits';

export const MINUTE_INTERVAL = 5;
const MINUTES_PER_TURN = 12 * 60;

/** Returns the minutes since 12:00 on a dial, or NaN unless `text` is a time such as `3:30` or `15:30`. */
export function parseClockTime(text: string): number {
  const [, hour, minute] = /^\s*([01]?\d|2[0-3]) ?: ?([0-5]\d)\s*$/.exec(toWesternDigits(text)) ?? [];
  return (Number(hour) * 60 + Number(minute)) % MINUTES_PER_TURN;
}

const timeSchema = z
  .string()
  .refine(
    (text) => parseClockTime(text) % MINUTE_INTERVAL === 0,
    `must be a time such as "3:30", in steps of ${MINUTE_INTERVAL} minutes`,
  );

export const clockConfigSchema = z.object({ times: z.tuple([timeSchema], timeSchema) });

export function addClockMinutes(time: number, minuteCount: number): number {
  return (((time + minuteCount) % MINUTES_PER_TURN) + MINUTES_PER_TURN) % MINUTES_PER_TURN;
}

/** Returns degrees clockwise from 12. The hands are geared, so the hour hand moves with the minutes. */
export function computeHandAngles(time: number) {
  return { hour: time / 2, minute: (time % 60) * 6 };
}

/** Turns `hand` the short way to the step that is nearest to `angle`. */
export function turnClockHand(time: number, hand: 'hour' | 'minute', angle: number): number {
  const rotation = ((((angle - computeHandAngles(time)[hand]) % 360) + 540) % 360) - 180;
  return addClockMinutes(time, Math.round(rotation / 30) * (hand === 'hour' ? 60 : MINUTE_INTERVAL));
}

export function findClockMistake(time: number, expectedTime: number) {
  if (time === expectedTime) return undefined;
  return time % 60 === expectedTime % 60 ? 'hourHand' : 'minuteHand';
}
