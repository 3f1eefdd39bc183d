import type { IconName } from '@/components/ui/Icon';
import type { ColorName } from '@/theme/colors';
import type { EarningPlatform } from '../earning';

export const PLATFORM_APPEARANCE: Record<EarningPlatform, { icon: IconName; color: ColorName }> = {
  uber: { icon: 'car-outline', color: 'chartBlue' },
  lyft: { icon: 'car-outline', color: 'chartPurple' },
  doordash: { icon: 'bag-handle-outline', color: 'chartPink' },
  ubereats: { icon: 'bag-handle-outline', color: 'chartTeal' },
  grubhub: { icon: 'bag-handle-outline', color: 'chartOrange' },
  other: { icon: 'cash-outline', color: 'chartGray' },
};
