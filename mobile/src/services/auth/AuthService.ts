/** The result of an authorization code flow with PKCE, which the server exchanges for a session. */
export interface AuthorizationGrant {
  code: string;
  codeVerifier: string;
  redirectUri: string;
}

export interface AuthService {
  /** Opens the sign-in pages. Resolves to null when the user closes them without signing in. */
  requestAuthorization(): Promise<AuthorizationGrant | null>;
}
