import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { SegmentedField } from '@/components/ui/SegmentedField';
import { Column, Columns } from '@/components/ui/Stack';
import { MoneyField } from '@/components/ui/TextField';
import { useSave } from '@/hooks/use-save';
import type { PayoutFormControl } from '../hooks/use-payout-form';
import { DECISIONS, type Offer } from '../offer';
import { useUpdateOfferMutation } from '../offer-api';

/** The driver's decision, which saves at once, and the fields of the payout received. */
export function OfferOutcomeCard({
  offer,
  control,
}: {
  offer: Offer;
  control: PayoutFormControl;
}): ReactNode {
  const { t } = useTranslation();
  const save = useSave();
  const [updateOffer] = useUpdateOfferMutation();
  return (
    <Card>
      <SegmentedField
        label={t('offers.detail.decision')}
        options={DECISIONS.map((value) => ({ value, label: t(`offers.decisions.${value}`) }))}
        value={offer.decision}
        onChange={(decision) => save(() => updateOffer({ id: offer.id, decision }).unwrap())}
      />
      <Column gap="sm">
        {/* A zero placeholder would read as an offer that paid nothing. */}
        <Columns>
          <MoneyField
            placeholder=""
            control={control}
            name="totalCents"
            label={t('offers.detail.received')}
          />
          <MoneyField
            placeholder=""
            control={control}
            name="tipsCents"
            label={t('offers.detail.receivedTips')}
          />
        </Columns>
        <AppText variant="caption" color="secondaryText">
          {t('offers.detail.receivedHint')}
        </AppText>
      </Column>
    </Card>
  );
}
