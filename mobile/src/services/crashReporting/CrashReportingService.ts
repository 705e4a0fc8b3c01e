export interface ApiFailure {
  /** The endpoint's name. Its URL is never reported, because a URL can hold a token. */
  endpoint: string;
  /** HTTP status, or null when no response arrived. */
  status: number | null;
  code: string;
}

/** No method throws or waits for the network. */
export interface CrashReportingService {
  setUserId(userId: string | null): void;
  recordNavigation(routeName: string): void;
  recordApiFailure(failure: ApiFailure): void;
  reportError(error: unknown): void;
}
