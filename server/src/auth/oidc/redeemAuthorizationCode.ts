import type { FastifyRequest } from 'fastify';
import { jwtVerify } from 'jose';

import type { Context } from '../../context.js';
import { ApiError } from '../../shared/errors/ApiError.js';
import type { AuthorizationGrant } from '../auth.schemas.js';
import { CLIENT_ID, getIssuer, OIDC_PATH } from './oidcClient.js';
import { deriveSigningKeyPair } from './signingKey.js';

/** Calls the provider's token endpoint in process, and returns the subject of its ID token. */
export async function redeemAuthorizationCode(
  { config }: Context,
  request: FastifyRequest,
  { code, codeVerifier, redirectUri }: AuthorizationGrant
): Promise<string> {
  const response = await request.server.inject({
    method: 'POST',
    url: `${OIDC_PATH}/token`,
    // The endpoint's rate limit counts the caller's address.
    remoteAddress: request.ip,
    headers: { 'content-type': 'application/x-www-form-urlencoded' },
    payload: new URLSearchParams({
      grant_type: 'authorization_code',
      client_id: CLIENT_ID,
      code,
      code_verifier: codeVerifier,
      redirect_uri: redirectUri,
    }).toString(),
  });
  const { statusCode } = response;
  if (statusCode >= 500) throw new Error(`The token endpoint returned status ${statusCode}`);
  if (statusCode === 429)
    throw new ApiError('rate_limited', 'The authorization rate limit is exceeded');
  if (statusCode !== 200)
    throw new ApiError('sign_in_failed', 'code, codeVerifier or redirectUri is invalid');

  const { payload } = await jwtVerify<{ sub: string }>(
    response.json<{ id_token: string }>().id_token,
    deriveSigningKeyPair(config).publicKey,
    { issuer: getIssuer(config), audience: CLIENT_ID }
  );
  return payload.sub;
}
