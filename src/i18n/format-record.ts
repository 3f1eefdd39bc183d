import type { LocalDate } from '@/units/time';
import type { Formatter } from './formatter';

/** Stands in for a figure that is unknown or cannot be computed. */
export const MISSING_VALUE = '—';

const NOTE_EXCERPT_LENGTH = 48;

/** "January 2027", as it is written inside a sentence. */
export function formatMonth(date: LocalDate, { formatDate }: Formatter): string {
  return formatDate(date, 'MMMM YYYY');
}

/** The start of `note` without its line breaks, for a list row. */
export function formatNoteExcerpt(note: string): string {
  const characters = Array.from(note.replace(/\s+/g, ' '));
  const excerpt = characters.slice(0, NOTE_EXCERPT_LENGTH).join('');
  return characters.length > NOTE_EXCERPT_LENGTH ? `${excerpt.trimEnd()}…` : excerpt;
}
