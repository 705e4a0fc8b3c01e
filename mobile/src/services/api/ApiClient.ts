import type { AxiosRequestConfig } from 'axios';

import type { AuthorizationGrant } from '../auth/AuthService';

/** Only the server's `account_deleted` response gives `accountDeleted`. */
export type ExpiryReason = 'expired' | 'accountDeleted';

/** The HTTP connection to the server and the tokens of its session. */
export interface ApiClient {
  /** The server's origin, without a trailing slash. */
  readonly baseUrl: string;
  /** Sends an authenticated request and resolves to the response body. */
  sendRequest(config: AxiosRequestConfig): Promise<unknown>;
  /** Whether a refresh token is stored. It does not ask the server. */
  hasSession(): Promise<boolean>;
  startSession(grant: AuthorizationGrant): Promise<void>;
  /** Deletes the tokens from the phone, and revokes them in the background. */
  endSession(): Promise<void>;
  /** Sets the function called when the refresh token is rejected or missing. */
  setSessionExpiredListener(listener: (reason: ExpiryReason) => void): void;
}

/** The request was not completed because the user has to sign in again. */
export class SessionExpiredError extends Error {
  constructor() {
    super('The refresh token is missing or was rejected');
  }
}
