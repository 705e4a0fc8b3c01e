import { randomUUID } from 'node:crypto';
import { mkdir, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';

import { afterAll, afterEach, beforeAll, beforeEach, inject, vi } from 'vitest';

import { createDatabaseIfMissing, dropDatabase, getDatabaseUrl } from '../../dev/databases.js';
import { createFakeMailer } from '../../dev/fakeMailer.js';
import { createFakeReceiptVerifier } from '../../dev/fakeReceiptVerifier.js';
import { DEV_OPERATOR_SETTINGS } from '../../dev/operatorSettings.js';
import { buildApp } from '../../src/app.js';
import { signAccessToken } from '../../src/auth/accessTokens.js';
import { closeContext, createContext } from '../../src/context.js';
import { parseConfig } from '../../src/shared/config/config.js';
import { unreferencedMedia } from '../../src/shared/database/tables/media.js';
import { users } from '../../src/shared/database/tables/users.js';

/**
 * Builds the whole app on a database and a media directory of its own for the calling test file,
 * and empties both before each test. Assign `server.currentTime` to fix the clock.
 */
export function setUpTestServer(settings = {}, externalServices = {}) {
  const databaseName = `brickorbit_test_${randomUUID()}`;
  const mediaDirectory = join(tmpdir(), databaseName);
  const mailer = createFakeMailer();
  const server = {
    app: undefined,
    context: undefined,
    currentTime: undefined,
    /** Sends a request as `user`, or signed out when `user` is null. */
    async sendRequest(user, method, url, payload = undefined) {
      const headers = {};
      if (user)
        headers.authorization = `Bearer ${await signAccessToken(server.context, user.authSubject)}`;
      if (Buffer.isBuffer(payload)) headers['content-type'] = 'application/octet-stream';
      return server.app.inject({ method, url, payload, headers });
    },
    /** Moves the clock forward and fixes it there. */
    advanceTime(durationMs) {
      server.currentTime = new Date(server.context.getCurrentTime().getTime() + durationMs);
    },
    /** Lists every file in the media store. */
    async listMediaKeys() {
      const entries = await readdir(mediaDirectory, { recursive: true, withFileTypes: true });
      return entries
        .filter((entry) => entry.isFile())
        .map((entry) => relative(mediaDirectory, join(entry.parentPath, entry.name)))
        .sort();
    },
  };

  beforeAll(async () => {
    await createDatabaseIfMissing(databaseName, inject('templateName'));
    const config = parseConfig({
      ...DEV_OPERATOR_SETTINGS,
      DATABASE_URL: getDatabaseUrl(databaseName),
      PUBLIC_URL: 'http://localhost:3000',
      SECRET_KEY: randomUUID(),
      LOG_LEVEL: 'error',
      MEDIA_DIRECTORY: mediaDirectory,
      RATE_LIMIT_MULTIPLIER: '1000',
      ...settings,
    });
    server.context = {
      ...createContext(config, {
        mailer,
        receiptVerifier: createFakeReceiptVerifier(),
        ...externalServices,
      }),
      getCurrentTime: () => server.currentTime ?? new Date(),
    };
    await server.context.queue.start();
    server.app = await buildApp(server.context);
  });

  beforeEach(async () => {
    server.currentTime = undefined;
    mailer.sentMessages.length = 0;
    await server.context.database.delete(users);
    await server.context.database.delete(unreferencedMedia);
    await rm(mediaDirectory, { recursive: true, force: true });
    await mkdir(mediaDirectory);
  });

  afterEach(() => vi.restoreAllMocks());

  afterAll(async () => {
    await server.app.close();
    await closeContext(server.context);
    await dropDatabase(databaseName);
    await rm(mediaDirectory, { recursive: true, force: true });
  });

  return server;
}
