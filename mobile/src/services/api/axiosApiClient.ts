import axios, { type AxiosAdapter, type AxiosRequestConfig, isAxiosError } from 'axios';

import type { ApiClient, ExpiryReason } from './ApiClient';
import { createTokenSession, REFRESH_TOKEN_KEY, type TokenPair } from './tokenSession';
import type { CrashReportingService } from '../crashReporting/CrashReportingService';
import type { KeyValueStorage } from '../storage/KeyValueStorage';

const REQUEST_TIMEOUT_MS = 15_000;

interface ApiClientOptions {
  baseUrl: string;
  secureStorage: KeyValueStorage;
  crashReporting: CrashReportingService;
  /** The transport. Defaults to the platform's XMLHttpRequest. */
  adapter?: AxiosAdapter;
}

export function createApiClient({
  baseUrl,
  secureStorage,
  crashReporting,
  adapter,
}: ApiClientOptions): ApiClient {
  const defaults = { baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS, adapter };
  const requestClient = axios.create(defaults);
  const sessionClient = axios.create(defaults);

  let sessionExpiredListener: ((reason: ExpiryReason) => void) | undefined;
  const session = createTokenSession({
    sessionClient,
    secureStorage,
    onExpired: (reason) => sessionExpiredListener?.(reason),
  });

  async function sendWithToken(config: AxiosRequestConfig, accessToken: string): Promise<unknown> {
    const response = await requestClient.request({
      ...config,
      headers: { ...config.headers, Authorization: `Bearer ${accessToken}` },
    });
    return response.status === 204 ? null : response.data;
  }

  return {
    baseUrl,

    async sendRequest(config) {
      const accessToken = await session.getAccessToken();
      try {
        return await sendWithToken(config, accessToken);
      } catch (error) {
        if (isAxiosError(error) && error.response?.status === 401) {
          return sendWithToken(config, await session.getAccessToken(accessToken));
        }
        throw error;
      }
    },

    hasSession: async () => (await secureStorage.getItem(REFRESH_TOKEN_KEY)) !== null,

    async startSession(grant) {
      const { data } = await sessionClient.post<TokenPair>('/auth/session', grant);
      await session.saveTokens(data);
    },

    async endSession() {
      const refreshToken = await session.clearTokens();
      if (refreshToken === null) {
        return;
      }
      // Signing out works offline. A token that is not revoked has no holder, and expires.
      sessionClient.post('/auth/sign-out', { refreshToken }).catch((error: unknown) =>
        crashReporting.recordApiFailure({
          endpoint: 'deleteSession',
          status: (isAxiosError(error) && error.response?.status) || null,
          code: 'revocation_failed',
        })
      );
    },

    setSessionExpiredListener(listener) {
      sessionExpiredListener = listener;
    },
  };
}
