export interface PdfRequest {
  html: string;
  fileName: string;
  pageWidthPoints: number;
  pageHeightPoints: number;
}

export interface PdfPrinter {
  /** Renders `request.html` to a cache file, replacing one of the same name, and resolves to its URI. */
  printToFile(request: PdfRequest): Promise<string>;
}
