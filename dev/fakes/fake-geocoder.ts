import type { Geocoder } from '@/services/geocoder';

export interface FakeGeocoder extends Geocoder {}

export function createFakeGeocoder(): FakeGeocoder {
  return {};
}
