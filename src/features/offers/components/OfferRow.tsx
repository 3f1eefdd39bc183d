import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { useFormatter } from '@/hooks/use-formatter';
import { evaluateOffer } from '../evaluate-offer';
import { formatDistanceRate, formatHourlyRate, formatPayout, formatRoute } from '../format-offer';
import type { Offer } from '../offer';
import { VERDICT_APPEARANCE } from './verdict-appearance';

export const OfferRow = memo(function OfferRow({ offer }: { offer: Offer }): ReactNode {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { t, formatTime } = formatter;
  const { perMile, perHour } = evaluateOffer(offer, offer);
  const distanceRate = formatDistanceRate(perMile, offer, formatter);
  const hourlyRate = formatHourlyRate(perHour, offer, formatter);
  const { icon, tone } = VERDICT_APPEARANCE[offer.verdict];
  const platform = t(`platforms.${offer.platform}`);

  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={{
        text: offer.payoutCents === null ? platform : `${formatPayout(offer, formatter)} · ${platform}`,
        value: t(`offers.verdicts.${offer.verdict}`),
        valueColor: tone,
      }}
      details={[
        { text: formatRoute(offer, formatter), value: distanceRate.amount + distanceRate.unit },
        {
          text: `${formatTime(offer.receivedAtMs)} · ${t(`offers.decisionSummaries.${offer.decision}`)}`,
          value: hourlyRate.amount + hourlyRate.unit,
        },
      ]}
      onPress={() => navigation.navigate('OfferDetail', { offerId: offer.id })}
    />
  );
});
