import type { Connectivity } from '@/services/connectivity';

export interface FakeConnectivity extends Connectivity {}

export function createFakeConnectivity(): FakeConnectivity {
  return {};
}
