import dayjs from 'dayjs';
import type { Database } from '@/database/database';
import { saveEarning } from '@/features/earnings/earning-repository';
import type { Expense, ExpenseCategory } from '@/features/expenses/expense';
import { saveExpense } from '@/features/expenses/expense-repository';
import { getDefaultVehicle } from '@/features/vehicles/vehicle-repository';
import { GIG_PLATFORMS } from '@/services/offer-reader';
import { getLocalDate } from '@/units/time';
import type { Random } from './random';

type Purchase = Pick<Expense, 'category' | 'amountCents' | 'note'>;
type PurchaseRange = [category: ExpenseCategory, minCents: number, maxCents: number, note: string | null];

const BILLS_BY_DAY_OF_MONTH: Record<number, Purchase> = {
  6: { category: 'insurance', amountCents: 14_800, note: null },
  12: { category: 'phone', amountCents: 5500, note: null },
  20: { category: 'carPayment', amountCents: 32_900, note: null },
  26: { category: 'maintenance', amountCents: 6499, note: 'Oil change' },
};

const PURCHASE_RANGES: PurchaseRange[] = [
  ['gas', 2400, 4500, null],
  ['gas', 1500, 3000, null],
  ['tolls', 125, 475, null],
  ['tolls', 250, 700, 'Express lane'],
  ['parking', 150, 600, null],
  ['parking', 400, 1500, 'Airport lot'],
  ['maintenance', 700, 1400, 'Car wash'],
  ['other', 300, 1200, 'Water for riders'],
];

function createPurchase(random: Random): Purchase {
  const [category, minCents, maxCents, note] = random.pickItem(PURCHASE_RANGES);
  return { category, amountCents: random.getInteger(minCents, maxCents), note };
}

export function insertSampleEarnings(database: Database, random: Random, timestampsMs: number[]): void {
  timestampsMs.forEach((earnedAtMs, index) => {
    const platform = random.pickItem(GIG_PLATFORMS);
    const isRide = platform === 'uber' || platform === 'lyft';
    saveEarning(database, {
      id: `sample-earning-${index}`,
      localDate: getLocalDate(earnedAtMs),
      earnedAtMs,
      platform,
      amountCents: isRide ? random.getInteger(700, 2600) : random.getInteger(300, 1100),
      tipsCents: 100 * (isRide ? random.pickItem([0, 0, 3, 5]) : random.getInteger(2, 9)),
      offerId: null,
      note: null,
    });
  });
}

/** The first expense on a bill's day of the month is that bill. `timestampsMs` is ascending. */
export function insertSampleExpenses(database: Database, random: Random, timestampsMs: number[]): void {
  const vehicleId = getDefaultVehicle(database).id;
  const localDates = timestampsMs.map(getLocalDate);
  timestampsMs.forEach((spentAtMs, index) => {
    const localDate = localDates[index]!;
    const isFirstOfDay = localDate !== localDates[index - 1];
    const bill = isFirstOfDay ? BILLS_BY_DAY_OF_MONTH[dayjs(spentAtMs).date()] : undefined;
    const purchase = bill ?? createPurchase(random);
    saveExpense(database, {
      ...purchase,
      id: `sample-expense-${index}`,
      localDate,
      spentAtMs,
      vehicleId: purchase.category === 'phone' ? null : vehicleId,
    });
  });
}
