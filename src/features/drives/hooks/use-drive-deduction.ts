import { computeDeduction } from '@/features/deduction/compute-deduction';
import { selectCustomRates } from '@/features/deduction/deduction-slice';
import { useAppSelector } from '@/store/hooks';
import type { Drive } from '../drive';

/** The deduction for one drive in cents, or null for a personal drive. */
export function useDriveDeductionCents({ localDate, category, distanceMiles }: Drive): number | null {
  const customRates = useAppSelector(selectCustomRates);
  if (category === 'personal') return null;
  return computeDeduction([{ localDate, category, miles: distanceMiles }], customRates).totalCents;
}
