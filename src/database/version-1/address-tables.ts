const IS_START_PENDING = 'startAddress IS NULL AND startLat IS NOT NULL AND startLon IS NOT NULL';
const IS_END_PENDING = `endAddress IS NULL AND endLat IS NOT NULL AND endLon IS NOT NULL AND status <> 'recording'`;

/** The lookup queue is a view of `drives`, so no code has to enqueue or dequeue an endpoint. */
export const ADDRESS_TABLES = `
CREATE INDEX drivesWithPendingStart ON drives (startAtMs) WHERE ${IS_START_PENDING};
CREATE INDEX drivesWithPendingEnd ON drives (startAtMs) WHERE ${IS_END_PENDING};

CREATE VIEW pendingAddresses (driveId, endpoint, lat, lon, startAtMs) AS
  SELECT id, 'start', startLat, startLon, startAtMs FROM drives WHERE ${IS_START_PENDING}
  UNION ALL
  SELECT id, 'end', endLat, endLon, startAtMs FROM drives WHERE ${IS_END_PENDING};

CREATE TABLE addressFailures (
  driveId TEXT NOT NULL REFERENCES drives (id) ON DELETE CASCADE,
  endpoint TEXT NOT NULL,
  failureCount INTEGER NOT NULL,
  failedAtMs INTEGER NOT NULL,
  retryAtMs INTEGER NOT NULL,
  PRIMARY KEY (driveId, endpoint)
) STRICT;
CREATE INDEX addressFailuresByFailureTime ON addressFailures (failedAtMs);
CREATE INDEX addressFailuresByRetryTime ON addressFailures (retryAtMs);
`;
