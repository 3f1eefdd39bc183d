import type { Database } from '@/database/database';

/** The start or end of a drive that has coordinates and no address. */
export interface PendingAddress {
  driveId: string;
  endpoint: 'start' | 'end';
  lat: number;
  lon: number;
  failureCount: number;
}

export function hasPendingAddress(database: Database): boolean {
  return database.getFirstSync('SELECT 1 FROM pendingAddresses LIMIT 1', []) !== null;
}

/** The newest endpoint that has never failed, so that failing endpoints cannot delay it. */
export function getUnattemptedAddress(database: Database): PendingAddress | null {
  return database.getFirstSync<PendingAddress>(
    `SELECT pending.*, 0 AS failureCount FROM pendingAddresses AS pending
     LEFT JOIN addressFailures USING (driveId, endpoint)
     WHERE retryAtMs IS NULL ORDER BY startAtMs DESC LIMIT 1`,
    [],
  );
}

/** The failed endpoint whose retry has been due the longest. */
export function getDueRetry(database: Database, nowMs: number): PendingAddress | null {
  return database.getFirstSync<PendingAddress>(
    `SELECT pending.*, failureCount, retryAtMs FROM addressFailures
     CROSS JOIN pendingAddresses AS pending USING (driveId, endpoint)
     WHERE retryAtMs <= ? ORDER BY retryAtMs LIMIT 1`,
    [nowMs],
  );
}

export function getLastFailureAtMs(database: Database): number | null {
  const sql = 'SELECT MAX(failedAtMs) AS failedAtMs FROM addressFailures';
  return database.getFirstSync<{ failedAtMs: number | null }>(sql, [])?.failedAtMs ?? null;
}

/** False if the drive was deleted, or the endpoint's address or coordinates were changed. */
export function isStillPending(database: Database, { driveId, endpoint, lat, lon }: PendingAddress): boolean {
  const sql = 'SELECT 1 FROM pendingAddresses WHERE driveId = ? AND endpoint = ? AND lat = ? AND lon = ?';
  return database.getFirstSync(sql, [driveId, endpoint, lat, lon]) !== null;
}

export function saveAddress(
  database: Database,
  { driveId, endpoint }: PendingAddress,
  address: string,
): void {
  const column = endpoint === 'start' ? 'startAddress' : 'endAddress';
  database.withTransactionSync(() => {
    database.runSync(`UPDATE drives SET ${column} = ? WHERE id = ?`, [address, driveId]);
    database.runSync('DELETE FROM addressFailures WHERE driveId = ? AND endpoint = ?', [driveId, endpoint]);
  });
}

export function saveFailure(
  database: Database,
  { driveId, endpoint, failureCount }: PendingAddress,
  { failedAtMs, retryAtMs }: { failedAtMs: number; retryAtMs: number },
): void {
  database.runSync(
    `INSERT OR REPLACE INTO addressFailures (driveId, endpoint, failureCount, failedAtMs, retryAtMs)
     VALUES (?, ?, ?, ?, ?)`,
    [driveId, endpoint, failureCount + 1, failedAtMs, retryAtMs],
  );
}

/** Makes every pending address due now. */
export function clearFailures(database: Database): void {
  database.runSync('DELETE FROM addressFailures', []);
}
