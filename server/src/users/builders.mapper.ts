import { eq, type SQL, sql } from 'drizzle-orm';

import type { Viewer, ViewerParameters } from '../builds/buildVisibility.js';
import type { Context } from '../context.js';
import { builderThemeCounts } from '../shared/database/tables/derived.js';
import { follows } from '../shared/database/tables/relationships.js';
import { users } from '../shared/database/tables/users.js';
import { mapUserSummary, USER_SUMMARY_COLUMNS, type UserSummaryRow } from './users.mapper.js';
import type { Builder } from './users.schemas.js';

type BuilderColumns = typeof USER_SUMMARY_COLUMNS & {
  buildCount: SQL<number>;
  isFollowing: SQL<boolean>;
};

type BuilderRow = UserSummaryRow & Pick<Builder, 'buildCount' | 'isFollowing'>;

/** Matches the rows of `users` that the viewer follows. */
export function matchFollowedUsers({ userId }: ViewerParameters): SQL<boolean> {
  return sql`exists (select from ${follows}
    where follower_id = ${userId} and ${eq(follows.followeeId, users.id)})`;
}

/** The columns of a row in a list of builders, for a query on `users`. */
export function getBuilderColumns(viewer: ViewerParameters): BuilderColumns {
  return {
    ...USER_SUMMARY_COLUMNS,
    buildCount: sql`(select coalesce(sum(build_count), 0)::integer from ${builderThemeCounts}
      where ${eq(builderThemeCounts.ownerId, users.id)})`,
    isFollowing: matchFollowedUsers(viewer),
  };
}

export function mapBuilder(context: Context, viewer: Viewer, row: BuilderRow): Builder {
  const { buildCount, isFollowing } = row;
  return { buildCount, isFollowing, ...mapUserSummary(context, viewer, row) };
}
