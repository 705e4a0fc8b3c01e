import { and, lte, sql } from 'drizzle-orm';

import {
  getProfileParameters,
  matchProfileBuilds,
  type ProfileParameters,
  type Viewer,
} from '../builds/buildVisibility.js';
import type { Context } from '../context.js';
import { defineQuery, type Placeholders } from '../shared/database/preparedQuery.js';
import { builds } from '../shared/database/tables/builds.js';
import type { CollectionRow } from '../shared/database/tables/collections.js';
import { mapCollection } from './collections.mapper.js';
import type { Collection } from './collections.schemas.js';

const COVER_COUNT = 3;

interface CoverParameters extends ProfileParameters {
  collectionIds: string[];
  includesUnpublished: boolean;
}

/** Selects the newest builds of each collection, those with a thumbnail first. */
const queryCovers = defineQuery(
  (database, { collectionIds, includesUnpublished, ...profile }: Placeholders<CoverParameters>) => {
    const buildCount = sql<number>`count(*) over (partition by ${builds.collectionId})::int`;
    const rank = sql`row_number() over (partition by ${builds.collectionId}
      order by ${builds.smallThumbnailKey} is null, ${builds.createdAt} desc, ${builds.id})`;
    const rankedBuilds = database
      .select({
        id: builds.id,
        collectionId: builds.collectionId,
        theme: builds.theme,
        smallThumbnailKey: builds.smallThumbnailKey,
        buildCount: buildCount.as('build_count'),
        rank: rank.as('rank'),
      })
      .from(builds)
      .where(
        and(
          sql`${builds.collectionId} = any(${collectionIds})`,
          includesUnpublished ? undefined : matchProfileBuilds(profile)
        )
      )
      .as('ranked_builds');
    return database
      .select()
      .from(rankedBuilds)
      .where(lte(rankedBuilds.rank, COVER_COUNT))
      .orderBy(rankedBuilds.rank);
  }
);

/**
 * Adds counts and covers to `rows`, which must have one owner. Scope `library` counts all builds,
 * and scope `profile` those that the viewer sees on the owner's profile.
 */
export async function summarizeCollections(
  context: Context,
  viewer: Viewer,
  rows: CollectionRow[],
  scope: 'library' | 'profile'
): Promise<Collection[]> {
  if (rows.length === 0) return [];
  const coverRows = await queryCovers(context.database, {
    collectionIds: rows.map(({ id }) => id),
    includesUnpublished: scope === 'library',
    ...getProfileParameters(rows[0].ownerId, viewer),
  });
  return rows.map((row) => {
    const ownCoverRows = coverRows.filter(({ collectionId }) => collectionId === row.id);
    return mapCollection(context, viewer, row, ownCoverRows);
  });
}
