import { sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import type pg from 'pg';

import { type Database, DRIZZLE_OPTIONS, type Queryable } from './database.js';

/** A transaction that exposes its connection, so that pg-boss can take part in it. */
export type Transaction = Queryable & { $client: pg.PoolClient };

/** Replaces Drizzle's `database.transaction`, which leaks its pooled connection when BEGIN fails. */
export async function runTransaction<Result>(
  database: Database,
  run: (transaction: Transaction) => Promise<Result>
): Promise<Result> {
  const client = await database.$client.connect();
  try {
    const connection = drizzle(client, DRIZZLE_OPTIONS);
    return await connection.transaction(() => run(connection));
  } finally {
    client.release();
  }
}

/**
 * Serializes changes to one user's builds, photos, jobs, quota and collections until the
 * transaction ends. Take it before any row lock on those tables, so that no deadlock is possible.
 */
export async function lockUser(transaction: Transaction, userId: string): Promise<void> {
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtextextended(${userId}, 0))`);
}

export function runUserTransaction<Result>(
  database: Database,
  userId: string,
  run: (transaction: Transaction) => Promise<Result>
): Promise<Result> {
  return runTransaction(database, async (transaction) => {
    await lockUser(transaction, userId);
    return run(transaction);
  });
}
