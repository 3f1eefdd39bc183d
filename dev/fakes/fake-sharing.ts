import type { Sharing } from '@/services/sharing';

export interface SharedFile {
  /** A key of the fake `files.cacheFiles` or `pdf.documents`. */
  uri: string;
  mimeType: string;
  dialogTitle: string;
}

export interface FakeSharing extends Sharing {
  sharedFiles: SharedFile[];
}

export function createFakeSharing(): FakeSharing {
  const sharedFiles: SharedFile[] = [];
  return {
    sharedFiles,
    async shareFile(uri, mimeType, dialogTitle) {
      sharedFiles.push({ uri, mimeType, dialogTitle });
    },
  };
}
