import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/theme/colors';
import type { TrackingStatus } from '../tracking-status';

export const STATUS_APPEARANCE: Record<TrackingStatus | 'loading', { icon: IconName; tone: Tone }> = {
  loading: { icon: 'navigate-outline', tone: 'neutral' },
  recording: { icon: 'radio-button-on', tone: 'success' },
  waiting: { icon: 'navigate', tone: 'success' },
  off: { icon: 'moon-outline', tone: 'neutral' },
  manualOnly: { icon: 'hand-left-outline', tone: 'neutral' },
  noLocation: { icon: 'location-outline', tone: 'danger' },
  noSignal: { icon: 'cellular-outline', tone: 'warning' },
  cannotSave: { icon: 'alert-circle-outline', tone: 'danger' },
  stopped: { icon: 'alert-circle-outline', tone: 'danger' },
};
