import { MS_PER_SECOND } from '@/units/time';
import { BillingError } from '../../billing';

const STORE_TIMEOUT_MS = 15 * MS_PER_SECOND;

/** Rejects if `request` does not settle in time. Not for a call that waits for the driver's input. */
export function limitDuration<Result>(request: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new BillingError('unreachable', `The store did not respond in ${STORE_TIMEOUT_MS} ms`)),
      STORE_TIMEOUT_MS,
    );
    request.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
