import type { PdfPrinter } from '../pdf';

export function createDevicePdf(): PdfPrinter {
  return {};
}
