/** The remote switch that makes premium free for everyone. */
export interface EarlyAccessFlag {
  /** Rejects if the value is unknown: on a timeout, an error status or an invalid file. */
  fetchIsEnabled(): Promise<boolean>;
}
