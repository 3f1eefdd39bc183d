import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '@/components/ui/ListRow';
import { useAppSelector } from '@/store/hooks';
import { selectHasPremium } from '../entitlement-slice';
import { useStatusText } from '../hooks/use-status-text';

export function SubscriptionRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { title, endDate } = useStatusText();
  return (
    <LinkRow
      icon="sparkles-outline"
      tone={useAppSelector(selectHasPremium) ? 'success' : 'accent'}
      title={t('subscription.title')}
      details={endDate ? [title, endDate] : [title]}
      onPress={() => navigation.navigate('Paywall')}
    />
  );
}
