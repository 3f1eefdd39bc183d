import { z } from 'zod';
import { getOfferEarning, saveEarning } from '@/features/earnings/earning-repository';
import { createMoneySchema } from '@/forms/field-schemas';
import type { Formatter } from '@/i18n/formatter';
import type { Services } from '@/services/services';
import type { Offer } from './offer';
import { updateOffer } from './offer-repository';

export interface ReceivedPayout {
  /** Includes `tipsCents`. */
  totalCents: number;
  tipsCents: number;
}

export type PayoutInput = Record<keyof ReceivedPayout, string>;

export function formatPayoutInput(
  payout: ReceivedPayout | null,
  { formatMoneyInput }: Formatter,
): PayoutInput {
  return {
    totalCents: formatMoneyInput(payout && payout.totalCents),
    tipsCents: formatMoneyInput(payout?.tipsCents || null),
  };
}

/** An empty total gives null, which clears a stored payout. Without one to clear, the total is required. */
export function createPayoutFormSchema(
  hasStoredPayout: boolean,
  formatter: Formatter,
): z.ZodType<ReceivedPayout | null, PayoutInput> {
  const { t } = formatter;
  const amount = createMoneySchema(formatter);
  return z
    .object({
      totalCents: amount.refine((cents) => hasStoredPayout || cents !== null, t('validation.amountRequired')),
      tipsCents: amount.transform((cents) => cents ?? 0),
    })
    .refine(({ totalCents, tipsCents }) => totalCents === null || tipsCents <= totalCents, {
      path: ['tipsCents'],
      message: t('offers.detail.tipsExceedPayout'),
    })
    .transform(({ totalCents, tipsCents }) => (totalCents === null ? null : { totalCents, tipsCents }));
}

/**
 * Creates or updates `offer`'s one earning. An update keeps the earning's platform, note and drive links. A
 * first payout marks an offer with no decision as accepted. Call it inside a transaction.
 */
export function saveReceivedPayout(
  { database, createId }: Pick<Services, 'database' | 'createId'>,
  offer: Offer,
  { totalCents, tipsCents }: ReceivedPayout,
): void {
  const storedEarning = getOfferEarning(database, offer.id);
  const earning = storedEarning ?? {
    id: createId(),
    localDate: offer.localDate,
    earnedAtMs: offer.receivedAtMs,
    platform: offer.platform === 'manual' ? 'other' : offer.platform,
    offerId: offer.id,
    note: null,
  };
  saveEarning(database, { ...earning, amountCents: totalCents - tipsCents, tipsCents });
  if (!storedEarning && offer.decision === 'unknown')
    updateOffer(database, offer.id, { decision: 'accepted' });
}
