import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ScrollScreen } from '@/components/ui/Screen';
import { Columns } from '@/components/ui/Stack';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { OfferInputCard } from '../components/OfferInputCard';
import { OfferResultCard } from '../components/OfferResultCard';
import { useOfferCheck } from '../hooks/use-offer-check';

export function CheckOfferScreen(): ReactNode {
  const { t } = useTranslation();
  const { control, terms, focusField, clearForm, saveOffer } = useOfferCheck();

  return (
    <ScrollScreen>
      <OfferInputCard control={control} focusField={focusField} />
      {terms ? (
        <>
          <OfferResultCard terms={terms} />
          <Columns>
            <Button label={t('common.clear')} variant="secondary" onPress={clearForm} />
            <Button label={t('offers.check.save')} onPress={saveOffer} />
          </Columns>
        </>
      ) : (
        <Card>
          <StatusMessage
            icon="calculator-outline"
            title={t('offers.check.emptyTitle')}
            message={t('offers.check.emptyMessage')}
          />
        </Card>
      )}
    </ScrollScreen>
  );
}
