import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useAppSelector } from '@/store/hooks';
import { Paywall } from '../components/Paywall';
import { SubscriptionStatus } from '../components/SubscriptionStatus';
import { selectHasPremium } from '../entitlement-slice';

/** Shows the status with access and the offer without it. Gaining access returns to the previous screen. */
export function PaywallScreen(): ReactNode {
  const navigation = useNavigation();
  const hasPremium = useAppSelector(selectHasPremium);
  const [hadPremiumOnOpen] = useState(hasPremium);
  const shouldLeave = useIsFocused() && hasPremium && !hadPremiumOnOpen;

  useEffect(() => {
    if (shouldLeave) navigation.goBack();
  }, [shouldLeave, navigation]);

  return hasPremium ? <SubscriptionStatus /> : <Paywall />;
}
