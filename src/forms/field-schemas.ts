import { z } from 'zod';
import type { Formatter } from '@/i18n/formatter';
import { MAX_TRIP_MILES } from '@/units/distance';
import { CENTS_PER_DOLLAR, MAX_AMOUNT_CENTS, removeFloatError } from '@/units/money';
import { parseNumber, type ParsedNumber } from './parse-number';

/** Turns a field's text into a number, or into null if the field is empty. Its messages are translated. */
export type NumberFieldSchema = z.ZodType<number | null, string>;

function describeParseError(parsed: ParsedNumber, text: string, { t }: Formatter): string {
  if (parsed.status !== 'ambiguous')
    return t(parsed.status === 'negative' ? 'validation.negative' : 'validation.number');
  const typed = text.replace(/[^\d.,]/g, '');
  return t('validation.ambiguous', {
    typed,
    asThousands: typed.replace(parsed.separator, ''),
    asDecimal: typed.endsWith('0') ? typed.slice(0, -1) : `${typed}0`,
  });
}

export function createNumberSchema(formatter: Formatter, max: number, maxMessage: string): NumberFieldSchema {
  return z.string().transform((text, context) => {
    const parsed = parseNumber(text, formatter.language);
    if (parsed.status === 'empty') return null;
    if (parsed.status === 'valid' && parsed.value <= max) return parsed.value;
    const message = parsed.status === 'valid' ? maxMessage : describeParseError(parsed, text, formatter);
    context.addIssue({ code: 'custom', message });
    return z.NEVER;
  });
}

/** Dollars as typed, to cents with any fraction of a cent kept. For rates such as $0.725 a mile. */
export function createRateSchema(formatter: Formatter): NumberFieldSchema {
  const limit = formatter.formatMoney(MAX_AMOUNT_CENTS + 1, [0, 0]);
  const maxMessage = formatter.t('validation.amountLimit', { limit });
  return createNumberSchema(formatter, MAX_AMOUNT_CENTS / CENTS_PER_DOLLAR, maxMessage).transform(
    (dollars) => (dollars === null ? null : removeFloatError(dollars * CENTS_PER_DOLLAR)),
  );
}

/** Dollars as typed, to whole cents. */
export function createMoneySchema(formatter: Formatter): NumberFieldSchema {
  return createRateSchema(formatter).refine(
    (cents) => cents === null || Number.isInteger(cents),
    formatter.t('validation.wholeCents'),
  );
}

/** A distance in the display unit, to miles. */
export function createDistanceSchema(
  formatter: Formatter,
  maxMiles: number = MAX_TRIP_MILES,
): NumberFieldSchema {
  const maxMessage = formatter.t('validation.maximum', { limit: formatter.formatDistance(maxMiles, [0, 0]) });
  return createNumberSchema(formatter, maxMiles * formatter.unitsPerMile, maxMessage).transform((distance) =>
    distance === null ? null : distance / formatter.unitsPerMile,
  );
}

/** Makes an empty field an error with `message`. */
export function requireValue(schema: NumberFieldSchema, message: string): z.ZodType<number, string> {
  return schema.pipe(z.number({ error: message }));
}

const MAX_TEXT_LENGTH = 500;

/** Trims a field's text, and turns an empty field into null. */
export function createTextSchema(
  { t }: Formatter,
  maxLength: number = MAX_TEXT_LENGTH,
): z.ZodType<string | null, string> {
  return z
    .string()
    .trim()
    .max(maxLength, t('validation.textLength', { maxLength }))
    .transform((text) => text || null);
}

export function createPastTimestampSchema({ t }: Formatter): z.ZodType<number, number> {
  return z.number().refine((timestampMs) => timestampMs <= Date.now(), t('validation.future'));
}
