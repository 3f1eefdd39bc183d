import dayjs from 'dayjs';
import { upsertRow, type Database } from '@/database/database';
import { createBlankDrive, type Drive, type DriveCategory } from '@/features/drives/drive';
import { getOdometerBefore } from '@/features/vehicles/odometer-chain';
import { getReadingPosition, saveOdometerReading } from '@/features/vehicles/odometer-repository';
import { getDefaultVehicle } from '@/features/vehicles/vehicle-repository';
import { getLocalDate, MS_PER_HOUR, MS_PER_MINUTE } from '@/units/time';
import type { Random } from './random';
import { createRandomStop, createRoute, createRoutePoints, type SampleRoute } from './sample-routes';

const CATEGORY_CYCLE: DriveCategory[] = [
  'pickup',
  'trip',
  'pickup',
  'trip',
  'otherBusiness',
  'pickup',
  'trip',
  'personal',
];
const MIN_SLOT_DURATION_MS = 40 * MS_PER_MINUTE;
const POINT_RETENTION_DAYS = 30;
const FIRST_ODOMETER_MILES = 31_480;
const DRIVES_PER_OIL_CHANGE = 1000;

/** A time range that holds one drive. */
interface Slot {
  startAtMs: number;
  durationMs: number;
}

/** Gives each day one equal slot for each of its timestamps, so that drives never overlap. */
function createSlots(timestampsMs: number[]): Slot[] {
  const timestampsByDate = new Map<string, number[]>();
  for (const timestampMs of timestampsMs) {
    const date = getLocalDate(timestampMs);
    timestampsByDate.set(date, [...(timestampsByDate.get(date) ?? []), timestampMs]);
  }
  return [...timestampsByDate].flatMap(([date, dayTimestampsMs]) => {
    const endMs = Math.max(...dayTimestampsMs);
    const preferredStartMs = Math.min(
      ...dayTimestampsMs,
      endMs - dayTimestampsMs.length * MIN_SLOT_DURATION_MS,
    );
    const startMs = Math.max(preferredStartMs, dayjs(date).valueOf());
    const durationMs = Math.floor((endMs - startMs) / dayTimestampsMs.length);
    return dayTimestampsMs.map((_, index) => ({ startAtMs: startMs + index * durationMs, durationMs }));
  });
}

function createDrive(index: number, vehicleId: string, route: SampleRoute, slot: Slot): Drive {
  return {
    ...createBlankDrive(`sample-drive-${index}`, vehicleId, slot.startAtMs),
    category: CATEGORY_CYCLE[index % CATEGORY_CYCLE.length]!,
    endAtMs: slot.startAtMs + slot.durationMs,
    status: index % 17 === 0 ? 'edited' : 'finished',
    origin: 'auto',
    distanceMiles: route.miles,
    startLat: route.start.lat,
    startLon: route.start.lon,
    endLat: route.end.lat,
    endLon: route.end.lon,
    startAddress: route.start.address,
    endAddress: route.end.address,
  };
}

function insertPoints(database: Database, driveId: string, route: SampleRoute, slot: Slot): void {
  const rows = createRoutePoints(route, slot.startAtMs, slot.durationMs).map((point) => [
    point.timestampMs,
    point.lat,
    point.lon,
    point.accuracyM,
    point.speedMps,
  ]);
  database.runSync(
    `INSERT INTO trackPoints (driveId, timestampMs, lat, lon, accuracyM, speedMps)
     SELECT ?, value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4 FROM json_each(?)`,
    [driveId, JSON.stringify(rows)],
  );
}

/** Saving a reading also calculates the odometer values of the drives after it. */
function insertReadings(database: Database, vehicleId: string, slots: Slot[]): void {
  const readingSlots = slots.filter((_, index) => index % DRIVES_PER_OIL_CHANGE === 0);
  const readings = readingSlots.map(({ startAtMs }, index) => ({
    id: `sample-reading-${index}`,
    vehicleId,
    localDate: getLocalDate(startAtMs),
    recordedAtMs: startAtMs,
    miles: FIRST_ODOMETER_MILES,
    note: index === 0 ? null : 'Oil change',
  }));
  // Storing every reading first limits each recalculation to the drives before the next one.
  readings.forEach((reading) => upsertRow(database, 'odometerReadings', reading));
  for (const reading of readings) {
    const previousMiles = getOdometerBefore(database, getReadingPosition(reading), reading.id);
    saveOdometerReading(database, { ...reading, miles: Math.ceil(previousMiles ?? reading.miles) });
  }
}

/** Stores one drive of the default vehicle for each timestamp, with track points for the last 30 days. */
export function insertSampleDrives(database: Database, random: Random, timestampsMs: number[]): void {
  database.runSync("DELETE FROM drives WHERE id GLOB 'sample-drive-*'", []);
  database.runSync("DELETE FROM odometerReadings WHERE id GLOB 'sample-reading-*'", []);
  const vehicleId = getDefaultVehicle(database).id;
  const pointCutoffMs = dayjs(timestampsMs.at(-1))
    .subtract(POINT_RETENTION_DAYS - 1, 'day')
    .startOf('day')
    .valueOf();
  const slots = createSlots(timestampsMs);
  let start = createRandomStop(random);
  slots.forEach(({ startAtMs, durationMs: maxDurationMs }, index) => {
    const route = createRoute(start, createRandomStop(random));
    const travelTimeMs = Math.round((route.miles / random.getNumber(22, 33)) * MS_PER_HOUR);
    const slot = { startAtMs, durationMs: Math.min(travelTimeMs, maxDurationMs) };
    const drive = createDrive(index, vehicleId, route, slot);
    upsertRow(database, 'drives', drive);
    if (startAtMs >= pointCutoffMs) insertPoints(database, drive.id, route, slot);
    start = route.end;
  });
  insertReadings(database, vehicleId, slots);
}
