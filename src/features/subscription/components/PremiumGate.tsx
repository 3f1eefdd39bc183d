import type { ReactNode } from 'react';
import { useAppSelector } from '@/store/hooks';
import { selectHasPremium } from '../entitlement-slice';
import { Paywall } from './Paywall';

/** Wraps a premium screen's body. The paywall takes its position, so a purchase ends on the feature. */
export function PremiumGate({ children }: { children: ReactNode }): ReactNode {
  return useAppSelector(selectHasPremium) ? children : <Paywall />;
}
