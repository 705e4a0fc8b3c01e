import { sql } from 'drizzle-orm';
import { beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';

import { buildApp } from '../src/app.js';
import { createLogger } from '../src/shared/logger.js';
import {
  createBrowser,
  createUserWithPassword,
  EMAIL,
  PASSWORD,
  redeemGrant,
  requestAccount,
  requestResetUrl,
  sendRefresh,
} from './support/authFactories.js';
import { createReadyBuild, fetchBuild } from './support/buildFactories.js';
import { createUser } from './support/factories.js';
import { setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();
let logText = '';

beforeAll(async () => {
  await server.app.close();
  server.context.logger = createLogger('debug', { write: (line) => (logText += line) });
  server.app = await buildApp(server.context);
});

beforeEach(() => {
  logText = '';
});

function findLoggedValues(values) {
  return values.filter((value) => logText.includes(value));
}

describe('logs at debug level', () => {
  it('hold no email, password, code or token after a sign-in, refresh and password reset', async () => {
    await createUserWithPassword(server);
    const browser = createBrowser(server.app);

    const { grant } = await browser.signIn();
    const { accessToken, refreshToken } = (await redeemGrant(server, grant)).json();
    await requestAccount(server, accessToken);
    await sendRefresh(server, refreshToken);
    const resetUrl = await requestResetUrl(server);
    await browser.sendRequest(resetUrl, { password: 'new-password' });

    expect(logText).toContain('"route":"/reset-password/:resetToken"');
    const resetToken = resetUrl.split('/').at(-1);
    expect(
      findLoggedValues([
        EMAIL,
        PASSWORD,
        'new-password',
        grant.code,
        grant.codeVerifier,
        accessToken,
        refreshToken,
        resetToken,
      ])
    ).toEqual([]);
  });

  it.each(['/s/secret-token', '/s/secret-token/unknown', '/s/secret-token%E0%A4%A'])(
    'hold no link token after a request for %s',
    async (path) => {
      await createReadyBuild(server, await createUser(server), { linkToken: 'secret-token' });

      await createBrowser(server.app).sendRequest(path);

      expect(logText).toContain('incoming request');
      expect(logText).not.toContain('secret-token');
    }
  );

  it('hold no media grant when the media store fails', async () => {
    const owner = await createUser(server);
    const { modelUrl } = await fetchBuild(server, owner, await createReadyBuild(server, owner));
    vi.spyOn(server.context.mediaStore, 'openFile').mockRejectedValue(new Error('EIO'));

    await server.sendRequest(null, 'GET', modelUrl);

    expect(logText).toContain('EIO');
    expect(logText).not.toContain(new URL(modelUrl).searchParams.get('grant'));
  });

  it('hold no parameter of a failed query', async () => {
    const error = await server.context.database
      .execute(sql`select ${PASSWORD} from missing_table`)
      .catch((queryError) => queryError);

    server.context.logger.error({ err: error }, 'Request failed');

    expect(logText).toContain('missing_table');
    expect(logText).not.toContain(PASSWORD);
  });
});

describe('a logged error', () => {
  it('has the code of its cause, such as the reason for a failed fetch', () => {
    const write = vi.fn();
    const cause = Object.assign(new Error(), { code: 'ECONNREFUSED' });

    createLogger('error', { write }).error({ err: new TypeError('fetch failed', { cause }) });

    expect(JSON.parse(write.mock.lastCall[0]).err.cause.code).toBe('ECONNREFUSED');
  });
});
