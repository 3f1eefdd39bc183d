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
`;
