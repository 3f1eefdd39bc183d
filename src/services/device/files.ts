import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import type { Files } from '../files';

const GENERATED_DIRECTORY_NAME = 'Generated';
/** expo-print writes here, and leaves a partial file if rendering fails. */
const PRINT_DIRECTORY_NAME = 'Print';

/** Returns a reference to `fileName` in the directory that `deleteGeneratedFiles` deletes. */
export function prepareCacheFile(fileName: string): File {
  const directory = new Directory(Paths.cache, GENERATED_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}

export function createDeviceFiles(): Files {
  return {
    writeCacheFile(fileName, text) {
      const file = prepareCacheFile(fileName);
      file.create({ overwrite: true });
      file.write(text);
      return file.uri;
    },
    async pickFile() {
      // There is no MIME type filter, because mail and storage apps relabel JSON files.
      const { result: file } = await File.pickFileAsync();
      if (!file) return null;
      // iOS returns a copy outside the cache. Android returns the driver's own file, which must stay.
      if (Platform.OS === 'ios') await file.move(prepareCacheFile('picked-file'), { overwrite: true });
      return { sizeBytes: file.size, readText: () => file.text() };
    },
    deleteGeneratedFiles() {
      for (const name of [GENERATED_DIRECTORY_NAME, PRINT_DIRECTORY_NAME]) {
        const directory = new Directory(Paths.cache, name);
        if (directory.exists) directory.delete();
      }
    },
  };
}
