import type { IconName } from '@/components/ui/Icon';
import type { MissingField } from '../report-repository';

export const MISSING_FIELD_ICONS: Record<MissingField, IconName> = {
  address: 'location-outline',
  odometer: 'speedometer-outline',
};
