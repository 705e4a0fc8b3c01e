import { and, count, desc, eq, inArray } from 'drizzle-orm';

import { mapBuildSummary } from '../builds/builds.mapper.js';
import type { BuildSummary } from '../builds/builds.schemas.js';
import { listBuildSummaries, selectBuildSummaries } from '../builds/buildSummaries.js';
import { matchProfileBuilds, type Viewer } from '../builds/buildVisibility.js';
import type { Context } from '../context.js';
import { getFollowSummary } from '../follows/followQueries.js';
import { builds } from '../shared/database/tables/builds.js';
import type { UserRow } from '../shared/database/tables/users.js';
import type { Page } from '../shared/http/pagination.js';
import type { ThemedPageQuery } from '../themes/themes.schemas.js';
import type { Profile } from './profiles.schemas.js';
import { mapProfileDetails } from './users.mapper.js';
import { getVisibleUser } from './users.service.js';

export async function getProfile(
  context: Context,
  viewer: Viewer,
  handle: string
): Promise<Profile> {
  const user = await getVisibleUser(context, viewer, handle);
  const [pinnedBuilds, buildTotals, followSummary] = await Promise.all([
    listPinnedBuilds(context, viewer, user),
    countProfileBuilds(context, viewer, user.id),
    getFollowSummary(context, viewer, user.id),
  ]);
  return {
    ...mapProfileDetails(context, viewer, user),
    ...buildTotals,
    ...followSummary,
    pinnedBuilds,
    isOwn: user.id === viewer.userId,
    shareUrl: `${context.config.PUBLIC_URL}/u/${user.handle}`,
  };
}

export async function listUserBuilds(
  context: Context,
  viewer: Viewer,
  handle: string,
  { theme, cursor }: ThemedPageQuery
): Promise<Page<BuildSummary>> {
  const user = await getVisibleUser(context, viewer, handle);
  const where = and(matchProfileBuilds(user.id, viewer), theme && eq(builds.theme, theme));
  return listBuildSummaries(context, viewer, { where, cursor });
}

async function listPinnedBuilds(
  context: Context,
  viewer: Viewer,
  { id: ownerId, pinnedBuildIds }: UserRow
): Promise<BuildSummary[]> {
  if (pinnedBuildIds.length === 0) return [];
  const rows = await selectBuildSummaries(context.database).where(
    and(inArray(builds.id, pinnedBuildIds), matchProfileBuilds(ownerId, viewer))
  );
  return rows
    .map((row) => mapBuildSummary(context, viewer, row))
    .sort((first, second) => pinnedBuildIds.indexOf(first.id) - pinnedBuildIds.indexOf(second.id));
}

async function countProfileBuilds(
  { database }: Context,
  viewer: Viewer,
  ownerId: string
): Promise<Pick<Profile, 'buildCount' | 'themes'>> {
  const rows = await database
    .select({ theme: builds.theme, buildCount: count() })
    .from(builds)
    .where(matchProfileBuilds(ownerId, viewer))
    .groupBy(builds.theme)
    .orderBy(desc(count()), builds.theme);
  return {
    buildCount: rows.reduce((total, row) => total + row.buildCount, 0),
    themes: rows.map((row) => row.theme),
  };
}
