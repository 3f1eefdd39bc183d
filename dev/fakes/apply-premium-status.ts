import {
  setEarlyAccess,
  setEntitlement,
  type EntitlementStatus,
} from '@/features/subscription/entitlement-slice';
import type { AppDispatch } from '@/store/types';
import type { FakeServices } from './create-fake-services';
import { buildStoreEntitlement } from './fake-billing';

/** Sets the fakes and the app's cache together, so `status` applies at once and survives a refresh. */
export function applyPremiumStatus(
  services: FakeServices,
  dispatch: AppDispatch,
  status: EntitlementStatus,
): void {
  const isEarlyAccess = status === 'earlyAccess';
  const entitlement = buildStoreEntitlement(isEarlyAccess ? 'none' : status);
  dispatch(setEarlyAccess(isEarlyAccess));
  dispatch(setEntitlement(entitlement));
  services.earlyAccessFlag.response.set(isEarlyAccess ? 'on' : 'off');
  services.billing.entitlement.set(entitlement);
}
