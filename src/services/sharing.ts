export interface Sharing {
  /** Opens the share sheet. Resolves when it closes; neither platform reports a cancellation. */
  shareFile(uri: string, mimeType: string, dialogTitle: string): Promise<void>;
}
