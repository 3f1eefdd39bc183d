import type { Formatter } from '@/i18n/formatter';
import type { OverlayContent } from '@/services/offer-reader';
import { createManualOffer } from './create-offer';
import { evaluateOffer } from './evaluate-offer';
import { formatDistanceRate, formatHourlyRate, formatPayout, formatRoute } from './format-offer';
import type { Offer, OfferCriteria } from './offer';

export function formatOverlayContent(offer: Offer, formatter: Formatter): OverlayContent {
  const { t, distanceUnit, formatMoney } = formatter;
  const { perMile, perHour, afterCostsCents } = evaluateOffer(offer, offer);
  const distanceRate = formatDistanceRate(perMile, offer, formatter);
  const hourlyRate = formatHourlyRate(perHour, offer, formatter);
  const title = t(`offers.verdicts.${offer.verdict}`);
  const payout = formatPayout(offer, formatter);
  const spokenParts = [
    title,
    offer.payoutCents !== null && payout,
    perMile && `${distanceRate.amount} ${t(`units.${distanceUnit}.per`)}`,
    perHour && `${hourlyRate.amount} ${t('units.perHourSpoken')}`,
  ];
  return {
    offerId: offer.id,
    verdict: offer.verdict,
    title,
    payout,
    distanceRate: distanceRate.amount,
    distanceRateUnit: distanceRate.unit,
    hourlyRate: hourlyRate.amount,
    hourlyRateUnit: hourlyRate.unit,
    summary: `${t(`platforms.${offer.platform}`)} · ${formatRoute(offer, formatter)}`,
    afterCosts:
      afterCostsCents === null ? '' : t('offers.afterCosts', { amount: formatMoney(afterCostsCents) }),
    accessibilityLabel: spokenParts.filter(Boolean).join(', '),
  };
}

/** The overlay for an offer that could not be stored. */
export function formatUnsavedOverlay(offer: Offer, formatter: Formatter): OverlayContent {
  const content = formatOverlayContent(offer, formatter);
  const warning = formatter.t('offers.notSaved');
  return { ...content, afterCosts: warning, accessibilityLabel: `${content.accessibilityLabel}, ${warning}` };
}

const EXAMPLE_VALUES = { payoutCents: 1200, miles: 8, minutes: 20 };

/** The overlay for an example offer under the driver's own criteria. It is never stored. */
export function formatExampleOverlay(
  id: string,
  criteria: OfferCriteria,
  formatter: Formatter,
): OverlayContent {
  const offer = createManualOffer(id, EXAMPLE_VALUES, criteria, 0);
  const summary = `${formatter.t('offers.example')} · ${formatRoute(offer, formatter)}`;
  return { ...formatOverlayContent(offer, formatter), summary };
}
