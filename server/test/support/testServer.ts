import { randomUUID } from 'node:crypto';

import { afterAll, beforeAll, beforeEach, inject } from 'vitest';

import { createDatabaseIfMissing, dropDatabase, getDatabaseUrl } from '../../dev/databases.js';
import { buildApp } from '../../src/app.js';
import { signAccessToken } from '../../src/auth/accessTokens.js';
import { parseConfig } from '../../src/shared/config/config.js';
import { connectDatabase } from '../../src/shared/database/database.js';
import { users } from '../../src/shared/database/tables/users.js';
import { createLogger } from '../../src/shared/logger.js';

/**
 * Builds the whole app on a database of its own for the calling test file, and empties it before
 * each test. Assign `server.currentTime` to fix the clock.
 */
export function setUpTestServer(settings = {}) {
  const databaseName = `brickorbit_test_${randomUUID()}`;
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
  };

  beforeAll(async () => {
    await createDatabaseIfMissing(databaseName, inject('templateName'));
    const config = parseConfig({
      DATABASE_URL: getDatabaseUrl(databaseName),
      PUBLIC_URL: 'http://localhost:3000',
      SECRET_KEY: randomUUID(),
      LOG_LEVEL: 'error',
      ...settings,
    });
    const logger = createLogger(config.LOG_LEVEL);
    server.context = {
      config,
      logger,
      database: connectDatabase(config.DATABASE_URL, logger),
      getCurrentTime: () => server.currentTime ?? new Date(),
    };
    server.app = await buildApp(server.context);
  });

  beforeEach(async () => {
    server.currentTime = undefined;
    await server.context.database.delete(users);
  });

  afterAll(async () => {
    await server.app.close();
    await server.context.database.$client.end();
    await dropDatabase(databaseName);
  });

  return server;
}
