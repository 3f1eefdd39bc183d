import { z } from 'zod';
import {
  createDistanceSchema,
  createMoneySchema,
  createNumberSchema,
  createRateSchema,
  requireValue,
} from '@/forms/field-schemas';
import { omitUntouched, skipIfUntouched } from '@/forms/skip-if-untouched';
import type { Formatter } from '@/i18n/formatter';
import { MINUTES_PER_HOUR } from '@/units/time';
import type { OfferCriteria, OfferValues } from './offer';

const MAX_OFFER_MINUTES = 24 * MINUTES_PER_HOUR;

export type OfferInput = Record<keyof OfferValues, string>;
export type CriteriaInput = Record<keyof OfferCriteria, string>;

function createOfferFields(
  formatter: Formatter,
): Record<keyof OfferValues, z.ZodType<number | null, string>> {
  const { t, formatNumber } = formatter;
  const limit = t('units.minutes', { minutes: formatNumber(MAX_OFFER_MINUTES, [0, 0]) });
  return {
    payoutCents: createMoneySchema(formatter),
    miles: createDistanceSchema(formatter),
    minutes: createNumberSchema(formatter, MAX_OFFER_MINUTES, t('validation.maximum', { limit })),
  };
}

/** A manual check can be saved once it has a payout. */
export function createOfferFormSchema(formatter: Formatter): z.ZodType<OfferValues, OfferInput> {
  const fields = createOfferFields(formatter);
  return z.object({
    ...fields,
    payoutCents: requireValue(fields.payoutCents, formatter.t('validation.amountRequired')),
  });
}

/** The values typed so far. A field with an error counts as missing. */
export function readOfferInput(input: OfferInput, formatter: Formatter): OfferValues {
  const fields = createOfferFields(formatter);
  const readField = (name: keyof OfferValues): number | null =>
    fields[name].safeParse(input[name]).data ?? null;
  return { payoutCents: readField('payoutCents'), miles: readField('miles'), minutes: readField('minutes') };
}

export function formatCriteriaInput(
  criteria: OfferCriteria,
  { formatMoneyInput, unitsPerMile }: Formatter,
): CriteriaInput {
  return {
    minPerMileCents: formatMoneyInput(criteria.minPerMileCents / unitsPerMile),
    minPerHourCents: formatMoneyInput(criteria.minPerHourCents),
    carCostPerMileCents: formatMoneyInput(criteria.carCostPerMileCents / unitsPerMile, [2, 3]),
  };
}

/** Outputs only the edited fields. A rate shown per kilometer is rounded, so it must not overwrite its source. */
export function createCriteriaFormSchema(
  formatter: Formatter,
  initial: CriteriaInput,
): z.ZodType<Partial<OfferCriteria>, CriteriaInput> {
  const message = formatter.t('validation.amountRequired');
  const amount = requireValue(createMoneySchema(formatter), message);
  const rate = requireValue(createRateSchema(formatter), message);
  const convertToPerMile = (centsPerUnit: number): number => centsPerUnit * formatter.unitsPerMile;
  return z
    .object({
      minPerMileCents: skipIfUntouched(amount.transform(convertToPerMile), initial.minPerMileCents),
      minPerHourCents: skipIfUntouched(amount, initial.minPerHourCents),
      carCostPerMileCents: skipIfUntouched(rate.transform(convertToPerMile), initial.carCostPerMileCents),
    })
    .transform(omitUntouched);
}
