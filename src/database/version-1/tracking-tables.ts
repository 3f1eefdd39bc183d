export const TRACKING_TABLES = `
CREATE TABLE trackPoints (
  driveId TEXT NOT NULL REFERENCES drives (id) ON DELETE CASCADE,
  timestampMs INTEGER NOT NULL,
  lat REAL NOT NULL,
  lon REAL NOT NULL,
  accuracyM REAL,
  speedMps REAL,
  PRIMARY KEY (driveId, timestampMs)
) STRICT, WITHOUT ROWID;
CREATE INDEX trackPointsByTime ON trackPoints (timestampMs);

CREATE TABLE trackerState (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  json TEXT NOT NULL
) STRICT;

CREATE TABLE trackingInterruptions (
  startAtMs INTEGER PRIMARY KEY,
  endAtMs INTEGER NOT NULL,
  distanceMiles REAL NOT NULL
) STRICT;
`;
