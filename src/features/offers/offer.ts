import { z } from 'zod';
import { GIG_PLATFORMS } from '@/services/offer-reader';

export const COMPLETE_VERDICTS = ['accept', 'borderline', 'decline'] as const;
export const VERDICTS = [...COMPLETE_VERDICTS, 'incomplete'] as const;
export type Verdict = (typeof VERDICTS)[number];

export const DECISIONS = ['accepted', 'declined', 'unknown'] as const;
export type Decision = (typeof DECISIONS)[number];

/** What an offer is judged against. A per-mile rate has a fraction of a cent if it was typed per kilometer. */
export const offerCriteriaSchema = z.object({
  minPerMileCents: z.number().nonnegative(),
  minPerHourCents: z.int().nonnegative(),
  carCostPerMileCents: z.number().nonnegative(),
});
export type OfferCriteria = z.infer<typeof offerCriteriaSchema>;

/** A stored offer keeps the criteria of its time, so its verdict never changes with the settings. */
export const offerSchema = offerCriteriaSchema.extend({
  id: z.string(),
  platform: z.enum([...GIG_PLATFORMS, 'manual']),
  localDate: z.iso.date(),
  receivedAtMs: z.int(),
  lastSeenAtMs: z.int(),
  payoutCents: z.int().nonnegative().nullable(),
  miles: z.number().nonnegative().nullable(),
  minutes: z.number().nonnegative().nullable(),
  isTimeEstimated: z.boolean(),
  isAddOn: z.boolean(),
  verdict: z.enum(VERDICTS),
  decision: z.enum(DECISIONS),
});
export type Offer = z.infer<typeof offerSchema>;

export type OfferValues = Pick<Offer, 'payoutCents' | 'miles' | 'minutes'>;

/** An offer's values and criteria: all that a result needs, whether or not the offer is stored. */
export type OfferTerms = OfferValues & OfferCriteria & Pick<Offer, 'isTimeEstimated' | 'isAddOn'>;
