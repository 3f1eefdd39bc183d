import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { BannerContent } from '@/components/ui/Banner';
import { useReaderState } from '@/features/offers/hooks/use-reader-state';
import { useSetupProgress } from './use-setup-progress';

/** Banners for a stopped offer reader and for optional set-up that the driver skipped. */
export function useSetupBanners(): BannerContent[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const readerState = useReaderState();
  const progress = useSetupProgress();
  const banners: BannerContent[] = [];

  if (readerState === 'disconnected') {
    banners.push({
      key: 'readerStopped',
      icon: 'warning-outline',
      tone: 'warning',
      message: t('reader.states.disconnected.title'),
      actionLabel: t('dashboard.restartReader'),
      onAction: () => navigation.navigate('OfferReader'),
    });
  }
  if (readerState === 'off') {
    banners.push({
      key: 'readerOff',
      icon: 'scan-outline',
      tone: 'accent',
      message: t('dashboard.readerBanner'),
      actionLabel: t('reader.setUp'),
      onAction: () => navigation.navigate('OfferReader'),
    });
  }
  if (progress?.hasOdometer === false) {
    banners.push({
      key: 'odometer',
      icon: 'speedometer-outline',
      tone: 'accent',
      message: t('dashboard.odometerBanner'),
      actionLabel: t('dashboard.addReading'),
      onAction: () => navigation.navigate('ReadingForm', { vehicleId: progress.defaultVehicleId }),
    });
  }
  return banners;
}
