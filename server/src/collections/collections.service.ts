import { and, eq, type SQL } from 'drizzle-orm';

import type { Context } from '../context.js';
import type { Queryable } from '../shared/database/database.js';
import { collections } from '../shared/database/tables/collections.js';
import { runUserTransaction } from '../shared/database/transaction.js';
import { ApiError } from '../shared/errors/ApiError.js';
import { createCollectionNotFoundError } from './collectionQueries.js';
import { mapCollection } from './collections.mapper.js';
import type { Collection, CreateCollectionInput } from './collections.schemas.js';
import { summarizeCollections } from './collectionSummaries.js';

const MAX_COLLECTION_COUNT = 100;

function matchOwnedCollection(userId: string, collectionId: string): SQL | undefined {
  return and(eq(collections.id, collectionId), eq(collections.ownerId, userId));
}

/** Checks the collection into which a build is put. No collection means Unsorted. */
export async function assertCollectionOwned(
  database: Queryable,
  userId: string,
  collectionId: string | null | undefined
): Promise<void> {
  if (!collectionId) return;
  if ((await database.$count(collections, matchOwnedCollection(userId, collectionId))) === 0) {
    throw new ApiError('collection_not_found', `The user has no collection ${collectionId}`);
  }
}

export function createCollection(
  context: Context,
  userId: string,
  input: CreateCollectionInput
): Promise<Collection> {
  return runUserTransaction(context.database, userId, async (transaction) => {
    const collectionCount = await transaction.$count(collections, eq(collections.ownerId, userId));
    if (collectionCount >= MAX_COLLECTION_COUNT) {
      throw new ApiError(
        'collection_limit_reached',
        `A user has at most ${MAX_COLLECTION_COUNT} collections`
      );
    }
    const [row] = await transaction
      .insert(collections)
      .values({ ...input, ownerId: userId })
      .returning();
    return mapCollection(context, { userId }, row, []);
  });
}

export async function updateCollection(
  context: Context,
  userId: string,
  collectionId: string,
  { name, visibility }: Partial<CreateCollectionInput>
): Promise<Collection> {
  const rows = await context.database
    .update(collections)
    .set({ name: name ?? collections.name, visibility: visibility ?? collections.visibility })
    .where(matchOwnedCollection(userId, collectionId))
    .returning();
  if (rows.length === 0) throw createCollectionNotFoundError(collectionId);
  const [collection] = await summarizeCollections(context, { userId }, rows, 'library');
  return collection;
}

/** The foreign key moves the collection's builds to Unsorted. */
export async function deleteCollection(
  { database }: Context,
  userId: string,
  collectionId: string
): Promise<void> {
  const { rowCount } = await runUserTransaction(database, userId, (transaction) =>
    transaction.delete(collections).where(matchOwnedCollection(userId, collectionId))
  );
  if (!rowCount) throw createCollectionNotFoundError(collectionId);
}
