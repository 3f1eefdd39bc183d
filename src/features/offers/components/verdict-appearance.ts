import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/theme/colors';
import type { Verdict } from '../offer';

export const VERDICT_APPEARANCE: Record<Verdict, { icon: IconName; tone: Tone }> = {
  accept: { icon: 'checkmark-circle', tone: 'success' },
  borderline: { icon: 'alert-circle', tone: 'warning' },
  decline: { icon: 'close-circle', tone: 'danger' },
  incomplete: { icon: 'help-circle', tone: 'neutral' },
};
