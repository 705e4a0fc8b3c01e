import { createHash, randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';

import { logins } from '../../src/shared/database/tables/auth.js';
import { createUser } from './factories.js';

export const EMAIL = 'mira@example.com';
export const PASSWORD = 'correct horse battery';
const REDIRECT_URI = 'brickorbit://auth';

/** The stored form of `PASSWORD`, at a cost of 16 so that a sign-in takes no measurable time. */
const PASSWORD_HASH = 'scrypt:16:salt:P9XhKRbsgibvKwGe1r-DouNIY-Fle6I9OzOfNpkwpCw';

/** Creates a user who can sign in with `email` and `PASSWORD`. */
export async function createUserWithPassword(server, email = EMAIL) {
  const user = await createUser(server);
  await server.context.database
    .update(logins)
    .set({ email, passwordHash: PASSWORD_HASH })
    .where(eq(logins.userId, user.id));
  return user;
}

/** Keeps cookies, follows redirects on the server and submits the provider's automatic form. */
export function createBrowser(app) {
  const cookies = {};

  async function sendRequest(url, form = undefined) {
    const response = await app.inject({
      url,
      cookies,
      method: form ? 'POST' : 'GET',
      headers: { accept: 'text/html', 'content-type': 'application/x-www-form-urlencoded' },
      payload: form && new URLSearchParams(form).toString(),
    });
    for (const { name, value } of response.cookies) cookies[name] = value;
    if (/^(\/|http:\/\/localhost:3000)/.test(response.headers.location))
      return sendRequest(response.headers.location);
    const [, action, xsrf] =
      /action="([^"]+)".*name="xsrf" value="([^"]+)"/s.exec(response.body) ?? [];
    return action ? sendRequest(action, { xsrf, logout: 'yes' }) : response;
  }

  /** Opens the sign-in page as the app does. A `parameters` value of '' omits that parameter. */
  async function startAuthorization(parameters = {}) {
    const codeVerifier = randomUUID() + randomUUID();
    const query = new URLSearchParams({
      client_id: 'brickorbit-app',
      redirect_uri: REDIRECT_URI,
      response_type: 'code',
      scope: 'openid',
      code_challenge: createHash('sha256').update(codeVerifier).digest('base64url'),
      code_challenge_method: 'S256',
      ...parameters,
    });
    const response = await sendRequest(`/oidc/auth?${query}`);
    return { response, codeVerifier, signInPath: `/sign-in/${cookies._interaction}` };
  }

  /** Returns the last response, and the authorization grant when it redirects to the app. */
  async function submitForm(subpath, form = {}) {
    const { codeVerifier, signInPath } = await startAuthorization();
    const response = await sendRequest(signInPath + subpath, {
      email: EMAIL,
      password: PASSWORD,
      ...form,
    });
    const code = URL.parse(response.headers.location)?.searchParams.get('code');
    return { response, grant: code && { code, codeVerifier, redirectUri: REDIRECT_URI } };
  }

  return {
    sendRequest,
    startAuthorization,
    signIn: (form) => submitForm('', form),
    createAccount: (form) => submitForm('/create-account', form),
  };
}

export function redeemGrant(server, grant) {
  return server.sendRequest(null, 'POST', '/auth/session', grant);
}

export function sendRefresh(server, refreshToken) {
  return server.sendRequest(null, 'POST', '/auth/refresh', { refreshToken });
}

export function requestAccount(server, accessToken) {
  return server.app.inject({ url: '/me', headers: { authorization: `Bearer ${accessToken}` } });
}

export async function fetchGrantAccount(server, grant) {
  const { accessToken } = (await redeemGrant(server, grant)).json();
  return (await requestAccount(server, accessToken)).json();
}

/** Requests a password reset and returns the link from the mail. */
export async function requestResetUrl(server) {
  await createBrowser(server.app).sendRequest('/forgot-password', { email: EMAIL });
  return /http\S+/.exec(server.context.mailer.sentMessages.at(-1).text)[0];
}
