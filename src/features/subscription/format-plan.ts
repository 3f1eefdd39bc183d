import type { TFunction } from 'i18next';
import type { BillingPeriod, Plan } from '@/services/billing';

export function formatBillingPeriod({ count, unit }: BillingPeriod, t: TFunction): string {
  return t(`subscription.durations.${unit}`, { count });
}

/** "per month", or "every 3 months". */
export function formatRecurrence({ count, unit }: BillingPeriod, t: TFunction): string {
  return t(`subscription.recurrences.${unit}`, { count });
}

/** What the driver pays and when, as in "Free for 7 days, then $4.99 per month." */
export function formatCharge({ price, period, trialPeriod }: Plan, t: TFunction): string {
  const values = { price, recurrence: formatRecurrence(period, t) };
  return trialPeriod
    ? t('subscription.plan.trialCharge', { ...values, duration: formatBillingPeriod(trialPeriod, t) })
    : t('subscription.plan.charge', values);
}
