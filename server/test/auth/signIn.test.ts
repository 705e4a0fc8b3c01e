import { describe, expect, it, onTestFinished } from 'vitest';

import { buildApp } from '../../src/app.js';
import {
  createBrowser,
  createUserWithPassword,
  EMAIL,
  fetchGrantAccount,
  PASSWORD,
  redeemGrant,
} from '../support/authFactories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

describe('sign-in page', () => {
  it('issues a session for the user who enters their email and password', async () => {
    const user = await createUserWithPassword(server);

    const { grant } = await createBrowser(server.app).signIn();

    expect(await fetchGrantAccount(server, grant)).toMatchObject({ id: user.id, email: EMAIL });
  });

  it.each([
    ['a wrong password', { password: 'wrong password' }],
    ['an unknown email', { email: 'nobody@example.com' }],
  ])('shows the same error for %s', async (_name, form) => {
    await createUserWithPassword(server);

    const { response } = await createBrowser(server.app).signIn(form);

    expect(response.statusCode).toBe(400);
    expect(response.body).toContain('That email and password do not match.');
  });

  it('keeps the typed email as text after an error, but not the password', async () => {
    const { response } = await createBrowser(server.app).signIn({ email: '"><b>mira' });

    expect(response.body).toContain('value="&quot;&gt;&lt;b&gt;mira"');
    expect(response.body).not.toContain(PASSWORD);
  });

  it('asks for the password again in a browser that has signed in before', async () => {
    await createUserWithPassword(server);
    const browser = createBrowser(server.app);
    await browser.signIn();

    const { response } = await browser.startAuthorization();

    expect(response.body).toContain('<h1>Sign in</h1>');
  });

  it('signs a second person in to their own account in the same browser', async () => {
    await createUserWithPassword(server);
    const secondUser = await createUserWithPassword(server, 'tomek@example.com');
    const browser = createBrowser(server.app);
    await browser.signIn();

    const { grant } = await browser.signIn({ email: 'tomek@example.com' });

    expect((await fetchGrantAccount(server, grant)).id).toBe(secondUser.id);
  });

  it('rejects a form from a browser that did not start the sign-in', async () => {
    await createUserWithPassword(server);
    const { signInPath } = await createBrowser(server.app).startAuthorization();

    const response = await createBrowser(server.app).sendRequest(signInPath, {
      email: EMAIL,
      password: PASSWORD,
    });

    expect(response.statusCode).toBe(400);
    expect(response.body).toContain('Sign-in failed, try again');
  });
});

describe('authorization endpoint', () => {
  it('returns an error to the app when the PKCE challenge is missing', async () => {
    const { response } = await createBrowser(server.app).startAuthorization({
      code_challenge: '',
      code_challenge_method: '',
    });

    expect(response.headers.location).toMatch(/^brickorbit:\/\/auth\?error=invalid_request/);
  });

  it('shows the error page instead of redirecting to an unregistered redirect_uri', async () => {
    const { response } = await createBrowser(server.app).startAuthorization({
      redirect_uri: 'other://auth',
    });

    expect(response.statusCode).toBe(400);
    expect(response.body).toContain('Sign-in failed, try again');
  });

  it('returns invalid_request to the app when a parameter contains a NUL character', async () => {
    const { response } = await createBrowser(server.app).startAuthorization({ state: 'a\0b' });

    expect(response.headers.location).toMatch(/^brickorbit:\/\/auth\?error=invalid_request/);
  });
});

describe('POST /auth/session', () => {
  async function createGrant() {
    await createUserWithPassword(server);
    return (await createBrowser(server.app).signIn()).grant;
  }

  it.each([
    ['code', 'unknown'],
    ['codeVerifier', 'x'.repeat(43)],
    ['redirectUri', 'other://auth'],
  ])('returns sign_in_failed for a wrong %s', async (field, value) => {
    const grant = await createGrant();

    const response = await redeemGrant(server, { ...grant, [field]: value });

    expect(response.json().code).toBe('sign_in_failed');
  });

  it('redeems a code once when six requests send it concurrently', async () => {
    const grant = await createGrant();

    const responses = await Promise.all(
      Array.from({ length: 6 }, () => redeemGrant(server, grant))
    );

    expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([
      200, 401, 401, 401, 401, 401,
    ]);
  });

  it('completes a sign-in whose requests alternate between two API instances', async () => {
    const user = await createUserWithPassword(server);
    const apps = [server.app, await buildApp(server.context)];
    onTestFinished(() => apps[1].close());
    let requestCount = 0;
    const loadBalancer = { inject: (request) => apps[requestCount++ % 2].inject(request) };

    const { grant } = await createBrowser(loadBalancer).signIn();

    expect((await fetchGrantAccount(server, grant)).id).toBe(user.id);
  });
});
