import type { Drive } from '@/features/drives/drive';
import { getJanuaryMs, storeDrive, storeReading } from './drive-records';
import { openTab, pressButton, renderApp } from './render-app';
import { startRuntime, type TestRuntime } from './start-runtime';

/** Opens a stored trip whose vehicle has a reading of 1,000 on January 1. */
export async function openDriveDetail(
  drive: Partial<Drive> = {},
  storeRecords: (app: TestRuntime) => unknown = () => {},
) {
  const app = await startRuntime({ geocoder: null });
  storeReading(app, 1000, getJanuaryMs(1));
  storeDrive(app, drive);
  storeRecords(app);
  await renderApp(app);
  await openTab('Drives');
  await pressButton(/Work · Trip/);
  return app;
}
