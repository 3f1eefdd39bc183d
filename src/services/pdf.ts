export interface PdfRequest {
  html: string;
  fileName: string;
  pageWidthPoints: number;
  pageHeightPoints: number;
}

export interface PdfPrinter {
  /**
   * Renders `request.html` to a cache file, replacing one of the same name, and resolves to its URI. Rendering
   * cannot be interrupted. If `signal` is aborted by its end, the file is deleted and the result is null.
   */
  printToFile(request: PdfRequest, signal: AbortSignal): Promise<string | null>;
}
