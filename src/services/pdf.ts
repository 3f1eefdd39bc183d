export interface PdfPrinter {}
