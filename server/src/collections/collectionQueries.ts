import { and, eq, inArray, lte, type SQL, sql } from 'drizzle-orm';

import type { BuildSummary } from '../builds/builds.schemas.js';
import { listBuildSummaries } from '../builds/buildSummaries.js';
import { matchProfileBuilds, matchVisibleUsers, type Viewer } from '../builds/buildVisibility.js';
import type { Context } from '../context.js';
import type { Queryable } from '../shared/database/database.js';
import { builds } from '../shared/database/tables/builds.js';
import { type CollectionRow, collections } from '../shared/database/tables/collections.js';
import { users } from '../shared/database/tables/users.js';
import { ApiError } from '../shared/errors/ApiError.js';
import type { Page } from '../shared/http/pagination.js';
import {
  mapUserSummary,
  USER_SUMMARY_COLUMNS,
  type UserSummaryRow,
} from '../users/users.mapper.js';
import { getVisibleUser } from '../users/users.service.js';
import { type CoverRow, mapCollection } from './collections.mapper.js';
import type { Collection, CollectionDetail } from './collections.schemas.js';

const COVER_COUNT = 3;

export function createCollectionNotFoundError(collectionId: string): ApiError {
  return new ApiError('not_found', `Collection ${collectionId} was not found`);
}

/** Returns the newest builds of each collection, those with a thumbnail first. */
function listCoverRows(database: Queryable, buildCondition: SQL | undefined): Promise<CoverRow[]> {
  const rankedBuilds = database
    .select({
      id: builds.id,
      collectionId: builds.collectionId,
      theme: builds.theme,
      smallThumbnailKey: builds.smallThumbnailKey,
      buildCount: sql<number>`count(*) over (partition by ${builds.collectionId})::int`.as(
        'build_count'
      ),
      rank: sql`row_number() over (partition by ${builds.collectionId}
        order by ${builds.smallThumbnailKey} is null, ${builds.createdAt} desc, ${builds.id})`.as(
        'rank'
      ),
    })
    .from(builds)
    .where(buildCondition)
    .as('ranked_builds');
  return database
    .select()
    .from(rankedBuilds)
    .where(lte(rankedBuilds.rank, COVER_COUNT))
    .orderBy(rankedBuilds.rank);
}

/** Adds counts and covers, from the builds that match `buildCondition` or else from all. */
export async function summarizeCollections(
  context: Context,
  viewer: Viewer,
  rows: CollectionRow[],
  buildCondition?: SQL
): Promise<Collection[]> {
  const collectionIds = rows.map(({ id }) => id);
  const coverRows = await listCoverRows(
    context.database,
    and(inArray(builds.collectionId, collectionIds), buildCondition)
  );
  return rows.map((row) => {
    const ownCoverRows = coverRows.filter(({ collectionId }) => collectionId === row.id);
    return mapCollection(context, viewer, row, ownCoverRows);
  });
}

function listCollectionRows(database: Queryable, ownerId: string): Promise<CollectionRow[]> {
  return database
    .select()
    .from(collections)
    .where(eq(collections.ownerId, ownerId))
    .orderBy(collections.createdAt, collections.id);
}

export async function listOwnCollections(context: Context, userId: string): Promise<Collection[]> {
  return summarizeCollections(
    context,
    { userId },
    await listCollectionRows(context.database, userId)
  );
}

/** Lists the public collections on a profile, with their published builds only. */
export async function listUserCollections(
  context: Context,
  viewer: Viewer,
  handle: string
): Promise<Collection[]> {
  const owner = await getVisibleUser(context, viewer, handle);
  const rows = await listCollectionRows(context.database, owner.id);
  const publicRows = rows.filter(({ visibility }) => visibility === 'public');
  return summarizeCollections(context, viewer, publicRows, matchProfileBuilds(owner.id, viewer));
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
  const [summary] = await summarizeCollections(
    context,
    viewer,
    [collection],
    matchProfileBuilds(owner.id, viewer)
  );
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
  const where = and(eq(builds.collectionId, collectionId), matchProfileBuilds(owner.id, viewer));
  return listBuildSummaries(context, viewer, { where, cursor });
}
