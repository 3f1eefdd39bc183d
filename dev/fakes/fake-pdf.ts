import type { PdfPrinter, PdfRequest } from '@/services/pdf';

export interface FakePdfPrinter extends PdfPrinter {
  /** The request behind each PDF, by URI. */
  documents: Map<string, PdfRequest>;
}

export function createFakePdf(renderDurationMs = 0): FakePdfPrinter {
  const documents = new Map<string, PdfRequest>();
  return {
    documents,
    async printToFile(request, signal) {
      await new Promise((resolve) => setTimeout(resolve, renderDurationMs));
      if (signal.aborted) return null;
      const uri = `file:///cache/${request.fileName}`;
      documents.set(uri, request);
      return uri;
    },
  };
}
