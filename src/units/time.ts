import dayjs from 'dayjs';

export const MS_PER_SECOND = 1000;
export const MS_PER_MINUTE = 60 * MS_PER_SECOND;
export const MINUTES_PER_HOUR = 60;
export const MS_PER_HOUR = MINUTES_PER_HOUR * MS_PER_MINUTE;

/** A calendar date as `YYYY-MM-DD`. A record keeps the date on which it happened, in any later time zone. */
export type LocalDate = string;

export function getLocalDate(timestampMs: number): LocalDate {
  return dayjs(timestampMs).format('YYYY-MM-DD');
}
