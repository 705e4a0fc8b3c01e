import pg from 'pg';

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL || 'postgres://postgres:postgres@127.0.0.1:5432/brickorbit_dev';

const CONNECTION_TIMEOUT_MS = 15_000;

/** Returns the address of another database on the server of `DEV_DATABASE_URL`. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(DEV_DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

async function queryMaintenanceDatabase(text: string, values?: string[]): Promise<pg.QueryResult> {
  const client = new pg.Client({
    connectionString: getDatabaseUrl('postgres'),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(
  databaseName: string,
  templateName = 'template0'
): Promise<void> {
  const { rowCount } = await queryMaintenanceDatabase(
    'select from pg_database where datname = $1',
    [databaseName]
  );
  if (rowCount) return;
  await queryMaintenanceDatabase(
    `create database ${pg.escapeIdentifier(databaseName)} template ${pg.escapeIdentifier(templateName)} encoding 'UTF8'`
  );
}

export async function listDatabaseNames(prefix: string): Promise<string[]> {
  const { rows } = await queryMaintenanceDatabase(
    'select datname from pg_database where starts_with(datname, $1)',
    [prefix]
  );
  return rows.map(({ datname }) => datname);
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await queryMaintenanceDatabase(
    `drop database if exists ${pg.escapeIdentifier(databaseName)} with (force)`
  );
}
