import { readBackupFile } from './read-backup-file';

test('rejects an oversized file without reading it', async () => {
  const readText = jest.fn();

  expect(await readBackupFile({ sizeBytes: 500_000_000, readText })).toEqual({ cause: 'oversized' });
  expect(readText).not.toHaveBeenCalled();
});

test('reports a file that cannot be read', async () => {
  const file = { sizeBytes: 10, readText: () => Promise.reject(new Error('Permission denied')) };

  expect(await readBackupFile(file)).toEqual({ cause: 'unreadable' });
});
