export interface Sharing {
  /** Opens the share sheet. Resolves when it closes, whether or not the driver shared the file. */
  shareFile(uri: string, mimeType: string, dialogTitle: string): Promise<void>;
}
