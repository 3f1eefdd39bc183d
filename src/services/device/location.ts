import type { LocationService } from '../location';

export function createDeviceLocation(): LocationService {
  return {};
}
