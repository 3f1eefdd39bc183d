import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { getPeriodRange, type DateRange } from '@/units/period';
import type { LocalDate } from '@/units/time';
import { useToday } from './use-now';

/** The route parameters of a list by month. Without `date`, it follows the current month. */
export type MonthParams = { date?: LocalDate } | undefined;

export interface SelectedMonth {
  range: DateRange;
  hasNext: boolean;
  stepMonth: (step: -1 | 1) => void;
}

/** Keeps a list's month in its route parameters, so that a link and the stepper set the same state. */
export function useSelectedMonth(params: MonthParams): SelectedMonth {
  const navigation = useNavigation<NavigationProp<Record<string, MonthParams>>>();
  const today = useToday();
  const range = getPeriodRange('month', params?.date ?? today);

  return {
    range,
    hasNext: range.lastDate < today,
    stepMonth(step) {
      const { firstDate, lastDate } = getPeriodRange('month', range.firstDate, step);
      navigation.setParams({ date: lastDate < today ? firstDate : undefined });
    },
  };
}
