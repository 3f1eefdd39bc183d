import { z } from 'zod';
import { GIG_PLATFORMS } from '@/services/offer-reader';

export const EARNING_PLATFORMS = [...GIG_PLATFORMS, 'other'] as const;
export type EarningPlatform = (typeof EARNING_PLATFORMS)[number];

export const earningSchema = z.object({
  id: z.string(),
  localDate: z.iso.date(),
  earnedAtMs: z.int(),
  platform: z.enum(EARNING_PLATFORMS),
  /** Pay before tips. */
  amountCents: z.int().nonnegative(),
  tipsCents: z.int().nonnegative(),
  /** The offer whose payout received this is. */
  offerId: z.string().nullable(),
  note: z.string().nullable(),
});
export type Earning = z.infer<typeof earningSchema>;

export function getTotalCents({
  amountCents,
  tipsCents,
}: Pick<Earning, 'amountCents' | 'tipsCents'>): number {
  return amountCents + tipsCents;
}
