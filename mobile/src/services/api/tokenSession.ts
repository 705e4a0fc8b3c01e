import { type AxiosInstance, isAxiosError } from 'axios';
import { jwtDecode } from 'jwt-decode';

import { type ExpiryReason, SessionExpiredError } from './ApiClient';
import type { KeyValueStorage } from '../storage/KeyValueStorage';

export const REFRESH_TOKEN_KEY = 'refreshToken';

/** An access token is refreshed this long before it expires. */
const EARLY_REFRESH_MS = 60_000;
/** Statuses that reject the refresh token itself. Any other, a proxy's 403 too, keeps the session. */
const REJECTION_STATUSES = [400, 401];

export interface TokenPair {
  accessToken: string;
  refreshToken: string;
}

export interface TokenSession {
  saveTokens(tokens: TokenPair): Promise<void>;
  /** Deletes both tokens and returns the refresh token that was stored. */
  clearTokens(): Promise<string | null>;
  /**
   * Returns an access token other than `rejectedToken` that is not about to expire.
   * Concurrent callers share one refresh request.
   */
  getAccessToken(rejectedToken?: string): Promise<string>;
}

interface TokenSessionOptions {
  /** Sends no access token, so that a refresh can never start another refresh. */
  sessionClient: AxiosInstance;
  secureStorage: KeyValueStorage;
  onExpired: (reason: ExpiryReason) => void;
}

/** Counts from the token's lifetime, not its expiry time, because the phone's clock can be wrong. */
function getRefreshTime(accessToken: string): number {
  const { exp, iat } = jwtDecode<{ exp: number; iat: number }>(accessToken);
  return Date.now() + (exp - iat) * 1000 - EARLY_REFRESH_MS;
}

/** Keeps the access token in memory and the refresh token in secure storage. */
export function createTokenSession({
  sessionClient,
  secureStorage,
  onExpired,
}: TokenSessionOptions): TokenSession {
  let access: { token: string; refreshTime: number } | null = null;
  let pendingRefresh: Promise<string> | null = null;
  let refreshController = new AbortController();

  async function saveTokens({ accessToken, refreshToken }: TokenPair): Promise<void> {
    access = { token: accessToken, refreshTime: getRefreshTime(accessToken) };
    await secureStorage.setItem(REFRESH_TOKEN_KEY, refreshToken);
  }

  async function clearTokens(): Promise<string | null> {
    // A refresh that completed after this point would restore the session.
    refreshController.abort();
    access = null;
    try {
      return await secureStorage.getItem(REFRESH_TOKEN_KEY);
    } finally {
      await secureStorage.removeItem(REFRESH_TOKEN_KEY);
      refreshController = new AbortController();
    }
  }

  async function expireSession(reason: ExpiryReason): Promise<never> {
    await clearTokens();
    onExpired(reason);
    throw new SessionExpiredError();
  }

  async function refreshTokens(): Promise<string> {
    const { signal } = refreshController;
    const refreshToken = await secureStorage.getItem(REFRESH_TOKEN_KEY);
    if (refreshToken === null) {
      return expireSession('expired');
    }
    try {
      const { data } = await sessionClient.post<TokenPair>(
        '/auth/refresh',
        { refreshToken },
        { signal }
      );
      await saveTokens(data);
      return data.accessToken;
    } catch (error) {
      if (isAxiosError(error) && REJECTION_STATUSES.includes(error.response?.status ?? 0)) {
        const isAccountDeleted = error.response?.data?.code === 'account_deleted';
        return expireSession(isAccountDeleted ? 'accountDeleted' : 'expired');
      }
      throw error;
    }
  }

  async function getAccessToken(rejectedToken?: string): Promise<string> {
    if (access && access.token !== rejectedToken && Date.now() < access.refreshTime) {
      return access.token;
    }
    pendingRefresh ??= refreshTokens().finally(() => {
      pendingRefresh = null;
    });
    return pendingRefresh;
  }

  return { saveTokens, clearTokens, getAccessToken };
}
