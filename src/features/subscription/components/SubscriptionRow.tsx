import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '@/components/ui/ListRow';
import { useAppSelector } from '@/store/hooks';

export function SubscriptionRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = useAppSelector((state) => state.entitlement.status);
  return (
    <LinkRow
      icon="sparkles-outline"
      title={t('subscription.title')}
      details={[t(`subscription.statuses.${status}`)]}
      onPress={() => navigation.navigate('Paywall')}
    />
  );
}
