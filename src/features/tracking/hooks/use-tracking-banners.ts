import type { BannerContent } from '@/components/ui/Banner';

export function useTrackingBanners(): BannerContent[] {
  return [];
}
