import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { IconButton } from '@/components/ui/Button';
import { screenStyles, TabScreen } from '@/components/ui/Screen';
import { TrackingCard } from '@/features/tracking/components/TrackingCard';
import { DashboardBanners } from '../components/DashboardBanners';
import { DashboardSummaryCard } from '../components/DashboardSummaryCard';
import { NoDrivesNotice } from '../components/NoDrivesNotice';
import { RecentOffers } from '../components/RecentOffers';
import { Shortcuts } from '../components/Shortcuts';

export function DashboardScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <TabScreen
      title={t('common.appName')}
      actions={
        <>
          <IconButton
            icon="calculator-outline"
            label={t('offers.check.title')}
            onPress={() => navigation.navigate('CheckOffer')}
          />
          <IconButton
            icon="settings-outline"
            label={t('settings.title')}
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }
    >
      <ScrollView contentContainerStyle={screenStyles.content}>
        <DashboardSummaryCard />
        <TrackingCard>
          <NoDrivesNotice />
        </TrackingCard>
        <DashboardBanners />
        <Shortcuts />
        <RecentOffers />
      </ScrollView>
    </TabScreen>
  );
}
