import { storeDrive } from './drive-records';
import { openTab, pressButton, renderApp } from './render-app';
import { startRuntime, type TestRuntime } from './start-runtime';

/** "My car" has one 10-mile drive today. */
export async function openVehicles(storeRecords: (app: TestRuntime) => unknown = () => {}) {
  const app = await startRuntime();
  storeDrive(app);
  storeRecords(app);
  await renderApp(app);
  await openTab('Drives');
  await pressButton('All vehicles');
  await pressButton('Manage vehicles');
  return app;
}
