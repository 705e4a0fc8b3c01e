export interface NetworkService {
  /**
   * Calls `listener` with the current state, then on every change. The state starts as online.
   * Returns the function that unsubscribes.
   */
  subscribe(listener: (isOnline: boolean) => void): () => void;
  /** Call it when a request gets no response. Listeners receive any change. */
  checkConnection(): void;
}
