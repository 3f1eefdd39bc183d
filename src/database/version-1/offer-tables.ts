export const OFFER_TABLES = `
CREATE TABLE offers (
  id TEXT PRIMARY KEY,
  platform TEXT NOT NULL,
  localDate TEXT NOT NULL,
  receivedAtMs INTEGER NOT NULL,
  lastSeenAtMs INTEGER NOT NULL,
  payoutCents INTEGER,
  miles REAL,
  minutes REAL,
  isTimeEstimated INTEGER NOT NULL,
  isAddOn INTEGER NOT NULL,
  minPerMileCents REAL NOT NULL,
  minPerHourCents INTEGER NOT NULL,
  carCostPerMileCents REAL NOT NULL,
  verdict TEXT NOT NULL,
  decision TEXT NOT NULL
) STRICT;
CREATE INDEX offersByDate ON offers (localDate, receivedAtMs, id);
CREATE INDEX offersByVerdict ON offers (verdict, localDate, receivedAtMs, id);
CREATE INDEX offersByLastSeen ON offers (platform, lastSeenAtMs);
`;
