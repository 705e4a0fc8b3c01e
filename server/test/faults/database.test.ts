import { describe, expect, inject, it, onTestFinished, vi } from 'vitest';

import { createDatabaseIfMissing, getDatabaseUrl } from '../../dev/databases.js';
import { issueSession } from '../../src/auth/sessions.service.js';
import { closeContext, prepareDatabase } from '../../src/context.js';
import { createUser } from '../support/factories.js';
import { createTestContext, setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer({ LOG_LEVEL: 'silent' });

describe('a connection', () => {
  it('is released when PostgreSQL terminated it before a transaction began', async () => {
    const user = await createUser(server);
    const pool = server.context.database.$client;
    const client = await pool.connect();
    await expect(client.query('select pg_terminate_backend(pg_backend_pid())')).rejects.toThrow();
    vi.spyOn(pool, 'connect').mockResolvedValueOnce(client);

    await expect(issueSession(server.context, user)).rejects.toThrow('begin');

    expect(pool.totalCount - pool.idleCount).toBe(0);
  });

  it('has a timeout for the locks of a client that disappears during a transaction', async () => {
    const { rows } = await server.context.database.execute(
      'show idle_in_transaction_session_timeout'
    );

    expect(rows).toEqual([{ idle_in_transaction_session_timeout: '30s' }]);
  });
});

describe('GET /health/ready', () => {
  it('returns 503 while PostgreSQL is unreachable', async () => {
    vi.spyOn(server.context.database.$client, 'query').mockRejectedValue(new Error('ECONNREFUSED'));

    const response = await server.sendRequest(null, 'GET', '/health/ready');

    expect(response.statusCode).toBe(503);
  });
});

describe('prepareDatabase', () => {
  it('succeeds for each of four concurrent callers on an empty database', async () => {
    // The global teardown drops every database with this prefix.
    const databaseName = `${inject('templateName')}_empty`;
    await createDatabaseIfMissing(databaseName);
    const contexts = [1, 2, 3, 4].map(() =>
      createTestContext({ DATABASE_URL: getDatabaseUrl(databaseName) })
    );
    onTestFinished(() => Promise.all(contexts.map(closeContext)));

    const results = await Promise.allSettled(contexts.map(prepareDatabase));

    expect(results.filter(({ status }) => status === 'rejected')).toEqual([]);
  });
});
