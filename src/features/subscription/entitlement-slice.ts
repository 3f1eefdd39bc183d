import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

export const ENTITLEMENT_STATUSES = ['none', 'trial', 'active', 'expired', 'earlyAccess'] as const;
export type EntitlementStatus = (typeof ENTITLEMENT_STATUSES)[number];

const PREMIUM_STATUSES: readonly EntitlementStatus[] = ['trial', 'active', 'earlyAccess'];

export const entitlementSchema = z.object({
  status: z.enum(ENTITLEMENT_STATUSES).default('none'),
  expiresAtMs: z.int().nullable().default(null),
  productId: z.string().nullable().default(null),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState: entitlementSchema.parse({}),
  reducers: {
    setEntitlement: (_state, action: PayloadAction<Entitlement>) => action.payload,
  },
  selectors: {
    /** The one access check for every premium feature. */
    selectHasPremium: (state) => PREMIUM_STATUSES.includes(state.status),
  },
});

export const { setEntitlement } = entitlementSlice.actions;
export const { selectHasPremium } = entitlementSlice.selectors;
