import { and, eq, type SQL, sql } from 'drizzle-orm';

import type { BuildSummary } from '../builds/builds.schemas.js';
import { listBuildSummaries } from '../builds/buildSummaries.js';
import { matchListedBuilds } from '../builds/buildVisibility.js';
import type { Context } from '../context.js';
import {
  CANDIDATE_COUNT,
  matchPageCandidates,
  RECENT_ROW_COUNT,
} from '../shared/database/pageCandidates.js';
import { builds } from '../shared/database/tables/builds.js';
import { follows } from '../shared/database/tables/relationships.js';
import { matchRowsAfterCursor, type Page } from '../shared/http/pagination.js';
import type { FeedQuery } from './feed.schemas.js';

export function getFeed(
  context: Context,
  userId: string,
  { cursor, following, theme }: FeedQuery
): Promise<Page<BuildSummary>> {
  const viewer = { userId };
  const isInFeed = and(matchListedBuilds(viewer), theme && eq(builds.theme, theme));
  const where = following ? matchFolloweeBuilds(userId, isInFeed, cursor) : isInFeed;
  return listBuildSummaries(context, viewer, { where, cursor });
}

/** Matches the next page of the builds that satisfy `isInFeed` and belong to a followee. */
function matchFolloweeBuilds(
  followerId: string,
  isInFeed: SQL | undefined,
  cursor: string | undefined
): SQL {
  const isCandidate = and(isInFeed, matchRowsAfterCursor(builds.publishedAt, builds.id, cursor));
  const newestFirst = sql`order by published_at desc, id desc`;
  const newestRowsQuery = sql`
    select id from (
      select id, published_at, owner_id from ${builds}
      where ${isCandidate} ${newestFirst} limit ${RECENT_ROW_COUNT}
    ) as recent_builds
    where owner_id in (select followee_id from ${follows} where follower_id = ${followerId})
    ${newestFirst}`;
  const completeQuery = sql`
    select id from ${follows}, lateral (
      select id, published_at from ${builds}
      where owner_id = followee_id and ${isCandidate} ${newestFirst} limit ${CANDIDATE_COUNT}
    ) as followee_builds
    where follower_id = ${followerId}
    ${newestFirst}`;
  return matchPageCandidates(builds.id, { recentQueries: [newestRowsQuery], completeQuery });
}
