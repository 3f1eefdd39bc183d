import type { Connectivity } from '@/services/connectivity';
import type { FakeGeocoder } from './fake-geocoder';
import { createObservable, type Observable } from './observable';

export interface FakeConnectivity extends Connectivity {
  /** Change it with `setOnline`. */
  isOnline: Observable<boolean>;
}

export function createFakeConnectivity(): FakeConnectivity {
  const isOnline = createObservable(true);
  return {
    isOnline,
    subscribeToReconnect: (listener) => isOnline.subscribe(() => isOnline.get() && listener()),
  };
}

/** Switches the phone's network, which also decides whether the geocoder can be reached. */
export function setOnline(
  { connectivity, geocoder }: { connectivity: FakeConnectivity; geocoder: FakeGeocoder | null },
  isOnline: boolean,
): void {
  geocoder?.isReachable.set(isOnline);
  connectivity.isOnline.set(isOnline);
}
