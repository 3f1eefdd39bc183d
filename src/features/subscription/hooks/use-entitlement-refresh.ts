import { useEffect } from 'react';
import { useOnResume } from '@/hooks/use-on-resume';
import { useServices } from '@/services/services-context';
import { useAppDispatch } from '@/store/hooks';
import { refreshEntitlement } from '../refresh-entitlement';

/** Refreshes the entitlement at launch, on each resume, and when the store reports a change. */
export function useEntitlementRefresh(): void {
  const dispatch = useAppDispatch();
  const { billing } = useServices();

  useOnResume(() => dispatch(refreshEntitlement()));
  useEffect(() => {
    const subscription = billing.addChangeListener(() => void dispatch(refreshEntitlement()));
    return () => subscription.remove();
  }, [billing, dispatch]);
}
