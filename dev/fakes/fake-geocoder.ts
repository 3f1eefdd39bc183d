import { HttpStatusError } from '@/services/fetch-json';
import type { Geocoder } from '@/services/geocoder';
import { MS_PER_SECOND } from '@/units/time';
import { createObservable, type Observable } from './observable';

export const GEOCODER_RESPONSES = ['address', 'no result', 'server error', 'timeout'] as const;
export type GeocoderResponse = (typeof GEOCODER_RESPONSES)[number];

const TIMEOUT_MS = 10 * MS_PER_SECOND;
const STREETS = ['Tindle Rd', 'Colter Way', 'Orrin Pkwy', 'Verro St', 'Ansel Ct', 'Hask Ave'];

export interface FakeGeocoder extends Geocoder {
  isReachable: Observable<boolean>;
  response: Observable<GeocoderResponse>;
}

/** An invented address that is always the same for the same coordinates. */
function createAddress(lat: number, lon: number): string {
  const hash = Math.round((Math.abs(lat) + Math.abs(lon)) * 10_000);
  return `${100 + (hash % 899)} ${STREETS[hash % STREETS.length]}, Austin, TX`;
}

export function createFakeGeocoder(): FakeGeocoder {
  const isReachable = createObservable(true);
  const response = createObservable<GeocoderResponse>('address');
  return {
    isReachable,
    response,
    async reverse(lat, lon) {
      if (!isReachable.get()) throw new TypeError('Network request failed');
      switch (response.get()) {
        case 'address':
          return createAddress(lat, lon);
        case 'no result':
          return null;
        case 'server error':
          throw new HttpStatusError(500);
        case 'timeout':
          await new Promise((resolve) => setTimeout(resolve, TIMEOUT_MS));
          throw new Error(`Request timed out after ${TIMEOUT_MS} ms`);
      }
    },
  };
}
