import { screen } from '@testing-library/react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import type { Earning } from '@/features/earnings/earning';
import type { Expense } from '@/features/expenses/expense';
import { runAndSettle } from './render-app';

const MORNING_MS = new Date(2027, 0, 10, 9).getTime();

export function buildEarning(overrides: Partial<Earning> = {}): Earning {
  return {
    id: 'earning',
    localDate: '2027-01-10',
    earnedAtMs: MORNING_MS,
    platform: 'lyft',
    amountCents: 2000,
    tipsCents: 500,
    offerId: null,
    note: null,
    ...overrides,
  };
}

export function buildExpense(overrides: Partial<Expense> = {}): Expense {
  return {
    id: 'expense',
    localDate: '2027-01-10',
    spentAtMs: MORNING_MS,
    category: 'gas',
    amountCents: 4000,
    vehicleId: null,
    note: null,
    ...overrides,
  };
}

/** Completes a swipe on the first row. The browser tests perform the gesture itself. */
export function swipeFirstRow() {
  const [row] = screen.UNSAFE_getAllByType(Swipeable);
  return runAndSettle(() => row!.props.onSwipeableOpen());
}
