import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import type { RootStack } from '../routes';

export type DeductionParamList = {
  DeductionRates: undefined;
  YearRates: { year: string };
};

export function renderDeductionScreens(_Stack: RootStack, _t: TFunction): ReactNode {
  return null;
}
