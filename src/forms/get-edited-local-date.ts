import { getLocalDate, type LocalDate } from '@/units/time';

/** The date to store with `timestampMs`. An unchanged timestamp keeps its date, even in another time zone. */
export function getEditedLocalDate(
  timestampMs: number,
  original: { timestampMs: number; localDate: LocalDate },
): LocalDate {
  return timestampMs === original.timestampMs ? original.localDate : getLocalDate(timestampMs);
}
