import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';

export type Database = NodePgDatabase & { $client: pg.Pool };

/** A `Database` or one of its transactions. */
export type Queryable = PgDatabase<NodePgQueryResultHKT>;

export const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;

const CONNECTION_TIMEOUT_MS = 10_000;
const KEEP_ALIVE_DELAY_MS = 30_000;

const SESSION_SETTINGS = [
  // Subqueries that never run count towards the cost at which PostgreSQL compiles a query, and
  // compiling takes far longer than any query here.
  'set jit = off',
  // A host that disappears during a transaction keeps its locks, and every worker would wait on them.
  "set idle_in_transaction_session_timeout = '30s'",
];

export function connectDatabase(databaseUrl: string, logger: Logger): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // Without probes, a query to a host that has disappeared waits for its result forever.
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    onConnect: (client) => client.query(SESSION_SETTINGS.join(';')),
  });
  // Without these listeners, a connection that PostgreSQL closes terminates the process.
  const logConnectionError = (error: Error): void =>
    logger.warn({ err: error }, 'PostgreSQL connection failed');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return drizzle(pool, DRIZZLE_OPTIONS);
}
