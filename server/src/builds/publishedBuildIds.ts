import { createHash } from 'node:crypto';

import { eq } from 'drizzle-orm';

import { publishedBuildIds } from '../shared/database/tables/builds.js';
import type { Transaction } from '../shared/database/transaction.js';
import { createBuildNotFoundError } from './buildQueries.js';

// Clients choose build ids, and a public link contains one. If the id of a deleted build could be
// used again, the links that its owner shared would show someone else's build.

function hashBuildId(buildId: string): Buffer {
  return createHash('sha256').update(buildId.toLowerCase()).digest();
}

export async function recordPublishedBuildId(
  transaction: Transaction,
  buildId: string
): Promise<void> {
  await transaction
    .insert(publishedBuildIds)
    .values({ idHash: hashBuildId(buildId) })
    .onConflictDoNothing();
}

export async function assertBuildIdNeverPublished(
  transaction: Transaction,
  buildId: string
): Promise<void> {
  const rowCount = await transaction.$count(
    publishedBuildIds,
    eq(publishedBuildIds.idHash, hashBuildId(buildId))
  );
  if (rowCount > 0) throw createBuildNotFoundError(buildId);
}
