import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ScrollScreen } from '@/components/ui/Screen';
import { Footnote } from '@/components/ui/SectionHeader';
import { SegmentedField } from '@/components/ui/SegmentedField';
import { Column } from '@/components/ui/Stack';
import { QueryStatus } from '@/components/ui/StatusMessage';
import { EarningLink } from '@/features/earnings/components/EarningLink';
import { getTotalCents } from '@/features/earnings/earning';
import { useGetOfferEarningQuery } from '@/features/earnings/earning-api';
import { useConfirmedDelete } from '@/hooks/use-confirmed-delete';
import { useFormatter } from '@/hooks/use-formatter';
import { useLeaveWhenDeleted } from '@/hooks/use-leave-when-deleted';
import { useToday } from '@/hooks/use-now';
import { useSave } from '@/hooks/use-save';
import { OfferResultCard } from '../components/OfferResultCard';
import { ReceivedPayoutForm } from '../components/ReceivedPayoutForm';
import { formatPayout, formatRoute } from '../format-offer';
import { DECISIONS, type Offer } from '../offer';
import { useDeleteOfferMutation, useGetOfferQuery, useUpdateOfferMutation } from '../offer-api';

function OfferHeading({ offer }: { offer: Offer }): ReactNode {
  const formatter = useFormatter();
  const { t, formatDay, formatTime } = formatter;
  const today = useToday();
  return (
    <Column gap="xs" accessible>
      <AppText variant="caption" color="secondaryText" isCentered>
        {`${t(`platforms.${offer.platform}`)} · ${formatDay(offer.localDate, today)}, ${formatTime(offer.receivedAtMs)}`}
      </AppText>
      <AppText variant="display" isCentered>
        {formatPayout(offer, formatter)}
      </AppText>
      <AppText variant="label" color="secondaryText" isCentered>
        {formatRoute(offer, formatter)}
      </AppText>
    </Column>
  );
}

function DecisionField({ offer }: { offer: Offer }): ReactNode {
  const { t } = useFormatter();
  const save = useSave();
  const [updateOffer] = useUpdateOfferMutation();
  return (
    <SegmentedField
      label={t('offers.detail.decision')}
      options={DECISIONS.map((value) => ({ value, label: t(`offers.decisions.${value}`) }))}
      value={offer.decision}
      onChange={(decision) => save(() => updateOffer({ id: offer.id, decision }).unwrap())}
    />
  );
}

export function OfferDetailScreen({ route }: StaticScreenProps<{ offerId: string }>): ReactNode {
  const { t, formatMoney } = useFormatter();
  const confirmDelete = useConfirmedDelete();
  const [deleteOffer] = useDeleteOfferMutation();
  const query = useGetOfferQuery(route.params.offerId);
  const earningQuery = useGetOfferEarningQuery(route.params.offerId);
  const offer = query.data;
  const earning = earningQuery.data;
  useLeaveWhenDeleted(offer);
  if (!offer) return <QueryStatus query={query} />;
  if (earning === undefined) return <QueryStatus query={earningQuery} />;

  function removeOffer(): void {
    void confirmDelete({
      title: t('offers.detail.deleteTitle'),
      message: earning
        ? t('offers.detail.deleteKeepsEarning', { amount: formatMoney(getTotalCents(earning)) })
        : t('offers.detail.deleteMessage'),
      deleteRecord: () => deleteOffer(route.params.offerId).unwrap(),
    });
  }

  return (
    <ScrollScreen
      footer={
        <Button
          label={t('offers.detail.delete')}
          icon="trash-outline"
          variant="destructive"
          onPress={removeOffer}
        />
      }
    >
      <OfferHeading offer={offer} />
      <OfferResultCard terms={offer} />
      {offer.isTimeEstimated && <Footnote>{t('offers.detail.estimateNote')}</Footnote>}
      {offer.isAddOn && <Footnote>{t('offers.detail.addOnNote')}</Footnote>}
      <Card>
        <DecisionField offer={offer} />
        <ReceivedPayoutForm offer={offer} earning={earning} />
      </Card>
      {earning && <EarningLink earning={earning} />}
    </ScrollScreen>
  );
}
