import dayjs from 'dayjs';
import { getLocalDate, MS_PER_HOUR } from '@/units/time';

/** An end that would make a longer drive is more likely a mistake than a time after midnight. */
const MAX_OVERNIGHT_DURATION_MS = 12 * MS_PER_HOUR;

export interface DriveTimes {
  startAtMs: number;
  endAtMs: number;
}

/** An end that was set stays while the start moves before it on the same date. Otherwise it follows, up to now. */
function getEndForNewStart(previous: DriveTimes, startAtMs: number, nowMs: number): number {
  const isSameDate = getLocalDate(startAtMs) === getLocalDate(previous.startAtMs);
  const hasOwnEnd = previous.endAtMs !== previous.startAtMs;
  if (hasOwnEnd && isSameDate && startAtMs <= previous.endAtMs) return previous.endAtMs;
  return Math.min(startAtMs + Math.max(0, previous.endAtMs - previous.startAtMs), nowMs);
}

/** An end time earlier in the day than the start means the next day, as in 11:30 PM to 12:20 AM. */
function getOvernightEnd({ startAtMs, endAtMs }: DriveTimes, nowMs: number): number {
  const nextDayMs = dayjs(endAtMs).add(1, 'day').valueOf();
  const isOvernight =
    endAtMs < startAtMs &&
    nextDayMs > startAtMs &&
    nextDayMs <= Math.min(nowMs, startAtMs + MAX_OVERNIGHT_DURATION_MS);
  return isOvernight ? nextDayMs : endAtMs;
}

/** The end that the form should hold after the driver has changed `previous` to `current`. */
export function adjustEndTime(previous: DriveTimes, current: DriveTimes, nowMs: number): number {
  return current.startAtMs === previous.startAtMs
    ? getOvernightEnd(current, nowMs)
    : getEndForNewStart(previous, current.startAtMs, nowMs);
}
