import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { shallowEqual } from 'react-redux';
import { ListRow } from '@/components/ui/ListRow';
import { useFormatter } from '@/hooks/use-formatter';
import { evaluateOffer } from '../evaluate-offer';
import { formatDistanceRate, formatHourlyRate, formatPayout, formatRoute } from '../format-offer';
import type { Offer } from '../offer';
import { VERDICT_APPEARANCE } from './verdict-appearance';

interface OfferRowProps {
  offer: Offer;
  /** Leaves out the time and decision, and puts both rates on one line. */
  isCompact?: boolean;
}

/** A new offer shifts every cached page, which gives each unchanged offer a new object. */
function arePropsEqual(previous: OfferRowProps, next: OfferRowProps): boolean {
  return previous.isCompact === next.isCompact && shallowEqual(previous.offer, next.offer);
}

export const OfferRow = memo(function OfferRow({ offer, isCompact }: OfferRowProps): ReactNode {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { t, formatTime } = formatter;
  const { perMile, perHour } = evaluateOffer(offer, offer);
  const distanceRate = formatDistanceRate(perMile, offer, formatter);
  const hourlyRate = formatHourlyRate(perHour, offer, formatter);
  const { icon, tone } = VERDICT_APPEARANCE[offer.verdict];
  const platform = t(`platforms.${offer.platform}`);
  const route = formatRoute(offer, formatter);
  const status = `${formatTime(offer.receivedAtMs)} · ${t(`offers.decisionSummaries.${offer.decision}`)}`;
  const perDistanceText = distanceRate.amount + distanceRate.unit;
  const perHourText = hourlyRate.amount + hourlyRate.unit;

  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={{
        text: offer.payoutCents === null ? platform : `${formatPayout(offer, formatter)} · ${platform}`,
        value: t(`offers.verdicts.${offer.verdict}`),
        valueColor: tone,
      }}
      details={
        isCompact
          ? [{ text: route, value: `${perDistanceText} · ${perHourText}` }]
          : [
              { text: route, value: perDistanceText },
              { text: status, value: perHourText },
            ]
      }
      onPress={() => navigation.navigate('OfferDetail', { offerId: offer.id })}
    />
  );
}, arePropsEqual);
