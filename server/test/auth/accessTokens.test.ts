import fc from 'fast-check';
import { decodeJwt, SignJWT, UnsecuredJWT } from 'jose';
import { beforeEach, describe, expect, it } from 'vitest';

import { signAccessToken } from '../../src/auth/accessTokens.js';
import { deriveKey } from '../../src/shared/config/deriveKey.js';
import { MS_PER_MINUTE } from '../../src/shared/time.js';
import { requestAccount } from '../support/authFactories.js';
import { createUser } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

let accessToken;

beforeEach(async () => {
  accessToken = signAccessToken(server.context, (await createUser(server)).authSubject);
});

async function getStatusCode(token) {
  return (await requestAccount(server, token)).statusCode;
}

describe('an access token', () => {
  it.each([
    [200, 14],
    [401, 15],
  ])('gets %i after %i minutes', async (expectedStatus, minuteCount) => {
    server.advanceTime(minuteCount * MS_PER_MINUTE);

    expect(await getStatusCode(accessToken)).toBe(expectedStatus);
  });

  it.each([
    [200, 'access-token'],
    [401, 'refresh-token'],
  ])('gets %i when jose signs it with the %s key', async (expectedStatus, keyPurpose) => {
    const token = await new SignJWT(decodeJwt(accessToken))
      .setProtectedHeader({ alg: 'HS256' })
      .sign(deriveKey(server.context.config, keyPurpose));

    expect(await getStatusCode(token)).toBe(expectedStatus);
  });

  it('gets 401 without a signature', async () => {
    expect(await getStatusCode(new UnsecuredJWT(decodeJwt(accessToken)).encode())).toBe(401);
  });

  it('gets 401 when any one of its segments is replaced', async () => {
    const arbitraryText = fc.oneof(fc.constantFrom('', 'null', '{}'), fc.json(), fc.string());

    await fc.assert(
      fc.asyncProperty(fc.nat(2), arbitraryText, async (index, text) => {
        const segments = accessToken
          .split('.')
          .with(index, Buffer.from(text).toString('base64url'));

        expect(await getStatusCode(segments.join('.'))).toBe(401);
      }),
      { seed: 1 }
    );
  });
});
