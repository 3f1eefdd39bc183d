import type { Database } from '@/database/database';
import { formatCoordinates } from '@/features/drives/format-coordinates';
import type { Geocoder } from '@/services/geocoder';
import { selectLanguage } from '@/store/preferences-slice';
import { recordsApi } from '@/store/records-api';
import type { AppThunk } from '@/store/types';
import { MS_PER_SECOND } from '@/units/time';
import { getNextDueAddress, scheduleRetry } from './address-queue';
import { isStillPending, saveAddress, type PendingAddress } from './address-repository';

const MAX_LOOKUPS_PER_RUN = 10;
/** No lookup starts later in a run, so that its 10 s timeout ends within a background task's 15 s. */
const LOOKUP_START_WINDOW_MS = 3 * MS_PER_SECOND;

const databasesWithActiveRun = new WeakSet<Database>();

/** Resolves to whether an address was saved. */
async function lookUpAddress(
  database: Database,
  geocoder: Geocoder,
  pending: PendingAddress,
  language: string,
): Promise<boolean> {
  const { lat, lon } = pending;
  try {
    const address = await geocoder.reverse(lat, lon, language);
    if (!isStillPending(database, pending)) return false;
    // With no result, the coordinates become the address, so that the endpoint is no longer pending.
    saveAddress(database, pending, address ?? formatCoordinates(lat, lon));
    return true;
  } catch (error) {
    if (isStillPending(database, pending)) scheduleRetry(database, pending, error, Date.now());
    return false;
  }
}

/** Looks up the addresses that are due, one at a time. Never rejects, and returns at once during another run. */
export function resolvePendingAddresses(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { database, geocoder }) => {
    if (!geocoder || databasesWithActiveRun.has(database)) return;
    databasesWithActiveRun.add(database);
    const deadlineMs = Date.now() + LOOKUP_START_WINDOW_MS;
    let savedCount = 0;
    try {
      for (let count = 0; count < MAX_LOOKUPS_PER_RUN && Date.now() < deadlineMs; count += 1) {
        const pending = getNextDueAddress(database, Date.now());
        if (!pending) break;
        if (await lookUpAddress(database, geocoder, pending, selectLanguage(getState()))) savedCount += 1;
      }
    } catch {
      // A database error must not fail the tracker's task. The endpoint stays pending for the next run.
    }
    databasesWithActiveRun.delete(database);
    if (savedCount > 0) dispatch(recordsApi.util.invalidateTags(['Drive']));
  };
}
