import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Button, DeleteButton } from '@/components/ui/Button';
import { ScrollScreen } from '@/components/ui/Screen';
import { Footnote } from '@/components/ui/SectionHeader';
import { Column } from '@/components/ui/Stack';
import { QueryStatus } from '@/components/ui/StatusMessage';
import { EarningLink } from '@/features/earnings/components/EarningLink';
import { getTotalCents, type Earning } from '@/features/earnings/earning';
import { useGetOfferEarningQuery } from '@/features/earnings/earning-api';
import { useConfirmedDelete } from '@/hooks/use-confirmed-delete';
import { useFormatter } from '@/hooks/use-formatter';
import { useLeaveWhenDeleted } from '@/hooks/use-leave-when-deleted';
import { useToday } from '@/hooks/use-now';
import { OfferOutcomeCard } from '../components/OfferOutcomeCard';
import { OfferResultCard } from '../components/OfferResultCard';
import { formatPayout, formatRoute } from '../format-offer';
import { usePayoutForm } from '../hooks/use-payout-form';
import { type Offer } from '../offer';
import { useDeleteOfferMutation, useGetOfferQuery } from '../offer-api';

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

function OfferDetail({ offer, earning }: { offer: Offer; earning: Earning | null }): ReactNode {
  const { t, formatMoney } = useFormatter();
  const confirmDelete = useConfirmedDelete();
  const [deleteOffer] = useDeleteOfferMutation();
  const { control, isDirty, submitForm } = usePayoutForm(offer, earning);

  function removeOffer(): void {
    void confirmDelete({
      title: t('offers.detail.deleteTitle'),
      message: earning
        ? t('offers.detail.deleteKeepsEarning', { amount: formatMoney(getTotalCents(earning)) })
        : t('offers.detail.deleteMessage'),
      deleteRecord: () => deleteOffer(offer.id).unwrap(),
    });
  }

  return (
    <ScrollScreen pinnedAction={isDirty && <Button label={t('common.save')} onPress={submitForm} />}>
      <OfferHeading offer={offer} />
      <OfferResultCard terms={offer} />
      {offer.isTimeEstimated && <Footnote>{t('offers.detail.estimateNote')}</Footnote>}
      {offer.isAddOn && <Footnote>{t('offers.detail.addOnNote')}</Footnote>}
      <OfferOutcomeCard offer={offer} control={control} />
      {earning && <EarningLink earning={earning} />}
      <DeleteButton label={t('offers.detail.delete')} onPress={removeOffer} />
    </ScrollScreen>
  );
}

export function OfferDetailScreen({ route }: StaticScreenProps<{ offerId: string }>): ReactNode {
  const offerQuery = useGetOfferQuery(route.params.offerId);
  const earningQuery = useGetOfferEarningQuery(route.params.offerId);
  useLeaveWhenDeleted(offerQuery.data);
  if (!offerQuery.data) return <QueryStatus query={offerQuery} />;
  if (earningQuery.data === undefined) return <QueryStatus query={earningQuery} />;
  return <OfferDetail offer={offerQuery.data} earning={earningQuery.data} />;
}
