import type { ReactNode } from 'react';
import { useExportBanners } from '@/features/backup/hooks/use-export-banners';
import { useTrackingBanners } from '@/features/tracking/hooks/use-tracking-banners';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { dismissBanner, selectDismissedBannerKeys } from '../dashboard-slice';
import { useSetupBanners } from '../hooks/use-setup-banners';
import { BannerStack } from './BannerStack';

/** Set-up that the app works without, so the driver can dismiss its banner for good. */
const OPTIONAL_BANNER_KEYS = ['tracking-notificationsOff', 'readerOff', 'odometer'];

export function DashboardBanners(): ReactNode {
  const dispatch = useAppDispatch();
  const dismissedKeys = useAppSelector(selectDismissedBannerKeys);
  const banners = [...useTrackingBanners(), ...useSetupBanners(), ...useExportBanners()]
    .filter(({ key }) => !dismissedKeys.includes(key))
    .map((banner) =>
      OPTIONAL_BANNER_KEYS.includes(banner.key)
        ? { ...banner, onDismiss: () => dispatch(dismissBanner(banner.key)) }
        : banner,
    );
  return <BannerStack banners={banners} />;
}
