import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { ScrollScreen } from '@/components/ui/Screen';

export function Paywall(): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollScreen>
      <AppText role="heading" variant="title">
        {t('subscription.productName')}
      </AppText>
    </ScrollScreen>
  );
}
