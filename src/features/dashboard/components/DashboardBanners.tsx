import type { ReactNode } from 'react';
import { useTrackingBanners } from '@/features/tracking/hooks/use-tracking-banners';
import { BannerStack } from './BannerStack';

export function DashboardBanners(): ReactNode {
  return <BannerStack banners={[...useTrackingBanners()]} />;
}
