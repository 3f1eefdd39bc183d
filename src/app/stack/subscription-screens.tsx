import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { PaywallScreen } from '@/features/subscription/screens/PaywallScreen';
import type { RootStack } from '../routes';

export type SubscriptionParamList = {
  Paywall: undefined;
};

export function renderSubscriptionScreens(Stack: RootStack, t: TFunction): ReactNode {
  return (
    <Stack.Screen name="Paywall" component={PaywallScreen} options={{ title: t('subscription.title') }} />
  );
}
