import { and, eq } from 'drizzle-orm';

import type { BuildSummary } from '../builds/builds.schemas.js';
import { matchVisibleUsers, type Viewer } from '../builds/buildVisibility.js';
import type { Context } from '../context.js';
import type { Queryable } from '../shared/database/database.js';
import { defineQuery, type Placeholders } from '../shared/database/preparedQuery.js';
import { type CollectionRow, collections } from '../shared/database/tables/collections.js';
import { users } from '../shared/database/tables/users.js';
import { ApiError } from '../shared/errors/ApiError.js';
import type { Page } from '../shared/http/pagination.js';
import { listProfileBuilds } from '../users/profileBuilds.service.js';
import {
  mapUserSummary,
  USER_SUMMARY_COLUMNS,
  type UserSummaryRow,
} from '../users/users.mapper.js';
import { getVisibleUser } from '../users/users.service.js';
import type { Collection, CollectionDetail } from './collections.schemas.js';
import { summarizeCollections } from './collectionSummaries.js';

export function createCollectionNotFoundError(collectionId: string): ApiError {
  return new ApiError('not_found', `Collection ${collectionId} was not found`);
}

const queryCollections = defineQuery((database, { ownerId }: Placeholders<{ ownerId: string }>) =>
  database
    .select()
    .from(collections)
    .where(eq(collections.ownerId, ownerId))
    .orderBy(collections.createdAt, collections.id)
);

export async function listOwnCollections(context: Context, userId: string): Promise<Collection[]> {
  const rows = await queryCollections(context.database, { ownerId: userId });
  return summarizeCollections(context, { userId }, rows, 'library');
}

/** Lists the public collections on a profile, with their published builds only. */
export async function listUserCollections(
  context: Context,
  viewer: Viewer,
  handle: string
): Promise<Collection[]> {
  const owner = await getVisibleUser(context, viewer, handle);
  const rows = await queryCollections(context.database, { ownerId: owner.id });
  const publicRows = rows.filter(({ visibility }) => visibility === 'public');
  return summarizeCollections(context, viewer, publicRows, 'profile');
}

async function getViewableCollection(
  database: Queryable,
  viewer: Viewer,
  collectionId: string
): Promise<{ collection: CollectionRow; owner: UserSummaryRow }> {
  const [row] = await database
    .select({ collection: collections, owner: USER_SUMMARY_COLUMNS })
    .from(collections)
    .innerJoin(users, eq(users.id, collections.ownerId))
    .where(and(eq(collections.id, collectionId), matchVisibleUsers(collections.ownerId, viewer)));
  const isViewable =
    row && (row.collection.visibility === 'public' || row.owner.id === viewer.userId);
  if (!isViewable) throw createCollectionNotFoundError(collectionId);
  return row;
}

export async function getCollection(
  context: Context,
  viewer: Viewer,
  collectionId: string
): Promise<CollectionDetail> {
  const { collection, owner } = await getViewableCollection(context.database, viewer, collectionId);
  const [summary] = await summarizeCollections(context, viewer, [collection], 'profile');
  return {
    ...summary,
    owner: mapUserSummary(context, viewer, owner),
    isOwn: owner.id === viewer.userId,
    shareUrl:
      collection.visibility === 'public' ? `${context.config.PUBLIC_URL}/c/${collection.id}` : null,
  };
}

export async function listCollectionBuilds(
  context: Context,
  viewer: Viewer,
  collectionId: string,
  cursor?: string
): Promise<Page<BuildSummary>> {
  const { owner } = await getViewableCollection(context.database, viewer, collectionId);
  return listProfileBuilds(context, viewer, owner.id, { collectionId, cursor });
}
