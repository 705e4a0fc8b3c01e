import { and, desc, eq, sql } from 'drizzle-orm';

import {
  matchVisibleUsers,
  selectExcludedUserIds,
  type Viewer,
} from '../builds/buildVisibility.js';
import type { Context } from '../context.js';
import { defineQuery, type Placeholders } from '../shared/database/preparedQuery.js';
import { followerCounts } from '../shared/database/tables/derived.js';
import { follows } from '../shared/database/tables/relationships.js';
import { users } from '../shared/database/tables/users.js';
import {
  createPage,
  type CursorParameters,
  DEFAULT_PAGE_SIZE,
  getCursorParameters,
  matchRowsAfterPosition,
  type Page,
  PAGE_LIMIT,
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

interface FollowListParameters extends FollowSummaryParameters, CursorParameters {
  isFollowerList: boolean;
}

interface FollowListOptions {
  handle: string;
  direction: 'followers' | 'following';
  cursor?: string;
}

const queryFollowSummary = defineQuery(
  (database, { userId, viewerId }: Placeholders<FollowSummaryParameters>) => {
    const viewer = { userId: viewerId };
    // One lookup per excluded user. For a join, PostgreSQL would assume an average number of
    // followers and read every follower of a popular builder.
    const excludedFollowerCount = sql`(
      select count(distinct (
        select follower_id from ${follows} where follower_id = excluded.id and followee_id = ${userId}
      )) from ${selectExcludedUserIds(viewer)} as excluded)`;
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

const queryFollows = defineQuery(
  (
    database,
    { userId, viewerId, isFollowerList, ...position }: Placeholders<FollowListParameters>
  ) => {
    const viewer = { userId: viewerId };
    const [profileColumn, listedColumn] = isFollowerList
      ? [follows.followeeId, follows.followerId]
      : [follows.followerId, follows.followeeId];
    return database
      .select({ ...getBuilderColumns(viewer), followedAt: follows.createdAt })
      .from(follows)
      .innerJoin(users, eq(users.id, listedColumn))
      .where(
        and(
          eq(profileColumn, userId),
          matchVisibleUsers(listedColumn, viewer),
          matchRowsAfterPosition(follows.createdAt, listedColumn, position)
        )
      )
      .orderBy(desc(follows.createdAt), desc(listedColumn))
      .limit(PAGE_LIMIT);
  }
);

/** Lists the most recent follow first. */
export async function listFollows(
  context: Context,
  viewer: Viewer,
  { handle, direction, cursor }: FollowListOptions
): Promise<Page<Builder>> {
  const user = await getVisibleUser(context, viewer, handle);
  const rows = await queryFollows(context.database, {
    userId: user.id,
    viewerId: viewer.userId,
    isFollowerList: direction === 'followers',
    ...getCursorParameters(cursor),
  });
  const page = createPage(rows, DEFAULT_PAGE_SIZE, (row) => ({ time: row.followedAt, id: row.id }));
  return { ...page, items: page.items.map((row) => mapBuilder(context, viewer, row)) };
}
