export interface Connectivity {
  /** Calls `listener` each time the phone goes from offline to online. Returns a function that unsubscribes. */
  subscribeToReconnect(listener: () => void): () => void;
}
