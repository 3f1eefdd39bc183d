import { getStoredState, KEY_PREFIX, type Storage } from 'redux-persist';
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
import { StartupError } from './startup-error';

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

const versionSchema = z.object({ _persist: z.object({ version: z.int() }) });

/** Resolves to undefined after a fresh install, and to an empty object if the stored text cannot be parsed. */
async function readStoredSlices(storage: Storage): Promise<object | undefined> {
  const text: unknown = await storage.getItem(KEY_PREFIX + STORAGE_KEY).catch((error: unknown) => {
    throw new StartupError('unreadableSettings', error);
  });
  // With the text already read, a rejection here can only be a parse error.
  return getStoredState({ key: STORAGE_KEY, storage: { ...storage, getItem: async () => text } }).catch(
    () => ({}),
  );
}

/**
 * Rejects if the stored state is unreadable, invalid or from a newer version. redux-persist would
 * overwrite it with defaults in those cases, so it is read here before the store exists.
 */
export async function readStoredState(
  storage: Storage,
  deviceLanguage: Language,
  resetsInvalidSettings: boolean,
): Promise<StoredState> {
  const initialSlices = { preferences: { language: deviceLanguage } };
  const slices = await readStoredSlices(storage);
  if (!slices) return storedStateSchema.parse(initialSlices);

  const header = versionSchema.safeParse(slices);
  const version = header.data?._persist.version ?? STATE_VERSION;
  if (version > STATE_VERSION) throw new StartupError('newerVersion', `Stored state has version ${version}`);
  const result = storedStateSchema.safeParse(slices);
  if (header.success && result.success) return result.data;
  if (!resetsInvalidSettings) throw new StartupError('invalidSettings', header.error ?? result.error);

  const invalidNames = result.error?.issues.map(({ path }) => path[0]) ?? [];
  const validSlices = Object.entries(slices).filter(([name]) => !invalidNames.includes(name));
  return storedStateSchema.parse({
    ...initialSlices,
    // Onboarding would replace the vehicle's first odometer reading.
    onboarding: { isComplete: true },
    ...Object.fromEntries(validSlices),
  });
}
