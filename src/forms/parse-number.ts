import type { Language } from '@/i18n/languages';

export type ParsedNumber =
  | { status: 'valid'; value: number }
  | { status: 'empty' | 'invalid' | 'negative' }
  /** The separator could mark thousands or decimals, as in `45.210`. */
  | { status: 'ambiguous'; separator: string };

const PLAIN_NUMBER = /^(?=.*\d)(\d*)(?:[.,](\d*))?$/;
const AMBIGUOUS_NUMBER = /^[1-9]\d*([.,])\d{3}$/;
const GROUPED_NUMBERS = [
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/,
  /^([1-9]\d{0,2}(?:\s\d{3})+)(?:[.,](\d*))?$/,
];
const CURRENCY_SIGN = /^(?:US)?\$|(?:US)?\$$/i;

/**
 * Reads a non-negative number as people type or paste it. Either separator can mark decimals in every
 * language, because a phone's keypad follows its region and not the app's language.
 */
export function parseNumber(input: string, language: Language): ParsedNumber {
  const text = input.trim().replace(CURRENCY_SIGN, '').trim();
  if (text === '') return { status: 'empty' };
  if (/^[-−]/.test(text)) return { status: 'negative' };

  const separator = AMBIGUOUS_NUMBER.exec(text)?.[1];
  if (separator === ',' && language === 'en')
    return { status: 'valid', value: Number(text.replace(',', '')) };
  if (separator) return { status: 'ambiguous', separator };

  const match = [...GROUPED_NUMBERS, PLAIN_NUMBER].map((pattern) => pattern.exec(text)).find(Boolean);
  if (!match) return { status: 'invalid' };
  const [, integerPart = '', fractionPart = ''] = match;
  return { status: 'valid', value: Number(`0${integerPart.replace(/\D/g, '')}.${fractionPart}`) };
}
