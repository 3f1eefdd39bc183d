export type StartupFailure = 'newerVersion' | 'failedMigration' | 'unreadableSettings' | 'invalidSettings';

/** A failed start whose cause the driver can be told. Nothing stored has been overwritten. */
export class StartupError extends Error {
  constructor(
    readonly failure: StartupFailure,
    cause: unknown,
  ) {
    super(`Start-up ended with failure ${failure}: ${String(cause)}`, { cause });
  }
}
