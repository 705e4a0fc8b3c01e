import { eq, type Placeholder, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import type { Placeholders } from '../shared/database/preparedQuery.js';
import { builds } from '../shared/database/tables/builds.js';
import { blocks } from '../shared/database/tables/relationships.js';
import { reports } from '../shared/database/tables/reports.js';
import { users } from '../shared/database/tables/users.js';

// The one rule for who sees a build or a user. Every list, count, link and media request applies
// these conditions; a row that they exclude answers 404.

export interface Viewer {
  /** Null when signed out. */
  userId: string | null;
  /** The token of the unlisted link that the viewer opened. */
  linkToken?: string;
}

/** A viewer, or its placeholders in a query of `defineQuery`. */
export interface ViewerParameters {
  userId: Viewer['userId'] | Placeholder;
  linkToken?: string | Placeholder;
}

/** The profile of `ownerId` as the viewer `userId` sees it. */
export interface ProfileParameters {
  ownerId: string;
  userId: Viewer['userId'];
  isOwner: boolean;
}

/** Selects deleted accounts, and users whom the viewer blocks or is blocked by. An `id` can repeat. */
export function selectExcludedUserIds({ userId }: ViewerParameters): SQL {
  return sql`(select id from ${users} where deleted_at is not null
    union all select blocked_id from ${blocks} where blocker_id = ${userId}
    union all select blocker_id from ${blocks} where blocked_id = ${userId})`;
}

export function matchVisibleUsers(userIdColumn: SQLWrapper, viewer: ViewerParameters): SQL {
  return sql`${userIdColumn} not in ${selectExcludedUserIds(viewer)}`;
}

/** Matches the builds that appear in the viewer's feed, search results, themes and counts. */
export function matchListedBuilds(viewer: ViewerParameters): SQL {
  return sql`(${builds.isPublished} and not ${builds.hidden} and ${matchVisibleUsers(builds.ownerId, viewer)})`;
}

export function getProfileParameters(ownerId: string, { userId }: Viewer): ProfileParameters {
  return { ownerId, userId, isOwner: userId === ownerId };
}

/** Matches the builds on a profile, where the owner also sees those that a moderator hid. */
export function matchProfileBuilds(
  profile: ProfileParameters | Placeholders<ProfileParameters>
): SQL {
  const isShown = profile.isOwner ? builds.isPublished : matchListedBuilds(profile);
  return sql`(${eq(builds.ownerId, profile.ownerId)} and ${isShown})`;
}

/** Matches the builds that the viewer may open, with their model and thumbnails. */
export function matchViewableBuilds(viewer: ViewerParameters): SQL {
  return sql`(${matchOwnBuilds(viewer)} or ${matchListedBuilds(viewer)}
    or ${matchLinkedBuilds(viewer)} or ${matchModeratedBuilds(viewer)})`;
}

/** Matches the builds whose source photos the viewer may see. Links never show them. */
export function matchBuildsWithViewablePhotos(viewer: ViewerParameters): SQL {
  const isSignedIn = sql`${viewer.userId}::uuid is not null`;
  return sql`(${matchOwnBuilds(viewer)}
    or (${isSignedIn} and ${builds.showPhotos} and ${matchListedBuilds(viewer)})
    or ${matchModeratedBuilds(viewer)})`;
}

function matchOwnBuilds({ userId }: ViewerParameters): SQL {
  return sql`${builds.ownerId} is not distinct from ${userId}`;
}

function matchLinkedBuilds(viewer: ViewerParameters): SQL {
  if (!viewer.linkToken) return sql`false`;
  return sql`(${eq(builds.linkToken, viewer.linkToken)} and not ${builds.hidden}
    and ${matchVisibleUsers(builds.ownerId, viewer)})`;
}

/** A moderator inspects hidden builds and builds with an open report, but no other private build. */
function matchModeratedBuilds({ userId }: ViewerParameters): SQL {
  return sql`(exists (select from ${users} where id = ${userId} and is_moderator)
    and ${matchVisibleUsers(builds.ownerId, { userId: null })}
    and (${builds.hidden} or ${builds.id} in (select build_id from ${reports} where status = 'open')))`;
}
