// Reads a JSON array of {id, batches: [[{t, lat, lon, accuracyM, speedMps}]]}, passes each entry to a fresh app
// in Work mode, and prints one {id, drives: [{distanceMiles}]} line of finished drives for each.
import { readFileSync } from 'node:fs';
import { createRuntime } from '@/app/runtime';
import { recordLocationBatch } from '@/features/tracking/record-location-batch';
import { checkDriveTimeout } from '@/features/tracking/tracking-commands';
import type { LocationFix } from '@/services/location';
import { MS_PER_MINUTE } from '@/units/time';
import { createFakeServices } from '@dev/fakes/create-fake-services';

const FINAL_WAIT_MS = 10 * MS_PER_MINUTE;

interface Trace {
  id: string;
  batches: (Omit<LocationFix, 'timestampMs'> & { t: number })[][];
}

function setClock(nowMs: number): void {
  Date.now = () => nowMs;
}

async function replayTrace({ batches }: Trace): Promise<{ distanceMiles: number }[]> {
  const services = await createFakeServices({ geocoder: null });
  const runtime = createRuntime(services);
  for (const batch of batches.filter((points) => points.length > 0)) {
    setClock(Math.max(...batch.map(({ t }) => t)));
    await runtime.runTask(recordLocationBatch(batch.map(({ t, ...fix }) => ({ ...fix, timestampMs: t }))));
  }
  setClock(Date.now() + FINAL_WAIT_MS);
  await runtime.runTask(checkDriveTimeout());
  return services.database.getAllSync(
    "SELECT distanceMiles FROM drives WHERE status = 'finished' ORDER BY startAtMs",
    [],
  );
}

async function replayTraces(filePath: string): Promise<void> {
  for (const trace of JSON.parse(readFileSync(filePath, 'utf8')) as Trace[]) {
    console.log(JSON.stringify({ id: trace.id, drives: await replayTrace(trace) }));
  }
}

const [filePath] = process.argv.slice(2);
if (!filePath) {
  console.error('Usage: npm run replay:traces -- FILE');
  process.exit(2);
}
void replayTraces(filePath);
