import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import type { RootStack } from '../routes';

export type MoneyParamList = {
  Earnings: { date: string } | undefined;
  EarningForm: { earningId: string } | undefined;
  ExpenseForm: { expenseId: string } | undefined;
};

export function renderMoneyScreens(_Stack: RootStack, _t: TFunction): ReactNode {
  return null;
}
