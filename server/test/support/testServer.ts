import { randomUUID } from 'node:crypto';
import { mkdir, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';

import { afterAll, afterEach, beforeAll, beforeEach, inject, vi } from 'vitest';

import { createDatabaseIfMissing, getDatabaseUrl } from '../../dev/databases.js';
import { createFakeMailer } from '../../dev/fakeMailer.js';
import { createFakeReceiptVerifier } from '../../dev/fakeReceiptVerifier.js';
import { DEV_OPERATOR_SETTINGS } from '../../dev/operatorSettings.js';
import { buildApp } from '../../src/app.js';
import { signAccessToken } from '../../src/auth/accessTokens.js';
import { closeContext, createContext } from '../../src/context.js';
import { parseConfig } from '../../src/shared/config/config.js';

/** Cascades and triggers empty the other tables. TRUNCATE is far slower for so few rows. */
const DELETE_ALL_ROWS = `delete from users; delete from unreferenced_media; delete from oidc_records;
  delete from rate_limits; delete from published_build_ids; delete from pgboss.job`;

export function createTestContext(settings) {
  const config = parseConfig({
    ...DEV_OPERATOR_SETTINGS,
    PUBLIC_URL: 'http://localhost:3000',
    SECRET_KEY: randomUUID(),
    LOG_LEVEL: 'error',
    MEDIA_DIRECTORY: join(tmpdir(), `brickorbit_test_${randomUUID()}`),
    RATE_LIMIT_MULTIPLIER: '1000',
    ...settings,
  });
  return createContext(config, {
    mailer: createFakeMailer(),
    receiptVerifier: createFakeReceiptVerifier(),
  });
}

/**
 * Builds the whole app for the calling test file, on the database and the media directory of its
 * Vitest worker, and empties both before each test.
 * Assign `server.currentTime` to fix the clock.
 */
export function setUpTestServer(settings = {}) {
  const databaseName = `${inject('templateName')}_${process.env.VITEST_POOL_ID}`;
  const mediaDirectory = join(tmpdir(), databaseName);
  const server = {
    app: undefined,
    context: undefined,
    currentTime: undefined,
    /** Sends a request as `user`, or signed out when `user` is null. */
    async sendRequest(user, method, url, payload = undefined) {
      const headers = {};
      if (user)
        headers.authorization = `Bearer ${signAccessToken(server.context, user.authSubject)}`;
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
    const locations = {
      DATABASE_URL: getDatabaseUrl(databaseName),
      MEDIA_DIRECTORY: mediaDirectory,
    };
    server.context = {
      ...createTestContext({ ...locations, ...settings }),
      getCurrentTime: () => server.currentTime ?? new Date(),
    };
    await server.context.queue.start();
    server.app = await buildApp(server.context);
  });

  beforeEach(async () => {
    server.currentTime = undefined;
    server.context.mailer.sentMessages.length = 0;
    await server.context.database.execute(DELETE_ALL_ROWS);
    await rm(mediaDirectory, { recursive: true, force: true });
    await mkdir(mediaDirectory);
  });

  afterEach(() => vi.restoreAllMocks());

  afterAll(async () => {
    await server.app.close();
    await closeContext(server.context);
    await rm(mediaDirectory, { recursive: true, force: true });
  });

  return server;
}
