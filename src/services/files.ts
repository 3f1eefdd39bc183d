export interface PickedFile {
  /** Known before the file is read, so that an oversized file can be rejected. */
  sizeBytes: number;
  readText(): Promise<string>;
}

export interface Files {
  /** Writes `text` as UTF-8, replacing a file of the same name, and returns the file's URI. */
  writeCacheFile(fileName: string, text: string): string;
  /** Opens the system's file picker. Resolves to null if the driver cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Deletes every export and PDF, and the app's copies of picked files. */
  deleteGeneratedFiles(): void;
}
