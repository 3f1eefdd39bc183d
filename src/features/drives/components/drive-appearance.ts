import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/theme/colors';
import type { DriveCategory } from '../drive';
import type { DriveBadge } from '../format-drive';

export const CATEGORY_APPEARANCE: Record<DriveCategory, { icon: IconName; tone: Tone }> = {
  pickup: { icon: 'bag-handle-outline', tone: 'accent' },
  trip: { icon: 'flag-outline', tone: 'accent' },
  otherBusiness: { icon: 'briefcase-outline', tone: 'accent' },
  personal: { icon: 'person-outline', tone: 'neutral' },
};

export const BADGE_TONES: Record<DriveBadge, Tone> = {
  recording: 'success',
  locating: 'warning',
  edited: 'neutral',
  auto: 'neutral',
  manual: 'neutral',
};
