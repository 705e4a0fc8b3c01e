import { sql } from 'drizzle-orm';

import type { Queryable } from '../shared/database/database.js';

/** Serializes follows and blocks between two users, so that no follow survives a concurrent block. */
export async function lockUserPair(
  transaction: Queryable,
  userIds: [string, string]
): Promise<void> {
  const [firstId, secondId] = userIds.toSorted();
  await transaction.execute(
    sql`select pg_advisory_xact_lock(hashtext(${firstId}), hashtext(${secondId}))`
  );
}
