import dayjs from 'dayjs';
import { z } from 'zod';
import { createRateSchema, requireValue } from '@/forms/field-schemas';
import type { Formatter } from '@/i18n/formatter';
import { getLocalDate } from '@/units/time';
import { DEFAULT_CENTS_PER_MILE, isMidYearDate, type DeductionRate } from './deduction-rates';
import { RATE_FRACTION_DIGITS } from './format-rate';

/** The IRS announces its rate in cents, and "72.5" typed as dollars would inflate the deduction 100 times. */
const MAX_CENTS_PER_MILE = 500;

export interface RateInput {
  rate: string;
  hasChange: boolean;
  changedRate: string;
  changeAtMs: number;
}

export function formatRateInput(
  year: string,
  [first, change]: DeductionRate[],
  { formatMoneyInput }: Formatter,
): RateInput {
  return {
    rate: formatMoneyInput(first?.centsPerMile ?? null, RATE_FRACTION_DIGITS),
    hasChange: change !== undefined,
    changedRate: formatMoneyInput(change?.centsPerMile ?? null, RATE_FRACTION_DIGITS),
    changeAtMs: dayjs(change?.effectiveDate ?? `${year}-07-01`).valueOf(),
  };
}

/** The fields of the mid-year change are validated only while `hasChange` is on. */
export function createRateFormSchema(
  year: string,
  formatter: Formatter,
): z.ZodType<DeductionRate[], RateInput> {
  const { t, formatMoneyInput } = formatter;
  const example = formatMoneyInput(DEFAULT_CENTS_PER_MILE, RATE_FRACTION_DIGITS);
  const rateMessage = t('deduction.form.rateError', { example });
  const rate = requireValue(createRateSchema(formatter), rateMessage).refine(
    (cents) => cents <= MAX_CENTS_PER_MILE,
    rateMessage,
  );
  const changeAtMs = z
    .number()
    .refine((value) => isMidYearDate(getLocalDate(value), year), t('deduction.form.dateError', { year }));

  return z
    .discriminatedUnion('hasChange', [
      z.object({ hasChange: z.literal(false), rate, changedRate: z.string(), changeAtMs: z.number() }),
      z.object({ hasChange: z.literal(true), rate, changedRate: rate, changeAtMs }),
    ])
    .transform((input) => {
      const first = { effectiveDate: `${year}-01-01`, centsPerMile: input.rate };
      if (!input.hasChange) return [first];
      return [first, { effectiveDate: getLocalDate(input.changeAtMs), centsPerMile: input.changedRate }];
    });
}
