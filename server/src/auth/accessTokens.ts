import { createSigner, createVerifier, TokenError } from 'fast-jwt';

import type { Context } from '../context.js';
import { deriveKey } from '../shared/config/deriveKey.js';
import { ApiError } from '../shared/errors/ApiError.js';
import { MS_PER_MINUTE } from '../shared/time.js';

// fast-jwt is synchronous. jose verifies in libuv's thread pool, where every request would wait
// behind password hashes and photo decoding.

const ACCESS_TOKEN_LIFETIME_MS = 15 * MS_PER_MINUTE;
const KEY_PURPOSE = 'access-token';
const ALGORITHM = 'HS256';

export function signAccessToken({ config, getCurrentTime }: Context, authSubject: string): string {
  const signPayload = createSigner({
    key: deriveKey(config, KEY_PURPOSE),
    algorithm: ALGORITHM,
    clockTimestamp: getCurrentTime().getTime(),
    expiresIn: ACCESS_TOKEN_LIFETIME_MS,
  });
  return signPayload({ sub: authSubject });
}

/** Returns a function that gives an access token's subject, or throws `unauthorized`. */
export function createAccessTokenVerifier({
  config,
  getCurrentTime,
}: Context): (accessToken: string) => string {
  const verifySignature = createVerifier({
    key: deriveKey(config, KEY_PURPOSE),
    algorithms: [ALGORITHM],
    // `exp` is compared with `getCurrentTime` below.
    ignoreExpiration: true,
  });
  return (accessToken) => {
    try {
      const payload: { sub: string; exp: number } = verifySignature(accessToken);
      if (getCurrentTime().getTime() < payload.exp * 1000) return payload.sub;
    } catch (error) {
      if (!(error instanceof TokenError)) throw error;
    }
    throw new ApiError('unauthorized', 'The access token is invalid or expired');
  };
}
