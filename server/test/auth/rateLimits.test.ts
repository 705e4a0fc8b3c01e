import { describe, expect, it, onTestFinished } from 'vitest';

import { buildApp } from '../../src/app.js';
import { consumeRateLimit } from '../../src/auth/rateLimits.js';
import {
  createBrowser,
  createUserWithPassword,
  EMAIL,
  PASSWORD,
  requestResetUrl,
} from '../support/authFactories.js';
import { createDraft, PHOTOS_BY_ANGLE, sendChunk } from '../support/buildFactories.js';
import { createUser } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer({ RATE_LIMIT_MULTIPLIER: '1' });

async function countRequests(name, subject, requestCount) {
  await Promise.all(
    Array.from({ length: requestCount }, () => consumeRateLimit(server.context, name, subject))
  );
}

describe('sign-in rate limit', () => {
  it('rejects the correct password after 10 failed attempts, and shows the wait', async () => {
    await createUserWithPassword(server);
    await countRequests('signInByEmail', EMAIL, 9);
    await createBrowser(server.app).signIn({ password: 'wrong password' });

    const { response } = await createBrowser(server.app).signIn();

    expect(response.statusCode).toBe(429);
    expect(response.body).toContain('Too many attempts. Try again in 15 minutes.');
  });

  it('starts again after a successful sign-in', async () => {
    await createUserWithPassword(server);
    await countRequests('signInByEmail', EMAIL, 9);
    await createBrowser(server.app).signIn();

    const { response } = await createBrowser(server.app).signIn();

    expect(response.statusCode).toBe(303);
  });

  it('starts again after a password reset', async () => {
    await createUserWithPassword(server);
    await countRequests('signInByEmail', EMAIL, 10);
    await createBrowser(server.app).sendRequest(await requestResetUrl(server), {
      password: PASSWORD,
    });

    const { response } = await createBrowser(server.app).signIn();

    expect(response.statusCode).toBe(303);
  });
});

describe('rate limits', () => {
  it('rejects the 21st account creation from one address', async () => {
    await countRequests('accountCreation', '127.0.0.1', 20);

    const { response } = await createBrowser(server.app).createAccount();

    expect(response.statusCode).toBe(429);
  });

  it('counts password reset requests for one email across two API instances', async () => {
    const otherApp = await buildApp(server.context);
    onTestFinished(() => otherApp.close());

    const responses = await Promise.all(
      [server.app, otherApp, server.app, otherApp].map((app) =>
        createBrowser(app).sendRequest('/forgot-password', { email: EMAIL })
      )
    );

    expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([200, 200, 200, 429]);
  });

  it('returns rate_limited with Retry-After for the 21st report of a user', async () => {
    const user = await createUser(server);
    await countRequests('report', user.id, 20);

    const response = await server.sendRequest(user, 'POST', '/reports', {});

    expect(response.json()).toMatchObject({
      code: 'rate_limited',
      retryAfterSeconds: Number(response.headers['retry-after']),
    });
  });

  it('returns rate_limited for the 601st upload chunk of a user', async () => {
    const user = await createUser(server);
    const draft = await createDraft(server, user);
    await countRequests('upload', user.id, 600);

    const response = await sendChunk(server, user, draft, PHOTOS_BY_ANGLE.front);

    expect(response.json().code).toBe('rate_limited');
  });
});

describe('client address', () => {
  function sendResetRequest({ remoteAddress = '127.0.0.1', forwardedFor = '' }) {
    return server.app.inject({
      method: 'POST',
      url: '/forgot-password',
      remoteAddress,
      headers: { 'x-forwarded-for': forwardedFor },
    });
  }

  it.each([
    [
      'two clients of a trusted proxy separately',
      { forwardedFor: '192.0.2.1' },
      { forwardedFor: '192.0.2.2' },
      400,
    ],
    [
      'an untrusted peer as one client, whatever it forwards',
      { remoteAddress: '192.0.2.1' },
      { remoteAddress: '192.0.2.1', forwardedFor: '192.0.2.2' },
      429,
    ],
    [
      'an IPv6 /64 prefix as one client',
      { remoteAddress: '2001:db8::1' },
      { remoteAddress: '2001:db8::2' },
      429,
    ],
    [
      'IPv4-mapped addresses separately',
      { remoteAddress: '::ffff:192.0.2.1' },
      { remoteAddress: '::ffff:192.0.2.2' },
      400,
    ],
  ])('counts %s', async (_name, firstClient, secondClient, expectedStatus) => {
    await Promise.all(Array.from({ length: 20 }, () => sendResetRequest(firstClient)));

    const response = await sendResetRequest(secondClient);

    expect(response.statusCode).toBe(expectedStatus);
  });
});
