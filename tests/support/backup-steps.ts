import type { Backup } from '@/features/backup/backup-format';
import { exportBackup } from '@/features/backup/export-backup';
import { parseBackup } from '@/features/backup/parse-backup';
import { insertSampleHistory } from '@dev/samples/sample-history';
import { pressButton, renderApp } from './render-app';
import { startRuntime, type TestRuntime } from './start-runtime';

/** Starts the app with a few records in every table. */
export async function startRuntimeWithHistory() {
  const app = await startRuntime();
  const historySize = { dayCount: 3, offerCount: 4, driveCount: 3, earningCount: 2, expenseCount: 2 };
  insertSampleHistory(app.services.database, historySize, Date.now());
  return app;
}

/** Exports, and returns the text of the shared file. */
export async function exportBackupText({ store, services }: TestRuntime) {
  await store.dispatch(exportBackup());
  return services.files.cacheFiles.get(services.sharing.sharedFiles.at(-1)!.uri)!;
}

export async function exportParsedBackup(app: TestRuntime) {
  return parseBackup(await exportBackupText(app)) as Backup;
}

/** Renders the app, and chooses a file with `text` on the Restore screen. */
export async function pickBackup(text: string, testRuntime?: TestRuntime) {
  const app = await renderApp(testRuntime);
  app.services.files.setPickedFile(text);
  await pressButton('Settings');
  await pressButton(/Export and restore/);
  await pressButton('Choose a backup file');
  return app;
}
