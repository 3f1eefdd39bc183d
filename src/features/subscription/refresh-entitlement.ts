import type { StoreEntitlement } from '@/services/billing';
import type { AppThunk } from '@/store/types';
import { selectStoreEntitlement, setEarlyAccess, setEntitlement } from './entitlement-slice';
import { mergeEntitlement } from './merge-entitlement';

export function cacheStoreEntitlement(reported: StoreEntitlement): AppThunk {
  return (dispatch, getState) => {
    dispatch(setEntitlement(mergeEntitlement(selectStoreEntitlement(getState()), reported, Date.now())));
  };
}

function refreshFromStore(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { billing }) => {
    const statusAtRequest = selectStoreEntitlement(getState()).status;
    const reported = await billing.getEntitlement();
    // An answer that predates a purchase would take its access away, so the store is asked again.
    if (selectStoreEntitlement(getState()).status !== statusAtRequest) await dispatch(refreshFromStore());
    else dispatch(cacheStoreEntitlement(reported));
  };
}

function refreshEarlyAccess(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { earlyAccessFlag }) => {
    dispatch(setEarlyAccess(await earlyAccessFlag.fetchIsEnabled()));
  };
}

/** Asks the store and the flag independently, and never rejects. One that fails keeps its cached value. */
export function refreshEntitlement(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await Promise.allSettled([dispatch(refreshFromStore()), dispatch(refreshEarlyAccess())]);
  };
}
