import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import type { RootStack } from '../routes';

export type SubscriptionParamList = {
  Paywall: undefined;
};

export function renderSubscriptionScreens(_Stack: RootStack, _t: TFunction): ReactNode {
  return null;
}
