import { and, desc, eq, inArray, ne, not, sql } from 'drizzle-orm';

import { matchListedBuilds } from '../builds/buildVisibility.js';
import type { Context } from '../context.js';
import { defineQuery, inlineNumber, type Placeholders } from '../shared/database/preparedQuery.js';
import { builds } from '../shared/database/tables/builds.js';
import { followerCounts } from '../shared/database/tables/derived.js';
import { users } from '../shared/database/tables/users.js';
import { getBuilderColumns, mapBuilder, matchFollowedUsers } from './builders.mapper.js';
import type { Builder } from './users.schemas.js';

const RECENT_BUILD_COUNT = 100;
const SUGGESTION_COUNT = 10;

const querySuggestedBuilders = defineQuery((database, viewer: Placeholders<{ userId: string }>) => {
  const recentOwnerIds = database
    .select({ ownerId: builds.ownerId })
    .from(builds)
    .where(and(matchListedBuilds(viewer), ne(builds.ownerId, viewer.userId)))
    .orderBy(desc(builds.publishedAt))
    .limit(inlineNumber(RECENT_BUILD_COUNT));
  return database
    .select(getBuilderColumns(viewer))
    .from(users)
    .leftJoin(followerCounts, eq(followerCounts.userId, users.id))
    .where(and(inArray(users.id, recentOwnerIds), not(matchFollowedUsers(viewer))))
    .orderBy(sql`${followerCounts.followerCount} desc nulls last`, users.handle)
    .limit(inlineNumber(SUGGESTION_COUNT));
});

/** Returns the most followed among the builders who published recently and are not yet followed. */
export async function listSuggestedBuilders(context: Context, userId: string): Promise<Builder[]> {
  const viewer = { userId };
  const rows = await querySuggestedBuilders(context.database, viewer);
  return rows.map((row) => mapBuilder(context, viewer, row));
}
