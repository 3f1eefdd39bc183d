import type { LocationService } from '@/services/location';

export interface FakeLocationService extends LocationService {}

export function createFakeLocation(): FakeLocationService {
  return {};
}
