import { MS_PER_SECOND } from '@/units/time';
import { BillingError } from '../../billing';
import { rejectAfterTimeout } from '../../reject-after-timeout';

const STORE_TIMEOUT_MS = 15 * MS_PER_SECOND;

/** Rejects if `request` does not settle in time. Not for a call that waits for the driver's input. */
export function applyStoreTimeout<Result>(request: Promise<Result>): Promise<Result> {
  const timeoutError = new BillingError('unreachable', `The store did not respond in ${STORE_TIMEOUT_MS} ms`);
  return rejectAfterTimeout(request, STORE_TIMEOUT_MS, timeoutError);
}
