import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { DeductionRatesScreen } from '@/features/deduction/screens/DeductionRatesScreen';
import { YearRatesScreen } from '@/features/deduction/screens/YearRatesScreen';
import type { RootStack } from '../routes';

export type DeductionParamList = {
  DeductionRates: undefined;
  YearRates: { year: string };
};

export function renderDeductionScreens(Stack: RootStack, t: TFunction): ReactNode {
  return (
    <>
      <Stack.Screen
        name="DeductionRates"
        component={DeductionRatesScreen}
        options={{ title: t('deduction.title') }}
      />
      <Stack.Screen
        name="YearRates"
        component={YearRatesScreen}
        options={({ route }) => ({ title: t('deduction.form.title', { year: route.params.year }) })}
      />
    </>
  );
}
