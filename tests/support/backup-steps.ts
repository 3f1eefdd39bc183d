import { exportBackup } from '@/features/backup/export-backup';
import { insertSampleHistory } from '@dev/samples/sample-history';
import { press, renderApp } from './render-app';
import { startRuntime, type TestRuntime } from './start-runtime';

/** Starts the app with a few records in every table. */
export async function startRuntimeWithHistory() {
  const app = await startRuntime();
  const size = { dayCount: 3, offerCount: 4, driveCount: 3, earningCount: 2, expenseCount: 2 };
  insertSampleHistory(app.services.database, size, Date.now());
  return app;
}

/** Exports, and returns the text of the shared file. */
export async function exportText({ store, services }: TestRuntime) {
  await store.dispatch(exportBackup());
  return services.files.cacheFiles.get(services.sharing.sharedFiles.at(-1)!.uri)!;
}

/** Renders the app, and chooses a file with `text` on the Restore screen. */
export async function pickBackup(text: string, testRuntime?: TestRuntime) {
  const app = await renderApp(testRuntime);
  app.services.files.setPickedFile(text);
  await press('Settings');
  await press(/Export and restore/);
  await press('Choose a backup file');
  return app;
}
