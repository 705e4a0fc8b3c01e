import { describe, expect, it } from 'vitest';

import { deleteExpiredAuthRecords } from '../../src/auth/expiredRecords.service.js';
import { issueSession } from '../../src/auth/sessions.service.js';
import { sessions } from '../../src/shared/database/tables/auth.js';
import { MS_PER_DAY } from '../../src/shared/time.js';
import { requestAccount, sendRefresh } from '../support/authFactories.js';
import { findTablesContaining } from '../support/databaseSearch.js';
import { createUser } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

async function createSession() {
  return issueSession(server.context, await createUser(server));
}

async function rotateToken(refreshToken) {
  return (await sendRefresh(server, refreshToken)).json().refreshToken;
}

describe('POST /auth/refresh', () => {
  it('returns a valid access token and a different refresh token', async () => {
    const { refreshToken } = await createSession();

    const tokens = (await sendRefresh(server, refreshToken)).json();

    expect(tokens.refreshToken).not.toBe(refreshToken);
    expect((await requestAccount(server, tokens.accessToken)).statusCode).toBe(200);
  });

  it('returns the same refresh token when a request is repeated days after a lost response', async () => {
    const { refreshToken } = await createSession();
    const lostToken = await rotateToken(refreshToken);
    server.advanceTime(3 * MS_PER_DAY);

    const response = await sendRefresh(server, refreshToken);

    expect(response.statusCode).toBe(200);
    expect(response.json().refreshToken).toBe(lostToken);
  });

  it('accepts concurrent requests with one refresh token', async () => {
    const { refreshToken } = await createSession();

    const responses = await Promise.all([1, 2, 3].map(() => sendRefresh(server, refreshToken)));

    expect(responses.map(({ statusCode }) => statusCode)).toEqual([200, 200, 200]);
  });

  it('revokes the session when a token is reused after its successor', async () => {
    const { refreshToken } = await createSession();
    const newestToken = await rotateToken(await rotateToken(refreshToken));

    const response = await sendRefresh(server, refreshToken);

    expect(response.statusCode).toBe(401);
    expect((await sendRefresh(server, newestToken)).statusCode).toBe(401);
  });

  it('returns 401 after 180 days without a refresh', async () => {
    const { refreshToken } = await createSession();
    server.advanceTime(180 * MS_PER_DAY);

    expect((await sendRefresh(server, refreshToken)).statusCode).toBe(401);
  });

  it.each(['', 'not-a-token', '\0.\0'])('returns 401 for the malformed token %j', async (token) => {
    expect((await sendRefresh(server, token)).statusCode).toBe(401);
  });

  it('stores no refresh token in the database', async () => {
    const { refreshToken } = await createSession();

    const [, secret] = (await rotateToken(refreshToken)).split('.');

    expect(await findTablesContaining(server, [secret])).toEqual([]);
  });
});

describe('POST /auth/sign-out', () => {
  it('ends the session of the calling device only', async () => {
    const user = await createUser(server);
    const phone = await issueSession(server.context, user);
    const tablet = await issueSession(server.context, user);

    await server.sendRequest(null, 'POST', '/auth/sign-out', { refreshToken: phone.refreshToken });

    expect((await sendRefresh(server, phone.refreshToken)).statusCode).toBe(401);
    expect((await sendRefresh(server, tablet.refreshToken)).statusCode).toBe(200);
  });
});

describe('deleteExpiredAuthRecords', () => {
  it('deletes an expired session and keeps a valid one', async () => {
    await createSession();
    server.advanceTime(181 * MS_PER_DAY);
    const { refreshToken } = await createSession();

    await deleteExpiredAuthRecords(server.context);

    expect(await server.context.database.$count(sessions)).toBe(1);
    expect((await sendRefresh(server, refreshToken)).statusCode).toBe(200);
  });
});
