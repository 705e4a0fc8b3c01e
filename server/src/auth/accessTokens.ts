import { errors, jwtVerify, SignJWT } from 'jose';

import type { Context } from '../context.js';
import { deriveKey } from '../shared/config/deriveKey.js';
import { ApiError } from '../shared/errors/ApiError.js';

const ACCESS_TOKEN_LIFETIME_MS = 15 * 60 * 1000;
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
    .setExpirationTime(new Date(issuedAt.getTime() + ACCESS_TOKEN_LIFETIME_MS))
    .sign(deriveKey(config, KEY_PURPOSE));
}

/** Returns the token's subject. */
export async function verifyAccessToken(
  { config, getCurrentTime }: Context,
  accessToken: string
): Promise<string> {
  try {
    const { payload } = await jwtVerify<{ sub: string }>(
      accessToken,
      deriveKey(config, KEY_PURPOSE),
      {
        algorithms: ['HS256'],
        currentDate: getCurrentTime(),
      }
    );
    return payload.sub;
  } catch (error) {
    if (error instanceof errors.JOSEError)
      throw new ApiError('unauthorized', 'The access token is invalid or expired');
    throw error;
  }
}
