import { MISSING_VALUE } from '@/i18n/format-record';
import type { Formatter } from '@/i18n/formatter';
import { CENTS_PER_DOLLAR, roundCents } from '@/units/money';
import type { OfferEvaluation, Rate } from './evaluate-offer';
import type { OfferTerms } from './offer';

const ESTIMATE_PREFIX = '~';

export interface RateText {
  amount: string;
  unit: string;
  threshold: string;
}

/** Rounds to `stepCents`, but never up to a threshold that the rate misses. */
function roundRate(rate: Rate, stepCents: number, unitCount: number): number {
  const stepCount = roundCents(rate.cents / unitCount / stepCents);
  const thresholdStepCount = roundCents(rate.thresholdCents / unitCount / stepCents);
  return (rate.isMet ? stepCount : Math.max(0, Math.min(stepCount, thresholdStepCount - 1))) * stepCents;
}

/** The rate per mile or kilometer, to the cent. */
export function formatDistanceRate(rate: Rate | null, terms: OfferTerms, formatter: Formatter): RateText {
  const { t, distanceUnit, unitsPerMile, formatMoney } = formatter;
  return {
    amount: rate ? formatMoney(roundRate(rate, 1, unitsPerMile)) : MISSING_VALUE,
    unit: `/${t(`units.${distanceUnit}.symbol`)}`,
    threshold: formatMoney(roundCents(terms.minPerMileCents / unitsPerMile)),
  };
}

/** The hourly rate, to the dollar, or to the cent if its threshold has cents. */
export function formatHourlyRate(
  rate: Rate | null,
  terms: OfferTerms,
  { t, formatMoney }: Formatter,
): RateText {
  const hasCents = terms.minPerHourCents % CENTS_PER_DOLLAR !== 0;
  const fractionDigits = hasCents ? ([2, 2] as const) : ([0, 0] as const);
  const prefix = terms.isTimeEstimated ? ESTIMATE_PREFIX : '';
  return {
    amount: rate
      ? prefix + formatMoney(roundRate(rate, hasCents ? 1 : CENTS_PER_DOLLAR, 1), fractionDigits)
      : MISSING_VALUE,
    unit: t('units.perHour'),
    threshold: formatMoney(terms.minPerHourCents, fractionDigits),
  };
}

export function formatPayout({ payoutCents, isAddOn }: OfferTerms, { formatMoney }: Formatter): string {
  return payoutCents === null ? MISSING_VALUE : `${isAddOn ? '+' : ''}${formatMoney(payoutCents)}`;
}

/** For example "Add-on · 2.1 mi · ~9 min". */
export function formatRoute(
  { miles, minutes, isAddOn, isTimeEstimated }: OfferTerms,
  formatter: Formatter,
): string {
  const { t, formatDistance, formatNumber } = formatter;
  const prefix = isTimeEstimated ? ESTIMATE_PREFIX : '';
  return [
    ...(isAddOn ? [t('offers.addOn')] : []),
    miles === null ? t('offers.noDistance') : formatDistance(miles, [0, 2]),
    minutes === null
      ? t('offers.noTime')
      : prefix + t('units.minutes', { minutes: formatNumber(minutes, [0, 1]) }),
  ].join(' · ');
}

/** Says which threshold failed, or which value a verdict still needs. */
export function formatVerdictReason(
  evaluation: OfferEvaluation,
  terms: OfferTerms,
  formatter: Formatter,
): string {
  const { t, distanceUnit } = formatter;
  const perDistance = t(`units.${distanceUnit}.per`);
  switch (evaluation.verdict) {
    case 'accept':
      return t('offers.reasons.bothMet');
    case 'borderline':
      return t(evaluation.perMile?.isMet ? 'offers.reasons.lowPerHour' : 'offers.reasons.lowPerDistance', {
        perDistance,
      });
    case 'decline':
      return t('offers.reasons.neitherMet', { perDistance });
    case 'incomplete':
      if (terms.payoutCents === null) return t('offers.reasons.noPayout');
      return t(evaluation.perMile ? 'offers.reasons.noTime' : 'offers.reasons.noDistance');
  }
}
