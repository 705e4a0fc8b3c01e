import { waitFor } from '@testing-library/react-native';

import { SessionExpiredError } from './ApiClient';
import { setPreviewControls } from '../../../dev/previewControls';
import { createFailure } from '../../../test/fakeServer';
import { createFakeServices, createTokens } from '../../../test/fakeServices';

const REQUEST = { url: '/me' };

/** Returns services whose current access token the server rejects. */
async function createServicesWithRejectedToken() {
  const services = createFakeServices();
  await services.api.sendRequest(REQUEST);
  const rejectedAuthorization = services.server.getRequests('GET /me')[0]?.authorization;
  services.server.stubRoute('GET /me', ({ authorization }) =>
    authorization === rejectedAuthorization ? createFailure(401, 'unauthorized') : { id: 'user-1' }
  );
  return services;
}

describe('the API client', () => {
  it('sends the access token as a bearer token', async () => {
    const { api, server } = createFakeServices();
    const tokens = createTokens();
    server.stubRoute('POST /auth/refresh', tokens);

    await api.sendRequest(REQUEST);

    expect(server.getRequests('GET /me')[0]?.authorization).toBe(`Bearer ${tokens.accessToken}`);
  });

  it('stores the rotated refresh token', async () => {
    const { api, secureStorage } = createFakeServices();

    await api.sendRequest(REQUEST);

    expect(await secureStorage.getItem('refreshToken')).toBe('rotated-token');
  });

  it.each([
    { lifetimeSeconds: 900, refreshCount: 1 },
    { lifetimeSeconds: 30, refreshCount: 2 },
  ])(
    'refreshes $refreshCount time(s) for two requests when the token lasts $lifetimeSeconds s',
    async ({ lifetimeSeconds, refreshCount }) => {
      const { api, server } = createFakeServices();
      server.stubRoute('POST /auth/refresh', () => createTokens({ lifetimeSeconds }));

      await api.sendRequest(REQUEST);
      await api.sendRequest(REQUEST);

      expect(server.getRequests('POST /auth/refresh')).toHaveLength(refreshCount);
    }
  );

  it('repeats a request with a new token after a 401', async () => {
    const { api } = await createServicesWithRejectedToken();

    expect(await api.sendRequest(REQUEST)).toEqual({ id: 'user-1' });
  });

  it('shares one refresh between concurrent 401 responses', async () => {
    const { api, server } = await createServicesWithRejectedToken();

    await Promise.all([
      api.sendRequest(REQUEST),
      api.sendRequest(REQUEST),
      api.sendRequest(REQUEST),
    ]);

    expect(server.getRequests('POST /auth/refresh').map(({ body }) => body)).toEqual([
      { refreshToken: 'stored-token' },
      { refreshToken: 'rotated-token' },
    ]);
  });

  it('repeats a request only once when the 401 persists', async () => {
    const { api, server } = createFakeServices();
    server.stubRoute('GET /me', createFailure(401, 'unauthorized'));

    await expect(api.sendRequest(REQUEST)).rejects.toThrow('unauthorized');

    expect(server.getRequests('GET /me')).toHaveLength(2);
  });

  it('ends the session when the refresh token is rejected', async () => {
    const { api, server } = createFakeServices();
    server.stubRoute('POST /auth/refresh', createFailure(401, 'unauthorized'));

    await expect(api.sendRequest(REQUEST)).rejects.toThrow(SessionExpiredError);

    expect(await api.hasSession()).toBe(false);
  });

  it.each([
    createFailure(403, 'forbidden'),
    createFailure(429, 'rate_limited'),
    createFailure(503, 'service_unavailable'),
  ])('keeps the session when the refresh fails with $status', async (failure) => {
    const { api, server } = createFakeServices();
    server.stubRoute('POST /auth/refresh', failure);

    await expect(api.sendRequest(REQUEST)).rejects.toThrow(failure.body.code);

    expect(await api.hasSession()).toBe(true);
  });

  it('keeps the session when the refresh fails offline', async () => {
    const { api } = createFakeServices();
    setPreviewControls({ isOnline: false });

    await expect(api.sendRequest(REQUEST)).rejects.toMatchObject({ code: 'ERR_NETWORK' });

    expect(await api.hasSession()).toBe(true);
  });

  it('revokes the refresh token when the session ends', async () => {
    const { api, server } = createFakeServices();

    await api.endSession();

    await waitFor(() =>
      expect(server.getRequests('POST /auth/sign-out')[0]?.body).toEqual({
        refreshToken: 'stored-token',
      })
    );
  });

  it('deletes the refresh token at sign-out even when it cannot be read', async () => {
    const { api, secureStorage } = createFakeServices();
    jest.spyOn(secureStorage, 'getItem').mockRejectedValueOnce(new Error('Keystore is busy'));

    await expect(api.endSession()).rejects.toThrow('Keystore is busy');

    expect(await api.hasSession()).toBe(false);
  });

  it('discards a refresh that completes after the session ended', async () => {
    const { api, server } = createFakeServices();
    server.stubRoute('POST /auth/refresh', async () => {
      await api.endSession();
      return createTokens();
    });

    await expect(api.sendRequest(REQUEST)).rejects.toMatchObject({ code: 'ERR_CANCELED' });

    expect(await api.hasSession()).toBe(false);
  });
});
