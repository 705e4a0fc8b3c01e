import { and, desc, eq, sql } from 'drizzle-orm';

import { matchExcludedUsers, matchVisibleUsers, type Viewer } from '../builds/buildVisibility.js';
import type { Context } from '../context.js';
import { defineQuery, type Placeholders } from '../shared/database/preparedQuery.js';
import { followerCounts } from '../shared/database/tables/derived.js';
import { follows } from '../shared/database/tables/relationships.js';
import { users } from '../shared/database/tables/users.js';
import {
  createPage,
  DEFAULT_PAGE_SIZE,
  matchRowsAfterCursor,
  type Page,
} from '../shared/http/pagination.js';
import { getBuilderColumns, mapBuilder, matchFollowedUsers } from '../users/builders.mapper.js';
import type { Builder } from '../users/users.schemas.js';
import { getVisibleUser } from '../users/users.service.js';

interface FollowSummary {
  followerCount: number;
  followingCount: number;
  isFollowing: boolean;
}

interface FollowSummaryParameters {
  userId: string;
  viewerId: Viewer['userId'];
}

const COLUMNS_BY_DIRECTION = {
  followers: { profileColumn: follows.followeeId, listedColumn: follows.followerId },
  following: { profileColumn: follows.followerId, listedColumn: follows.followeeId },
};

interface FollowListOptions {
  handle: string;
  direction: keyof typeof COLUMNS_BY_DIRECTION;
  cursor?: string;
}

const queryFollowSummary = defineQuery(
  (database, { userId, viewerId }: Placeholders<FollowSummaryParameters>) => {
    const viewer = { userId: viewerId };
    // Compared with `users.id` instead of the value `userId`, PostgreSQL would assume an average
    // number of followers and read every follower of a popular builder.
    const excludedFollowerCount = database.$count(
      follows,
      and(eq(follows.followeeId, userId), matchExcludedUsers(follows.followerId, viewer))
    );
    return database
      .select({
        followerCount: sql<number>`coalesce(${followerCounts.followerCount}, 0) - ${excludedFollowerCount}::integer`,
        followingCount: database.$count(
          follows,
          and(eq(follows.followerId, userId), matchVisibleUsers(follows.followeeId, viewer))
        ),
        isFollowing: matchFollowedUsers(viewer),
      })
      .from(users)
      .leftJoin(followerCounts, eq(followerCounts.userId, users.id))
      .where(eq(users.id, userId));
  }
);

/** The counts equal the lengths of the two lists as this viewer sees them. */
export async function getFollowSummary(
  { database }: Context,
  viewer: Viewer,
  userId: string
): Promise<FollowSummary> {
  const [summary] = await queryFollowSummary(database, { userId, viewerId: viewer.userId });
  return summary;
}

/** Lists the most recent follow first. */
export async function listFollows(
  context: Context,
  viewer: Viewer,
  { handle, direction, cursor }: FollowListOptions
): Promise<Page<Builder>> {
  const { profileColumn, listedColumn } = COLUMNS_BY_DIRECTION[direction];
  const user = await getVisibleUser(context, viewer, handle);
  const rows = await context.database
    .select({ ...getBuilderColumns(viewer), followedAt: follows.createdAt })
    .from(follows)
    .innerJoin(users, eq(users.id, listedColumn))
    .where(
      and(
        eq(profileColumn, user.id),
        matchVisibleUsers(listedColumn, viewer),
        matchRowsAfterCursor(follows.createdAt, listedColumn, cursor)
      )
    )
    .orderBy(desc(follows.createdAt), desc(listedColumn))
    .limit(DEFAULT_PAGE_SIZE + 1);
  const page = createPage(rows, DEFAULT_PAGE_SIZE, (row) => ({ time: row.followedAt, id: row.id }));
  return { ...page, items: page.items.map((row) => mapBuilder(context, viewer, row)) };
}
