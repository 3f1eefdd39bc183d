import { z } from 'zod';
import {
  createMoneySchema,
  createPastTimestampSchema,
  createTextSchema,
  type NumberFieldSchema,
} from '@/forms/field-schemas';
import { getEditedLocalDate } from '@/forms/get-edited-local-date';
import type { Formatter } from '@/i18n/formatter';
import type { LocalDate } from '@/units/time';
import { earningSchema, type Earning } from './earning';

/** The earning that a form starts from. A new one has no amount yet. */
export type EarningDraft = Omit<Earning, 'amountCents'> & { amountCents: number | null };

export type EarningInput = Pick<Earning, 'platform' | 'earnedAtMs'> &
  Record<'amountCents' | 'tipsCents' | 'note', string>;

export function formatEarningInput(draft: EarningDraft, { formatMoneyInput }: Formatter): EarningInput {
  return {
    amountCents: formatMoneyInput(draft.amountCents),
    tipsCents: formatMoneyInput(draft.tipsCents || null),
    platform: draft.platform,
    earnedAtMs: draft.earnedAtMs,
    note: draft.note ?? '',
  };
}

export function getDraftDate(draft: EarningDraft, earnedAtMs: number): LocalDate {
  return getEditedLocalDate(earnedAtMs, { timestampMs: draft.earnedAtMs, localDate: draft.localDate });
}

function createAmountsSchema(
  formatter: Formatter,
): z.ZodObject<Record<'amountCents' | 'tipsCents', NumberFieldSchema>> {
  return z.object({ amountCents: createMoneySchema(formatter), tipsCents: createMoneySchema(formatter) });
}

/** The total typed so far, or null while either amount has an error. */
export function readTotalCents(
  input: Pick<EarningInput, 'amountCents' | 'tipsCents'>,
  formatter: Formatter,
): number | null {
  const { data } = createAmountsSchema(formatter).safeParse(input);
  return data ? (data.amountCents ?? 0) + (data.tipsCents ?? 0) : null;
}

/** Turns the form's input into `draft` with the driver's changes. A tip alone, such as one in cash, is valid. */
export function createEarningFormSchema(
  draft: EarningDraft,
  formatter: Formatter,
): z.ZodType<Earning, EarningInput> {
  return createAmountsSchema(formatter)
    .extend({
      platform: earningSchema.shape.platform,
      earnedAtMs: createPastTimestampSchema(formatter),
      note: createTextSchema(formatter),
    })
    .refine(({ amountCents, tipsCents }) => amountCents !== null || tipsCents !== null, {
      path: ['amountCents'],
      message: formatter.t('validation.amountRequired'),
    })
    .transform((values) => ({
      ...draft,
      ...values,
      amountCents: values.amountCents ?? 0,
      tipsCents: values.tipsCents ?? 0,
      localDate: getDraftDate(draft, values.earnedAtMs),
    }));
}
