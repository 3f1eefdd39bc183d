import dayjs from 'dayjs';
import 'dayjs/locale/es-us';
import 'dayjs/locale/tr';
import localizedFormat from 'dayjs/plugin/localizedFormat';
import type { TFunction } from 'i18next';
import { UNITS_PER_MILE, type DistanceUnit } from '@/units/distance';
import { CENTS_PER_DOLLAR } from '@/units/money';
import { getLocalDate, MINUTES_PER_HOUR, MS_PER_MINUTE, type LocalDate } from '@/units/time';
import { i18n } from './i18n';
import type { Language } from './languages';

dayjs.extend(localizedFormat);

const LOCALES: Record<Language, { intl: string; dayjs: string }> = {
  en: { intl: 'en-US', dayjs: 'en' },
  tr: { intl: 'tr-TR', dayjs: 'tr' },
  es: { intl: 'es-US', dayjs: 'es-us' },
};

/** The minimum and maximum count of digits after the decimal separator. */
type FractionDigits = readonly [minimum: number, maximum: number];

/** Text in the driver's language and distance unit, for screens and background tasks alike. */
export interface Formatter {
  t: TFunction;
  language: Language;
  distanceUnit: DistanceUnit;
  /** Display units in one mile. */
  unitsPerMile: number;
  formatNumber(value: number, fractionDigits: FractionDigits): string;
  /** The initial text of a number field: no grouping, and empty for null. */
  formatInput(value: number | null, fractionDigits: FractionDigits): string;
  formatMoneyInput(cents: number | null, fractionDigits?: FractionDigits): string;
  formatMoney(cents: number, fractionDigits?: FractionDigits): string;
  formatDistance(miles: number, fractionDigits?: FractionDigits): string;
  formatTime(timestampMs: number): string;
  /** Formats with a dayjs `pattern`, by default as "Jan 10, 2027". */
  formatDate(date: LocalDate | number, pattern?: string): string;
  /** "Today", "Yesterday" or the date, with its year if that differs from `today`'s. */
  formatDay(date: LocalDate, today: LocalDate): string;
  /** "4 min ago" within the last hour, and the day and time before that. */
  formatRecentTime(timestampMs: number, nowMs: number): string;
}

export function createFormatter(language: Language, distanceUnit: DistanceUnit): Formatter {
  const t = i18n.getFixedT(language);
  const locale = LOCALES[language];
  const unitsPerMile = UNITS_PER_MILE[distanceUnit];
  // Hermes builds each Intl.NumberFormat through the operating system, which is slow.
  const numberFormats = new Map<string, Intl.NumberFormat>();

  function formatNumber(value: number, [minimum, maximum]: FractionDigits, useGrouping = true): string {
    const key = `${minimum}-${maximum}-${useGrouping}`;
    const options = { minimumFractionDigits: minimum, maximumFractionDigits: maximum, useGrouping };
    const numberFormat = numberFormats.get(key) ?? new Intl.NumberFormat(locale.intl, options);
    numberFormats.set(key, numberFormat);
    return numberFormat.format(value);
  }

  function formatInput(value: number | null, fractionDigits: FractionDigits): string {
    // `parseNumber` rejects "1.125" as ambiguous and accepts "1.1250".
    return value === null
      ? ''
      : formatNumber(value, fractionDigits, false).replace(/^[1-9]\d*[.,]\d{3}$/, '$&0');
  }

  function formatDate(date: LocalDate | number, pattern: string = t('dates.fullPattern')): string {
    return dayjs(date).locale(locale.dayjs).format(pattern);
  }

  function formatTime(timestampMs: number): string {
    // A no-break space keeps "6:43 PM" on one line.
    return formatDate(timestampMs, 'LT').replace(' ', '\u00a0');
  }

  function formatDay(date: LocalDate, today: LocalDate): string {
    if (date === today) return t('dates.today');
    if (dayjs(date).add(1, 'day').isSame(today, 'day')) return t('dates.yesterday');
    return formatDate(
      date,
      t(dayjs(date).isSame(today, 'year') ? 'dates.weekdayPattern' : 'dates.fullPattern'),
    );
  }

  function formatRecentTime(timestampMs: number, nowMs: number): string {
    const elapsedMinutes = Math.floor((nowMs - timestampMs) / MS_PER_MINUTE);
    if (elapsedMinutes < 1) return t('dates.justNow');
    if (elapsedMinutes < MINUTES_PER_HOUR) return t('dates.minutesAgo', { minutes: elapsedMinutes });
    return `${formatDay(getLocalDate(timestampMs), getLocalDate(nowMs))}, ${formatTime(timestampMs)}`;
  }

  return {
    t,
    language,
    distanceUnit,
    unitsPerMile,
    formatNumber,
    formatInput,
    formatMoneyInput: (cents, fractionDigits = [2, 2]) =>
      formatInput(cents && cents / CENTS_PER_DOLLAR, fractionDigits),
    formatMoney: (cents, fractionDigits = [2, 2]) =>
      `${cents < 0 ? '−' : ''}$${formatNumber(Math.abs(cents) / CENTS_PER_DOLLAR, fractionDigits)}`,
    formatDistance: (miles, fractionDigits = [1, 1]) =>
      `${formatNumber(miles * unitsPerMile, fractionDigits)} ${t(`units.${distanceUnit}.symbol`)}`,
    formatTime,
    formatDate,
    formatDay,
    formatRecentTime,
  };
}
