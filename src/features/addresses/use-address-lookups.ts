import { useEffect } from 'react';
import { useOnResume } from '@/hooks/use-on-resume';
import { useServices } from '@/services/services-context';
import { useAppDispatch } from '@/store/hooks';
import { MS_PER_SECOND } from '@/units/time';
import { clearFailures } from './address-repository';
import { resolvePendingAddresses } from './resolve-pending-addresses';

/** Polling finds both due retries and new endpoints. With nothing due, a run is three index lookups. */
const POLL_INTERVAL_MS = 3 * MS_PER_SECOND;

/** Runs the address queue while the app is open. In the background, each GPS batch runs it instead. */
export function useAddressLookups(): void {
  const dispatch = useAppDispatch();
  const { connectivity, database, geocoder } = useServices();

  useOnResume(() => dispatch(resolvePendingAddresses()));

  useEffect(() => {
    if (!geocoder) return;
    const timer = setInterval(() => void dispatch(resolvePendingAddresses()), POLL_INTERVAL_MS);
    const unsubscribe = connectivity.subscribeToReconnect(() => {
      try {
        clearFailures(database);
      } catch {
        // Storage is full. Each endpoint is still retried at its stored time.
      }
      void dispatch(resolvePendingAddresses());
    });
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [connectivity, database, dispatch, geocoder]);
}
