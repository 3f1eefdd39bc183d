import type { Files, PickedFile } from '@/services/files';

export interface FakeFiles extends Files {
  /** The text of each generated file, by URI. */
  cacheFiles: Map<string, string>;
  /** Sets the file that `pickFile` returns. With null, the default, the driver cancels. */
  setPickedFile(text: string | null, sizeBytes?: number): void;
}

export function createFakeFiles(): FakeFiles {
  const cacheFiles = new Map<string, string>();
  let pickedFile: PickedFile | null = null;
  return {
    cacheFiles,
    setPickedFile(text, sizeBytes) {
      pickedFile =
        text === null ? null : { sizeBytes: sizeBytes ?? new Blob([text]).size, readText: async () => text };
    },
    writeCacheFile(fileName, text) {
      const uri = `file:///cache/${fileName}`;
      cacheFiles.set(uri, text);
      return uri;
    },
    pickFile: async () => pickedFile,
    deleteGeneratedFiles: () => cacheFiles.clear(),
  };
}
