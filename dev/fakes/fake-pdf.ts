import type { PdfPrinter } from '@/services/pdf';

export interface FakePdfPrinter extends PdfPrinter {}

export function createFakePdf(): FakePdfPrinter {
  return {};
}
