import { storeDrive } from '@tests/support/drive-records';
import { startRuntime } from '@tests/support/start-runtime';
import { driveApi } from './drive-api';

test.each([
  ['saveDriveChanges', (drive) => ({ drive, changes: { distanceMiles: 1 } })],
  ['linkEarning', (drive) => ({ driveId: drive.id, earningId: null })],
  ['deleteDrive', (drive) => drive.id],
])('%s rejects a drive that is recording', async (endpoint, createArgument) => {
  const app = await startRuntime();
  const drive = storeDrive(app, { id: 'active', status: 'recording', endAtMs: null });

  const result = await app.store.dispatch(driveApi.endpoints[endpoint].initiate(createArgument(drive)));

  expect(result.error?.message).toBe('Drive active is still recording');
});
