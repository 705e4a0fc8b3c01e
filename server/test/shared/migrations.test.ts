import { randomUUID } from 'node:crypto';
import { cp, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { afterAll, beforeAll, describe, expect, inject, it, onTestFinished, vi } from 'vitest';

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

async function applyFirstReleaseMigrations(database) {
  const directory = await mkdtemp(join(tmpdir(), 'brickorbit-migrations-'));
  await cp('migrations', directory, { recursive: true });
  const entries = journal.entries.slice(0, FIRST_RELEASE_MIGRATION_COUNT);
  await writeFile(join(directory, 'meta/_journal.json'), JSON.stringify({ ...journal, entries }));
  await migrate(database, { migrationsFolder: directory });
  await rm(directory, { recursive: true });
}

/** The global teardown drops every database whose name starts with the template's. */
async function createFirstReleaseContext(databaseSuffix) {
  const databaseName = `${inject('templateName')}_${databaseSuffix}`;
  await createDatabaseIfMissing(databaseName);
  const context = createTestContext({ DATABASE_URL: getDatabaseUrl(databaseName) });
  await applyFirstReleaseMigrations(context.database);
  await context.database.execute(`
    insert into users (id, auth_subject, handle, display_name, created_at)
    values ('${userId}', 'subject', 'mira_builds', 'Zoë O’Brien', '2025-12-31T23:59:59Z');
    insert into sessions (id, user_id, token_hash, expires_at)
    values ('${sessionId}', '${userId}', '${hashToken(refreshToken)}', '2100-01-01T00:00Z');
    insert into builds (id, owner_id, title, theme, status, model_key, is_published, published_at)
    values ('${buildId}', '${userId}', 'R2-D2 Café', 'city', 'ready', 'key', true,
      '2026-01-01T00:00Z')`);
  return context;
}

async function listSchemaObjectNames({ database }) {
  const { rows } = await database.execute(`
    select table_name || '.' || column_name as name from information_schema.columns
    where table_schema = 'public'
    union select indexname from pg_indexes where schemaname = 'public'
    union select proname from pg_proc where pronamespace = 'public'::regnamespace`);
  return rows.map(({ name }) => name);
}

async function isBlockingAnotherConnection(client) {
  const { rowCount } = await client.query(
    'select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))'
  );
  return rowCount > 0;
}

describe('migrateDatabase', () => {
  it('does not deadlock with a profile change in an instance of release 1.0.0', async () => {
    const context = await createFirstReleaseContext('rolling');
    const client = await context.database.$client.connect();
    onTestFinished(() => closeContext(context));
    onTestFinished(() => client.release());
    // The first of the two table locks that the trigger of a profile change takes.
    await client.query('begin; lock user_search_documents in row exclusive mode');

    const migration = migrateDatabase(context.config.DATABASE_URL);
    await vi.waitUntil(() => isBlockingAnotherConnection(client), 30_000);
    await client.query("update users set display_name = 'Mira'; commit");

    await expect(migration).resolves.toBeUndefined();
  });
});

describe('a migrated database of release 1.0.0', () => {
  let context;
  let firstReleaseObjectNames;

  beforeAll(async () => {
    context = await createFirstReleaseContext('upgrade');
    firstReleaseObjectNames = await listSchemaObjectNames(context);
    await migrateDatabase(context.config.DATABASE_URL);
  });

  afterAll(() => closeContext(context));

  it('keeps the columns, indexes and functions that 1.0.0 uses during a rolling upgrade', async () => {
    const objectNames = await listSchemaObjectNames(context);

    expect(firstReleaseObjectNames.filter((name) => !objectNames.includes(name))).toEqual([]);
  });

  it.each([
    ['builds', 'cafe zoe', buildId],
    ['builds', 'r2d2 obrien', buildId],
    ['builders', 'bri', userId],
    ['builders', 'obrien', userId],
  ])('finds the existing %s with %j', async (type, q, expectedId) => {
    const results = await getSearchResults(context, userId, { q, type });

    expect(getIds(results[type])).toEqual([expectedId]);
  });

  it('matches a rewritten document with the search conditions of 1.0.0', async () => {
    const { rows } = await context.database.execute(`
      select build_id as id from build_search_documents
      where list_search_prefixes(folded_text) @> list_search_keys(fold_search_text('r2-d2'))
        and folded_text like '%' || fold_search_text('r2-d2') || '%'`);

    expect(getIds(rows)).toEqual([buildId]);
  });

  it('refreshes an existing session', async () => {
    expect((await refreshSession(context, refreshToken)).refreshToken).toContain(sessionId);
  });
});
