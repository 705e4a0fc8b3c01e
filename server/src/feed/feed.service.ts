import { and, eq, type Placeholder, type SQL, sql } from 'drizzle-orm';

import type { BuildSummary } from '../builds/builds.schemas.js';
import { mapBuildSummaryPage, selectBuildSummaryPage } from '../builds/buildSummaries.js';
import { matchListedBuilds } from '../builds/buildVisibility.js';
import type { Context } from '../context.js';
import { matchPageCandidates, RECENT_ROW_COUNT } from '../shared/database/pageCandidates.js';
import { defineQuery, inlineNumber, type Placeholders } from '../shared/database/preparedQuery.js';
import { builds } from '../shared/database/tables/builds.js';
import { follows } from '../shared/database/tables/relationships.js';
import {
  type CursorParameters,
  getCursorParameters,
  matchRowsAfterPosition,
  type Page,
  INLINE_PAGE_LIMIT,
} from '../shared/http/pagination.js';
import type { ThemeSlug } from '../themes/themeCatalog.js';
import type { FeedQuery } from './feed.schemas.js';

/** The builds of fewer followees seldom fill a page from the newest rows. */
export const MANY_FOLLOWEES_THRESHOLD = 500;

interface FeedParameters extends CursorParameters {
  userId: string;
  theme?: ThemeSlug;
}

const queryFeed = defineQuery((database, placeholders: Placeholders<FeedParameters>) =>
  selectBuildSummaryPage(database, matchFeedBuilds(placeholders))
);

const queryFollowingFeed = defineQuery((database, placeholders: Placeholders<FeedParameters>) =>
  selectBuildSummaryPage(
    database,
    matchFolloweeBuilds(placeholders.userId, matchFeedBuilds(placeholders))
  )
);

export async function getFeed(
  context: Context,
  userId: string,
  { cursor, following, theme }: FeedQuery
): Promise<Page<BuildSummary>> {
  const queryRows = following ? queryFollowingFeed : queryFeed;
  const rows = await queryRows(context.database, { userId, theme, ...getCursorParameters(cursor) });
  return mapBuildSummaryPage(context, { userId }, rows);
}

function matchFeedBuilds({
  userId,
  theme,
  ...position
}: Placeholders<FeedParameters>): SQL | undefined {
  return and(
    matchListedBuilds({ userId }),
    theme && eq(builds.theme, theme),
    matchRowsAfterPosition(builds.publishedAt, builds.id, position)
  );
}

/** Matches the next page of the builds that satisfy `isCandidate` and belong to a followee. */
function matchFolloweeBuilds(followerId: Placeholder, isCandidate: SQL | undefined): SQL {
  const newestFirst = sql`order by published_at desc, id desc`;
  const followeeIds = sql`select followee_id from ${follows} where follower_id = ${followerId}`;
  const hasManyFollowees = sql`exists (${followeeIds} offset ${inlineNumber(MANY_FOLLOWEES_THRESHOLD)})`;
  const recentQuery = sql`
    select id from (
      select id, published_at, owner_id from ${builds}
      where ${isCandidate} ${newestFirst} limit ${inlineNumber(RECENT_ROW_COUNT)}
    ) as recent_builds
    where ${hasManyFollowees} and owner_id in (${followeeIds})
    ${newestFirst}`;
  const completeQuery = sql`
    select id from ${follows}, lateral (
      select id, published_at from ${builds}
      where owner_id = followee_id and ${isCandidate} ${newestFirst} limit ${INLINE_PAGE_LIMIT}
    ) as followee_builds
    where follower_id = ${followerId}
    ${newestFirst}`;
  return matchPageCandidates(builds.id, { recentQuery, completeQuery });
}
