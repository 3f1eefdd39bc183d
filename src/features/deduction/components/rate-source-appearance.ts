import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/theme/colors';
import type { RateSource } from '../deduction-rates';

export const RATE_SOURCE_APPEARANCE: Record<RateSource, { icon: IconName; tone: Tone }> = {
  irs: { icon: 'shield-checkmark-outline', tone: 'success' },
  custom: { icon: 'person-outline', tone: 'accent' },
  default: { icon: 'alert-circle-outline', tone: 'warning' },
};
