import { useFormatter } from '@/hooks/use-formatter';
import { useNowMs } from '@/hooks/use-now';
import { useAppSelector } from '@/store/hooks';
import { selectEntitlementStatus, selectStoreEntitlement } from '../entitlement-slice';

/** The current status in words. `endDate` is null if the store gave no date, or the cached one has passed. */
export function useStatusText(): { title: string; endDate: string | null } {
  const { t, formatDate } = useFormatter();
  const nowMs = useNowMs();
  const status = useAppSelector(selectEntitlementStatus);
  const { expiresAtMs } = useAppSelector(selectStoreEntitlement);
  const hasEndDate =
    (status === 'trial' || status === 'active') && expiresAtMs !== null && expiresAtMs > nowMs;
  return {
    title: t(`subscription.statuses.${status}`),
    endDate: hasEndDate ? t(`subscription.endDates.${status}`, { date: formatDate(expiresAtMs) }) : null,
  };
}
