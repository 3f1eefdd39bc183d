import type { Database } from '@/database/database';
import { createOffer } from '@/features/offers/create-offer';
import { DECISIONS } from '@/features/offers/offer';
import { saveOffer } from '@/features/offers/offer-repository';
import { DEFAULT_CRITERIA } from '@/features/offers/offer-settings-slice';
import { GIG_PLATFORMS, type OfferReading } from '@/services/offer-reader';
import type { Random } from './random';

export type SampleReading = Omit<OfferReading, 'readingId' | 'seenAtMs'>;

const STATED = { isTimeEstimated: false, isAddOn: false };

export const SAMPLE_READINGS: Record<string, SampleReading> = {
  'Good delivery': { ...STATED, platform: 'doordash', payoutCents: 1200, miles: 8, minutes: 20 },
  'Long ride': { ...STATED, platform: 'lyft', payoutCents: 1438, miles: 15.2, minutes: 30 },
  'Deadline only': {
    ...STATED,
    platform: 'doordash',
    payoutCents: 500,
    miles: 9,
    minutes: 30,
    isTimeEstimated: true,
  },
  'No time shown': { ...STATED, platform: 'grubhub', payoutCents: 728, miles: 3.1, minutes: null },
  'Add-on': { ...STATED, platform: 'ubereats', payoutCents: 615, miles: 2.7, minutes: 13, isAddOn: true },
  'Hourly pay': {
    ...STATED,
    platform: 'doordash',
    payoutCents: null,
    miles: 5.2,
    minutes: 29,
    isTimeEstimated: true,
  },
};

export function stampReading(reading: SampleReading, seenAtMs: number = Date.now()): OfferReading {
  return { ...reading, readingId: seenAtMs, seenAtMs };
}

export function createRandomReading(random: Random): SampleReading {
  const platform = random.pickItem(GIG_PLATFORMS);
  const miles = random.getInteger(12, 160) / 10;
  return {
    platform,
    payoutCents: Math.round(200 + miles * random.getNumber(35, 160)),
    miles,
    minutes: Math.round(7 + miles * random.getNumber(1.6, 3.2)),
    isTimeEstimated: platform === 'grubhub',
    isAddOn: random.getInteger(0, 12) === 0,
  };
}

export function insertSampleOffers(database: Database, random: Random, timestampsMs: number[]): void {
  timestampsMs.forEach((seenAtMs, index) => {
    const offer = createOffer(
      `sample-offer-${index}`,
      { ...createRandomReading(random), seenAtMs },
      DEFAULT_CRITERIA,
    );
    saveOffer(database, { ...offer, decision: random.pickItem(DECISIONS) });
  });
}
