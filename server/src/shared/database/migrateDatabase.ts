import { fileURLToPath } from 'node:url';

import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../../migrations', import.meta.url));

/**
 * Applies pending migrations and then calls `afterMigration`. An advisory lock covers both, which
 * lets several processes start at once.
 */
export async function migrateDatabase(
  databaseUrl: string,
  afterMigration?: () => Promise<void>
): Promise<void> {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    await client.query("select pg_advisory_lock(hashtext('brickorbit_migrations'))");
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
    await afterMigration?.();
  } finally {
    await client.end();
  }
}
