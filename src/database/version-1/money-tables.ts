export const MONEY_TABLES = `
CREATE TABLE earnings (
  id TEXT PRIMARY KEY,
  localDate TEXT NOT NULL,
  earnedAtMs INTEGER NOT NULL,
  platform TEXT NOT NULL,
  amountCents INTEGER NOT NULL,
  tipsCents INTEGER NOT NULL,
  offerId TEXT UNIQUE REFERENCES offers (id) ON DELETE SET NULL,
  note TEXT
) STRICT;
CREATE INDEX earningsByDate ON earnings (localDate, earnedAtMs, id);

CREATE TABLE expenses (
  id TEXT PRIMARY KEY,
  localDate TEXT NOT NULL,
  spentAtMs INTEGER NOT NULL,
  category TEXT NOT NULL,
  amountCents INTEGER NOT NULL,
  vehicleId TEXT REFERENCES vehicles (id),
  note TEXT
) STRICT;
CREATE INDEX expensesByDate ON expenses (localDate, spentAtMs, id);
CREATE INDEX expensesByVehicle ON expenses (vehicleId);
`;
