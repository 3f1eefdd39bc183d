export interface CrashReporter {
  /** Does nothing while disabled. */
  capture(error: unknown): void;
  /** A reporter starts disabled, because the driver's choice is unknown until the settings are read. */
  setEnabled(isEnabled: boolean): void;
}
