import { randomUUID } from 'node:crypto';

import type { Services } from '~/services/Services';
import { createApiClient } from '~/services/api/axiosApiClient';
import { REFRESH_TOKEN_KEY } from '~/services/api/tokenSession';
import type { AuthorizationGrant } from '~/services/auth/AuthService';
import { createModelCache } from '~/services/files/modelCache';
import type { Account, ErrorCode } from '~/store/api';

import { createAccount } from './factories';
import { createFailure, createFakeServer } from './fakeServer';
import { createMemoryFiles } from './memoryFiles';
import { createMemoryStorage } from './memoryStorage';
import { createMockAr } from './mockAr';
import { createMockCamera, createMockPhotos } from './mockCamera';
import { createFakeBilling } from '../dev/fakeBilling';
import { addOfflineControl, fakeNetwork } from '../dev/fakeNetwork';

export interface FakeServiceOptions {
  account?: Account;
  isSignedIn?: boolean;
}

export type FakeServices = ReturnType<typeof createFakeServices>;

export function createTokens({ lifetimeSeconds = 900, refreshToken = 'rotated-token' } = {}) {
  const claims = JSON.stringify({ iat: 0, exp: lifetimeSeconds, jti: randomUUID() });
  return {
    accessToken: `header.${Buffer.from(claims).toString('base64url')}.signature`,
    refreshToken,
  };
}

/** In-memory services. The real API client runs on `server`, whose session routes are stubbed. */
export function createFakeServices({
  account = createAccount(),
  isSignedIn = true,
}: FakeServiceOptions = {}) {
  const server = createFakeServer();
  server.stubRoute('POST /auth/session', () => createTokens());
  server.stubRoute('POST /auth/refresh', () => createTokens());
  server.stubRoute('POST /auth/sign-out', null);
  server.stubRoute('GET /me', account);

  const storage = createMemoryStorage();
  const secureStorage = createMemoryStorage(
    isSignedIn ? { [REFRESH_TOKEN_KEY]: 'stored-token' } : {}
  );
  const files = createMemoryFiles();
  const crashReporting = {
    setUserId: jest.fn(),
    recordNavigation: jest.fn(),
    recordApiFailure: jest.fn(),
    reportError: jest.fn(),
  };
  const grant = { code: 'code', codeVerifier: 'verifier', redirectUri: 'brickorbit://auth' };

  const services = {
    ...createFakeBilling('https://api.test'),
    api: createApiClient({
      baseUrl: 'https://api.test',
      secureStorage,
      crashReporting,
      adapter: addOfflineControl(server.adapter),
    }),
    appearance: { setNativeAppearance: jest.fn() },
    ar: createMockAr(),
    auth: { requestAuthorization: jest.fn(async (): Promise<AuthorizationGrant | null> => grant) },
    camera: createMockCamera(),
    crashReporting,
    files,
    modelCache: createModelCache({ fileStore: files.cache, storage }),
    network: fakeNetwork,
    photos: createMockPhotos(),
    sharing: { shareLink: jest.fn(async () => {}), shareFile: jest.fn(async () => {}) },
    storage,
  } satisfies Services;

  return { ...services, server, secureStorage };
}

/** Makes the next `GET /me` end the session. */
export function revokeSession(server: FakeServices['server'], code: ErrorCode = 'unauthorized') {
  server.stubRoute('GET /me', createFailure(401, 'unauthorized'));
  server.stubRoute('POST /auth/refresh', createFailure(401, code));
}
