import type { Geocoder } from '../geocoder';

export function createDeviceGeocoder(): Geocoder {
  return {};
}
