export interface NetworkService {
  /**
   * Calls `listener` with the current state as soon as it is known, then on every change.
   * Returns the function that unsubscribes.
   */
  subscribe(listener: (isOnline: boolean) => void): () => void;
  /** Checks now instead of at the next interval. Listeners receive any change. */
  checkConnection(): void;
}
