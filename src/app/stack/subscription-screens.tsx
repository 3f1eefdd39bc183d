import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { Paywall } from '@/features/subscription/components/Paywall';
import type { RootStack } from '../routes';

export type SubscriptionParamList = {
  Paywall: undefined;
};

export function renderSubscriptionScreens(Stack: RootStack, t: TFunction): ReactNode {
  return <Stack.Screen name="Paywall" component={Paywall} options={{ title: t('subscription.title') }} />;
}
