import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { STORE_STATUSES, type StoreEntitlement } from '@/services/billing';

export type EntitlementStatus = StoreEntitlement['status'] | 'earlyAccess';

/** The last answers of the store and of the early-access flag. Each is cached without changing the other. */
export const entitlementSchema = z.object({
  status: z.enum(STORE_STATUSES).default('none'),
  expiresAtMs: z.int().nullable().default(null),
  productId: z.string().nullable().default(null),
  isEarlyAccess: z.boolean().default(false),
});

export function isSubscribed({ status }: StoreEntitlement): boolean {
  return status === 'trial' || status === 'active';
}

export function isPaymentUnresolved(status: string): status is 'pending' | 'suspended' {
  return status === 'pending' || status === 'suspended';
}

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState: entitlementSchema.parse({}),
  reducers: {
    setEntitlement(state, action: PayloadAction<StoreEntitlement>) {
      state.status = action.payload.status;
      state.expiresAtMs = action.payload.expiresAtMs;
      state.productId = action.payload.productId;
    },
    setEarlyAccess(state, action: PayloadAction<boolean>) {
      state.isEarlyAccess = action.payload;
    },
  },
  selectors: {
    /** The one access check for every premium feature. */
    selectHasPremium: (state) => isSubscribed(state) || state.isEarlyAccess,
    selectStoreEntitlement: (state): StoreEntitlement => state,
    /** A subscription outranks early access, so a paying driver always sees it. */
    selectEntitlementStatus: (state): EntitlementStatus =>
      state.isEarlyAccess && !isSubscribed(state) ? 'earlyAccess' : state.status,
  },
});

export const { setEntitlement, setEarlyAccess } = entitlementSlice.actions;
export const { selectHasPremium, selectStoreEntitlement, selectEntitlementStatus } =
  entitlementSlice.selectors;
