import dayjs from 'dayjs';
import type { Formatter } from '@/i18n/formatter';
import type { DeductionRate } from './deduction-rates';

/** Every digit that a typed rate keeps, so a rate is never shown rounded. */
export const RATE_FRACTION_DIGITS = [2, 8] as const;

/** A tax rate is always per mile, whatever the display unit. */
export function formatRate(centsPerMile: number, { formatMoney }: Formatter): string {
  return formatMoney(centsPerMile, RATE_FRACTION_DIGITS);
}

/** The first and last day of `rate`, as in "Jul 1 – Dec 31". */
export function formatRatePeriod(
  rate: DeductionRate,
  nextRate: DeductionRate | undefined,
  formatter: Formatter,
): string {
  const { t, formatDate } = formatter;
  const lastDay = nextRate
    ? dayjs(nextRate.effectiveDate).subtract(1, 'day')
    : dayjs(rate.effectiveDate).endOf('year');
  const pattern = t('dates.shortPattern');
  return `${formatDate(rate.effectiveDate, pattern)} – ${formatDate(lastDay.valueOf(), pattern)}`;
}
