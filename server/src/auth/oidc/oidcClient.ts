import type { ClientMetadata } from 'oidc-provider';

import { APP_SCHEME } from '../../shared/config/appScheme.js';
import type { Config } from '../../shared/config/config.js';
import { SIGNING_ALGORITHM } from './signingKey.js';

export const OIDC_PATH = '/oidc';
export const CLIENT_ID = 'brickorbit-app';

export function getIssuer(config: Config): string {
  return config.PUBLIC_URL + OIDC_PATH;
}

export function getSignInPath(interactionId: string): string {
  return `/sign-in/${interactionId}`;
}

/** The app is the only client. It has no secret, so the provider requires PKCE. */
export function getClientMetadata(config: Config): ClientMetadata {
  return {
    client_id: CLIENT_ID,
    application_type: 'native',
    token_endpoint_auth_method: 'none',
    id_token_signed_response_alg: SIGNING_ALGORITHM,
    redirect_uris: [
      `${APP_SCHEME}://auth`,
      ...config.WEB_CLIENT_ORIGINS.map((origin) => `${origin}/auth`),
    ],
  };
}
