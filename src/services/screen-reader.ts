export interface ScreenReader {
  /** Speaks `message` after the current speech. Does nothing if no screen reader is on. */
  announce(message: string): void;
}
