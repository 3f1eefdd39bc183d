import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Button, IconButton } from '@/components/ui/Button';
import { screenStyles, TabScreen } from '@/components/ui/Screen';
import { Columns } from '@/components/ui/Stack';
import { TrackingCard } from '@/features/tracking/components/TrackingCard';
import { DashboardBanners } from '../components/DashboardBanners';
import { DashboardSummaryCard } from '../components/DashboardSummaryCard';
import { NoDrivesNotice } from '../components/NoDrivesNotice';
import { RecentOffers } from '../components/RecentOffers';

export function DashboardScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <TabScreen
      title={t('common.appName')}
      actions={
        <IconButton
          icon="settings-outline"
          label={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      }
    >
      <ScrollView contentContainerStyle={screenStyles.content}>
        <DashboardSummaryCard />
        <DashboardBanners />
        <TrackingCard />
        <NoDrivesNotice />
        <Columns>
          <Button
            variant="secondary"
            icon="add-circle-outline"
            label={t('dashboard.addEarnings')}
            onPress={() => navigation.navigate('EarningForm')}
          />
          <Button
            variant="secondary"
            icon="receipt-outline"
            label={t('dashboard.addExpense')}
            onPress={() => navigation.navigate('ExpenseForm')}
          />
        </Columns>
        <RecentOffers />
      </ScrollView>
    </TabScreen>
  );
}
