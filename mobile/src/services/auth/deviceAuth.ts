import { AuthRequest, makeRedirectUri, Prompt } from 'expo-auth-session';

import type { AuthService } from './AuthService';

const CLIENT_ID = 'brickorbit-app';

export function createDeviceAuth(apiUrl: string): AuthService {
  return {
    async requestAuthorization() {
      const redirectUri = makeRedirectUri({ native: 'brickorbit://auth', path: 'auth' });
      const request = new AuthRequest({
        clientId: CLIENT_ID,
        redirectUri,
        scopes: ['openid'],
        // Without it the browser's cookie would sign the previous user in again after a sign-out.
        prompt: Prompt.Login,
      });
      const result = await request.promptAsync(
        { authorizationEndpoint: `${apiUrl}/oidc/auth` },
        { preferEphemeralSession: true }
      );

      if (result.type === 'error') {
        throw new Error(`Authorization failed with error code ${result.error?.code}`);
      }
      if (result.type !== 'success') {
        return null;
      }
      const { code } = result.params;
      if (!code || !request.codeVerifier) {
        throw new Error('Authorization succeeded without a code or a code verifier');
      }
      return { code, codeVerifier: request.codeVerifier, redirectUri };
    },
  };
}
