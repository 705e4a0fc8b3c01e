import { subtle, type webcrypto } from 'node:crypto';

import { errors, jwtVerify, SignJWT } from 'jose';

import type { Context } from '../context.js';
import { deriveKey } from '../shared/config/deriveKey.js';
import { ApiError } from '../shared/errors/ApiError.js';
import { addMilliseconds, MS_PER_MINUTE } from '../shared/time.js';

const ACCESS_TOKEN_LIFETIME_MS = 15 * MS_PER_MINUTE;
const KEY_PURPOSE = 'access-token';

export function signAccessToken(
  { config, getCurrentTime }: Context,
  authSubject: string
): Promise<string> {
  const issuedAt = getCurrentTime();
  return new SignJWT()
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(authSubject)
    .setIssuedAt(issuedAt)
    .setExpirationTime(addMilliseconds(issuedAt, ACCESS_TOKEN_LIFETIME_MS))
    .sign(deriveKey(config, KEY_PURPOSE));
}

/** Given raw bytes, jose would import the key again for every request. */
export function importVerificationKey({ config }: Context): Promise<webcrypto.CryptoKey> {
  const algorithm = { name: 'HMAC', hash: 'SHA-256' };
  return subtle.importKey('raw', deriveKey(config, KEY_PURPOSE), algorithm, false, ['verify']);
}

/** Returns the token's subject. */
export async function verifyAccessToken(
  { getCurrentTime }: Context,
  accessToken: string,
  key: webcrypto.CryptoKey
): Promise<string> {
  try {
    const { payload } = await jwtVerify<{ sub: string }>(accessToken, key, {
      algorithms: ['HS256'],
      currentDate: getCurrentTime(),
    });
    return payload.sub;
  } catch (error) {
    if (error instanceof errors.JOSEError)
      throw new ApiError('unauthorized', 'The access token is invalid or expired');
    throw error;
  }
}
