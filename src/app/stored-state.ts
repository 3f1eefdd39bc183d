import { getStoredState, type Storage } from 'redux-persist';
import { z } from 'zod';
import { backupStateSchema } from '@/features/backup/backup-slice';
import { dashboardStateSchema } from '@/features/dashboard/dashboard-slice';
import { deductionSettingsSchema } from '@/features/deduction/deduction-slice';
import { offerSettingsSchema } from '@/features/offers/offer-settings-slice';
import { onboardingStateSchema } from '@/features/onboarding/onboarding-slice';
import { entitlementSchema } from '@/features/subscription/entitlement-slice';
import { trackingSettingsSchema } from '@/features/tracking/tracking-slice';
import type { Language } from '@/i18n/languages';
import { preferencesSchema } from '@/store/preferences-slice';

export const STORAGE_KEY = 'state';
export const STATE_VERSION = 1;

/** The persisted slices. A slice or field that a stored state lacks takes its default. */
export const storedStateSchema = z.object({
  preferences: preferencesSchema.prefault({}),
  offerSettings: offerSettingsSchema.prefault({}),
  deduction: deductionSettingsSchema.prefault({}),
  tracking: trackingSettingsSchema.prefault({}),
  backup: backupStateSchema.prefault({}),
  dashboard: dashboardStateSchema.prefault({}),
  onboarding: onboardingStateSchema.prefault({}),
  entitlement: entitlementSchema.prefault({}),
});
export type StoredState = z.infer<typeof storedStateSchema>;

const versionSchema = z.object({ _persist: z.object({ version: z.literal(STATE_VERSION) }) });

/**
 * Rejects if the stored state is unreadable, invalid or from a newer version. redux-persist would
 * overwrite it with defaults in those cases, so it is read here before the store exists.
 */
export async function readStoredState(storage: Storage, deviceLanguage: Language): Promise<StoredState> {
  const storedState = await getStoredState({ key: STORAGE_KEY, storage });
  if (!storedState) return storedStateSchema.parse({ preferences: { language: deviceLanguage } });
  versionSchema.parse(storedState);
  return storedStateSchema.parse(storedState);
}
