import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import type { PdfPrinter } from '../pdf';
import { prepareCacheFile } from './files';

export function createDevicePdf(): PdfPrinter {
  return {
    async printToFile({ html, fileName, pageWidthPoints, pageHeightPoints }, signal) {
      const { uri } = await printToFileAsync({
        html,
        width: pageWidthPoints,
        height: pageHeightPoints,
        // Without this, Android's web view applies the system font scale to the document.
        textZoom: 100,
      });
      const temporaryFile = new File(uri);
      if (signal.aborted) {
        temporaryFile.delete();
        return null;
      }
      // expo-print has no file name option.
      const namedFile = prepareCacheFile(fileName);
      await temporaryFile.move(namedFile, { overwrite: true });
      return namedFile.uri;
    },
  };
}
