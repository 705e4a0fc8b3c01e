import { describe, expect, it, vi } from 'vitest';

import { issueSession } from '../../src/auth/sessions.service.js';
import {
  createBrowser,
  createUserWithPassword,
  EMAIL,
  fetchGrantAccount,
  redeemGrant,
  requestAccount,
  requestResetUrl,
  sendRefresh,
} from '../support/authFactories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
const NEW_PASSWORD = 'a new password';

function sendResetRequest() {
  return createBrowser(server.app).sendRequest('/forgot-password', { email: EMAIL });
}

function submitNewPassword(resetUrl, password = NEW_PASSWORD) {
  return createBrowser(server.app).sendRequest(resetUrl, { password });
}

describe('password reset request', () => {
  it('renders the same page whether or not the email has an account', async () => {
    const unknownResponse = await sendResetRequest();
    await createUserWithPassword(server);

    const knownResponse = await sendResetRequest();

    expect([knownResponse.statusCode, unknownResponse.statusCode]).toEqual([200, 200]);
    expect(knownResponse.body).toBe(unknownResponse.body);
  });

  it('sends no mail to an email without an account', async () => {
    await sendResetRequest();

    expect(server.context.mailer.sentMessages).toEqual([]);
  });

  it('logs an SMTP failure without revealing it on the page', async () => {
    await createUserWithPassword(server);
    vi.spyOn(server.context.mailer, 'sendMail').mockRejectedValue(new Error('ECONNREFUSED'));
    const logError = vi.spyOn(server.context.logger, 'error').mockReturnValue();

    const response = await sendResetRequest();

    expect(response.statusCode).toBe(200);
    expect(logError).toHaveBeenCalledWith(expect.anything(), 'Password reset mail was not sent');
  });
});

describe('password reset link', () => {
  it('replaces the old password with the new one', async () => {
    const user = await createUserWithPassword(server);

    await submitNewPassword(await requestResetUrl(server));

    const { grant } = await createBrowser(server.app).signIn({ password: NEW_PASSWORD });
    expect((await fetchGrantAccount(server, grant)).id).toBe(user.id);
    expect((await createBrowser(server.app).signIn()).response.statusCode).toBe(400);
  });

  it('invalidates access tokens, refresh tokens and unredeemed codes at once', async () => {
    const session = await issueSession(server.context, await createUserWithPassword(server));
    const { grant } = await createBrowser(server.app).signIn();

    await submitNewPassword(await requestResetUrl(server));

    expect((await requestAccount(server, session.accessToken)).statusCode).toBe(401);
    expect((await sendRefresh(server, session.refreshToken)).statusCode).toBe(401);
    expect((await redeemGrant(server, grant)).statusCode).toBe(401);
  });

  it('works once when it is submitted twice at once', async () => {
    await createUserWithPassword(server);
    const resetUrl = await requestResetUrl(server);

    const responses = await Promise.all([submitNewPassword(resetUrl), submitNewPassword(resetUrl)]);

    expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([200, 410]);
  });

  it('expires when another link of the same user is used', async () => {
    await createUserWithPassword(server);
    const firstUrl = await requestResetUrl(server);
    await submitNewPassword(await requestResetUrl(server));

    const response = await createBrowser(server.app).sendRequest(firstUrl);

    expect(response.body).toContain('This link has expired');
  });

  it('expires after 60 minutes', async () => {
    await createUserWithPassword(server);
    const resetUrl = await requestResetUrl(server);
    server.advanceTime(60 * 60_000);

    const response = await submitNewPassword(resetUrl);

    expect(response.statusCode).toBe(410);
  });

  it('stays valid after it is opened and a short password is rejected', async () => {
    await createUserWithPassword(server);
    const resetUrl = await requestResetUrl(server);
    await createBrowser(server.app).sendRequest(resetUrl);
    await submitNewPassword(resetUrl, 'short');

    const response = await submitNewPassword(resetUrl);

    expect(response.body).toContain('Password changed');
  });
});
