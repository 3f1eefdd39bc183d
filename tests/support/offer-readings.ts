import { recordOfferReading } from '@/features/offers/record-offer-reading';
import type { OfferReading } from '@/services/offer-reader';
import type { TestRuntime } from './start-runtime';

export function buildReading(overrides: Partial<OfferReading> = {}): OfferReading {
  return {
    readingId: 1,
    seenAtMs: Date.now(),
    platform: 'doordash',
    payoutCents: 1200,
    miles: 8,
    minutes: 20,
    isTimeEstimated: false,
    isAddOn: false,
    ...overrides,
  };
}

export function sendReading({ runtime }: TestRuntime, overrides: Partial<OfferReading> = {}) {
  return runtime.runTask(recordOfferReading(buildReading(overrides)));
}
