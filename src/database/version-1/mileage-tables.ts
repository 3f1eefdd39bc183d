export const MILEAGE_TABLES = `
CREATE TABLE vehicles (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  make TEXT,
  model TEXT,
  year INTEGER,
  plate TEXT,
  isDefault INTEGER NOT NULL,
  isArchived INTEGER NOT NULL,
  createdAtMs INTEGER NOT NULL
) STRICT;
CREATE UNIQUE INDEX oneDefaultVehicle ON vehicles (isDefault) WHERE isDefault;

CREATE TABLE odometerReadings (
  id TEXT PRIMARY KEY,
  vehicleId TEXT NOT NULL REFERENCES vehicles (id),
  localDate TEXT NOT NULL,
  recordedAtMs INTEGER NOT NULL,
  miles REAL NOT NULL,
  note TEXT
) STRICT;
CREATE INDEX odometerReadingsByVehicle ON odometerReadings (vehicleId, recordedAtMs, id);

CREATE TABLE drives (
  id TEXT PRIMARY KEY,
  vehicleId TEXT NOT NULL REFERENCES vehicles (id),
  category TEXT NOT NULL,
  localDate TEXT NOT NULL,
  startAtMs INTEGER NOT NULL,
  endAtMs INTEGER,
  status TEXT NOT NULL,
  origin TEXT NOT NULL,
  distanceMiles REAL NOT NULL,
  startLat REAL,
  startLon REAL,
  endLat REAL,
  endLon REAL,
  startAddress TEXT,
  endAddress TEXT,
  odoStart REAL,
  odoEnd REAL,
  isOdoStartTyped INTEGER NOT NULL,
  isOdoEndTyped INTEGER NOT NULL,
  note TEXT,
  earningId TEXT REFERENCES earnings (id) ON DELETE SET NULL
) STRICT;
CREATE INDEX drivesByDate ON drives (localDate, startAtMs, id);
CREATE INDEX drivesByVehicle ON drives (vehicleId, startAtMs, id);
CREATE INDEX drivesByModeAndDate ON drives (category = 'personal', localDate, startAtMs, id);
CREATE INDEX drivesByVehicleAndDate ON drives (vehicleId, localDate, startAtMs, id);
CREATE INDEX drivesByVehicleModeAndDate ON drives (vehicleId, category = 'personal', localDate, startAtMs, id);
CREATE INDEX drivesWithTypedOdometer ON drives (vehicleId, startAtMs, id) WHERE isOdoStartTyped OR isOdoEndTyped;
CREATE INDEX recordingDrivesByVehicle ON drives (vehicleId) WHERE status = 'recording';
CREATE INDEX drivesByEarning ON drives (earningId) WHERE earningId IS NOT NULL;
`;
