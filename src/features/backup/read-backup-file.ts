import type { PickedFile } from '@/services/files';
import { BYTES_PER_MEGABYTE, MAX_BACKUP_MEGABYTES, type Backup } from './backup-format';
import { parseBackup, type BackupProblem } from './parse-backup';

/** Rejects an oversized file before reading it. */
export async function readBackupFile(file: PickedFile): Promise<Backup | BackupProblem> {
  if (file.sizeBytes > MAX_BACKUP_MEGABYTES * BYTES_PER_MEGABYTE) return { cause: 'oversized' };
  return file.readText().then(parseBackup, () => ({ cause: 'unreadable' }));
}
