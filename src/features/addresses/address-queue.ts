import type { Database } from '@/database/database';
import { HttpStatusError } from '@/services/fetch-json';
import { MS_PER_HOUR, MS_PER_SECOND } from '@/units/time';
import {
  clearFailures,
  getDueRetry,
  getLastFailureAtMs,
  getUnattemptedAddress,
  saveFailure,
  type PendingAddress,
} from './address-repository';

/** After a failure every endpoint waits this long, which limits requests to a failing server. */
const MIN_RETRY_DELAY_MS = 10 * MS_PER_SECOND;
const MAX_SERVER_ERROR_DELAY_MS = MS_PER_HOUR;
/** Coverage can return with no reconnect event, and the address must still arrive within a minute. */
const MAX_NETWORK_ERROR_DELAY_MS = 30 * MS_PER_SECOND;

export function getNextDueAddress(database: Database, nowMs: number): PendingAddress | null {
  const lastFailureAtMs = getLastFailureAtMs(database) ?? -Infinity;
  // A failure in the future means that the clock was set back, so the stored retry times are invalid.
  if (lastFailureAtMs > nowMs) clearFailures(database);
  else if (nowMs < lastFailureAtMs + MIN_RETRY_DELAY_MS) return null;
  return getUnattemptedAddress(database) ?? getDueRetry(database, nowMs);
}

/** Doubles the endpoint's delay with each failure, up to a limit that depends on `error`. */
export function scheduleRetry(
  database: Database,
  pending: PendingAddress,
  error: unknown,
  nowMs: number,
): void {
  const maxDelayMs =
    error instanceof HttpStatusError ? MAX_SERVER_ERROR_DELAY_MS : MAX_NETWORK_ERROR_DELAY_MS;
  const delayMs = Math.min(MIN_RETRY_DELAY_MS * 2 ** pending.failureCount, maxDelayMs);
  saveFailure(database, pending, { failedAtMs: nowMs, retryAtMs: nowMs + delayMs });
}
