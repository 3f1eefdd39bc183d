import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { ListCard } from '@/components/ui/Card';
import { LinkRow } from '@/components/ui/ListRow';
import { ScrollScreen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { getTaxYear } from '@/features/deduction/deduction-rates';
import { useRateBanners } from '@/features/deduction/hooks/use-rate-banners';
import { StoreLinks } from '@/features/subscription/components/StoreLinks';
import { SubscriptionRow } from '@/features/subscription/components/SubscriptionRow';
import { useToday } from '@/hooks/use-now';
import { useServices } from '@/services/services-context';
import { DisplaySettings } from '../components/DisplaySettings';

const LINKS = {
  TrackingSettings: 'navigate-outline',
  Vehicles: 'car-outline',
  DeductionRates: 'receipt-outline',
  OfferSettings: 'options-outline',
  OfferReader: 'scan-outline',
  Privacy: 'shield-checkmark-outline',
  Backup: 'download-outline',
  DeleteData: 'trash-outline',
} as const;

function SettingsLink({ route }: { route: keyof typeof LINKS }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <LinkRow
      icon={LINKS[route]}
      tone={route === 'DeleteData' ? 'danger' : 'accent'}
      title={t(`settings.links.${route}.title`)}
      details={[t(`settings.links.${route}.detail`)]}
      onPress={() => navigation.navigate(route)}
    />
  );
}

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { offerReader } = useServices();
  const rateBanners = useRateBanners([getTaxYear(useToday())]);

  return (
    <ScrollScreen>
      <ListCard>
        <SubscriptionRow />
      </ListCard>
      {rateBanners.map((banner) => (
        <Banner key={banner.key} content={banner} />
      ))}
      <SectionHeader title={t('settings.sections.mileage')} />
      <ListCard>
        <SettingsLink route="TrackingSettings" />
        <SettingsLink route="Vehicles" />
        <SettingsLink route="DeductionRates" />
      </ListCard>
      <SectionHeader title={t('tabs.offers')} />
      <ListCard>
        <SettingsLink route="OfferSettings" />
        {offerReader && <SettingsLink route="OfferReader" />}
      </ListCard>
      <SectionHeader title={t('settings.sections.display')} />
      <DisplaySettings />
      <SectionHeader title={t('settings.sections.data')} />
      <ListCard>
        <SettingsLink route="Privacy" />
        <SettingsLink route="Backup" />
        <SettingsLink route="DeleteData" />
      </ListCard>
      <StoreLinks names={['termsUrl', 'privacyUrl']} />
    </ScrollScreen>
  );
}
