import type { Billing } from '@/services/billing';

export interface FakeBilling extends Billing {}

export function createFakeBilling(): FakeBilling {
  return {};
}
