import type { ReactNode } from 'react';
import { useExportBanners } from '@/features/backup/hooks/use-export-banners';
import { useTrackingBanners } from '@/features/tracking/hooks/use-tracking-banners';
import { useSetupBanners } from '../hooks/use-setup-banners';
import { BannerStack } from './BannerStack';

export function DashboardBanners(): ReactNode {
  return <BannerStack banners={[...useTrackingBanners(), ...useSetupBanners(), ...useExportBanners()]} />;
}
