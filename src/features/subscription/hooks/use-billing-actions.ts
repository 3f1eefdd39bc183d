import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnackbar } from '@/components/ui/Snackbar';
import { getBillingFailure, type BillingFailure } from '@/services/billing';
import { useServices } from '@/services/services-context';
import { useAppDispatch } from '@/store/hooks';
import { isPaymentUnresolved, isSubscribed } from '../entitlement-slice';
import { cacheStoreEntitlement } from '../refresh-entitlement';

export type BillingAction = 'startTrial' | 'subscribe' | 'restore';
export type NoticeKind =
  Exclude<BillingFailure, 'cancelled'> | 'pending' | 'suspended' | 'nothingToRestore' | 'restoreIncomplete';

export interface BillingActions {
  runningAction: BillingAction | null;
  /** Why the last action gave no access. Null after a success or a cancelled purchase. */
  notice: NoticeKind | null;
  /** A call made while another runs is ignored. */
  runAction(action: BillingAction): Promise<void>;
}

export function useBillingActions(): BillingActions {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const { billing, haptics } = useServices();
  const isRunning = useRef(false);
  const [runningAction, setRunningAction] = useState<BillingAction | null>(null);
  const [notice, setNotice] = useState<NoticeKind | null>(null);

  async function runAction(action: BillingAction): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setRunningAction(action);
    setNotice(null);
    try {
      const entitlement = await billing[action]();
      dispatch(cacheStoreEntitlement(entitlement));
      if (isSubscribed(entitlement)) {
        haptics.playLightImpact();
        showSnackbar({ message: t(action === 'restore' ? 'subscription.restored' : 'subscription.welcome') });
      } else if (isPaymentUnresolved(entitlement.status)) {
        setNotice(entitlement.status);
      } else {
        setNotice(action === 'restore' ? 'nothingToRestore' : 'unknown');
      }
    } catch (error) {
      const failure = getBillingFailure(error);
      if (failure !== 'cancelled') setNotice(failure);
      // The App Store also reports a restore with no network as cancelled.
      else if (action === 'restore') setNotice('restoreIncomplete');
    } finally {
      isRunning.current = false;
      setRunningAction(null);
    }
  }

  return { runningAction, notice, runAction };
}
