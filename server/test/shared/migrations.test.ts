import { randomUUID } from 'node:crypto';
import { cp, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { afterAll, beforeAll, describe, expect, inject, it } from 'vitest';

import { createDatabaseIfMissing, getDatabaseUrl } from '../../dev/databases.js';
import journal from '../../migrations/meta/_journal.json';
import { hashToken } from '../../src/auth/opaqueTokens.js';
import { refreshSession } from '../../src/auth/sessions.service.js';
import { closeContext } from '../../src/context.js';
import { getSearchResults } from '../../src/search/search.service.js';
import { migrateDatabase } from '../../src/shared/database/migrateDatabase.js';
import { getIds } from '../support/responses.js';
import { createTestContext } from '../support/testServer.js';

const FIRST_RELEASE_MIGRATION_COUNT = 4;

const userId = randomUUID();
const buildId = randomUUID();
const sessionId = randomUUID();
const refreshToken = `${sessionId}.secret`;

let context;

async function applyFirstReleaseMigrations(database) {
  const directory = await mkdtemp(join(tmpdir(), 'brickorbit-migrations-'));
  await cp('migrations', directory, { recursive: true });
  const entries = journal.entries.slice(0, FIRST_RELEASE_MIGRATION_COUNT);
  await writeFile(join(directory, 'meta/_journal.json'), JSON.stringify({ ...journal, entries }));
  await migrate(database, { migrationsFolder: directory });
  await rm(directory, { recursive: true });
}

beforeAll(async () => {
  const databaseName = `${inject('templateName')}_upgrade`;
  await createDatabaseIfMissing(databaseName);
  context = createTestContext({ DATABASE_URL: getDatabaseUrl(databaseName) });
  await applyFirstReleaseMigrations(context.database);
  await context.database.execute(`
    insert into users (id, auth_subject, handle, display_name, created_at)
    values ('${userId}', 'subject', 'mira_builds', 'Zoë Okafor', '2025-12-31T23:59:59Z');
    insert into sessions (id, user_id, token_hash, expires_at)
    values ('${sessionId}', '${userId}', '${hashToken(refreshToken)}', '2100-01-01T00:00Z');
    insert into builds (id, owner_id, title, theme, status, model_key, is_published, published_at)
    values ('${buildId}', '${userId}', 'Café', 'city', 'ready', 'key', true, '2026-01-01T00:00Z')`);
  await migrateDatabase(getDatabaseUrl(databaseName));
});

afterAll(() => closeContext(context));

describe('a migrated database of release 1.0.0', () => {
  it.each([
    ['builds', 'cafe zoe', buildId],
    ['builders', 'oka', userId],
  ])('finds the existing %s by search', async (type, q, expectedId) => {
    const results = await getSearchResults(context, userId, { q, type });

    expect(getIds(results[type])).toEqual([expectedId]);
  });

  it('refreshes an existing session', async () => {
    expect((await refreshSession(context, refreshToken)).refreshToken).toContain(sessionId);
  });
});
