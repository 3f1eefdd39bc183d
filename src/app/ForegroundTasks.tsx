import { useAddressLookups } from '@/features/addresses/use-address-lookups';
import { useEntitlementRefresh } from '@/features/subscription/hooks/use-entitlement-refresh';
import { useTrackingLifecycle } from '@/features/tracking/hooks/use-tracking-lifecycle';

/** Work that runs while the app is open, whichever screen shows. */
export function ForegroundTasks(): null {
  useTrackingLifecycle();
  useAddressLookups();
  useEntitlementRefresh();
  return null;
}
