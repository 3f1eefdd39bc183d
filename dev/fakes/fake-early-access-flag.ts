import type { EarlyAccessFlag } from '@/services/early-access-flag';

export interface FakeEarlyAccessFlag extends EarlyAccessFlag {}

export function createFakeEarlyAccessFlag(): FakeEarlyAccessFlag {
  return {};
}
