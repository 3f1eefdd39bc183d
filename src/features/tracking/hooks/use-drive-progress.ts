import { computeDeduction } from '@/features/deduction/compute-deduction';
import { selectCustomRates } from '@/features/deduction/deduction-slice';
import type { Drive } from '@/features/drives/drive';
import { useFormatter } from '@/hooks/use-formatter';
import { useAppSelector } from '@/store/hooks';

/** The live distance of `drive` and what it is worth, as text. */
export function useDriveProgress({ localDate, category, distanceMiles }: Drive): {
  distance: string;
  value: string;
} {
  const { t, formatDistance, formatMoney } = useFormatter();
  const customRates = useAppSelector(selectCustomRates);
  const { totalCents } = computeDeduction([{ localDate, category, miles: distanceMiles }], customRates);
  return {
    distance: formatDistance(distanceMiles),
    value:
      category === 'personal'
        ? t('modes.personal')
        : t('tracking.deduction', { amount: formatMoney(totalCents) }),
  };
}
