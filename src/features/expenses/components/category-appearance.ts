import type { IconName } from '@/components/ui/Icon';
import type { ColorName } from '@/theme/colors';
import type { ExpenseCategory } from '../expense';

export const CATEGORY_APPEARANCE: Record<ExpenseCategory, { icon: IconName; color: ColorName }> = {
  gas: { icon: 'water-outline', color: 'chartBlue' },
  maintenance: { icon: 'construct-outline', color: 'chartPurple' },
  insurance: { icon: 'shield-checkmark-outline', color: 'chartTeal' },
  carPayment: { icon: 'card-outline', color: 'chartOrange' },
  parking: { icon: 'business-outline', color: 'chartPink' },
  tolls: { icon: 'ticket-outline', color: 'chartYellow' },
  phone: { icon: 'phone-portrait-outline', color: 'chartGreen' },
  other: { icon: 'pricetag-outline', color: 'chartGray' },
};
