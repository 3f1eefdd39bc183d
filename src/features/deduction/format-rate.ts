import type { Formatter } from '@/i18n/formatter';

export const RATE_FRACTION_DIGITS = [2, 4] as const;

/** A tax rate is always per mile, whatever the display unit. */
export function formatRate(centsPerMile: number, { formatMoney }: Formatter): string {
  return formatMoney(centsPerMile, RATE_FRACTION_DIGITS);
}
