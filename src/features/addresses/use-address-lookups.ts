import { useEffect } from 'react';
import { useOnResume } from '@/hooks/use-on-resume';
import { useServices } from '@/services/services-context';
import { useAppDispatch } from '@/store/hooks';
import { MS_PER_SECOND } from '@/units/time';
import { useHasPendingAddressQuery } from './address-api';
import { clearFailures } from './address-repository';
import { resolvePendingAddresses } from './resolve-pending-addresses';

/** While an address is pending, polling finds the retries that have become due. */
const POLL_INTERVAL_MS = 3 * MS_PER_SECOND;

/** Runs the address queue while the app is open. In the background, each GPS batch runs it instead. */
export function useAddressLookups(): void {
  const dispatch = useAppDispatch();
  const { connectivity, database, geocoder } = useServices();
  const { data: hasPendingAddress } = useHasPendingAddressQuery(undefined, { skip: !geocoder });

  useOnResume(() => dispatch(resolvePendingAddresses()));

  useEffect(() => {
    if (!hasPendingAddress) return;
    void dispatch(resolvePendingAddresses());
    const timer = setInterval(() => void dispatch(resolvePendingAddresses()), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [dispatch, hasPendingAddress]);

  useEffect(() => {
    if (!geocoder) return;
    return connectivity.subscribeToReconnect(() => {
      try {
        clearFailures(database);
      } catch {
        // Storage is full. Each endpoint is still retried at its stored time.
      }
      void dispatch(resolvePendingAddresses());
    });
  }, [connectivity, database, dispatch, geocoder]);
}
