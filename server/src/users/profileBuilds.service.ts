import { and, count, desc, eq, sql } from 'drizzle-orm';

import { mapBuildSummary } from '../builds/builds.mapper.js';
import type { BuildSummary } from '../builds/builds.schemas.js';
import {
  mapBuildSummaryPage,
  selectBuildSummaries,
  selectBuildSummaryPage,
} from '../builds/buildSummaries.js';
import {
  getProfileParameters,
  matchProfileBuilds,
  type ProfileParameters,
  type Viewer,
} from '../builds/buildVisibility.js';
import type { Context } from '../context.js';
import { defineQuery, type Placeholders } from '../shared/database/preparedQuery.js';
import { builds } from '../shared/database/tables/builds.js';
import { builderThemeCounts } from '../shared/database/tables/derived.js';
import type { UserRow } from '../shared/database/tables/users.js';
import {
  type CursorParameters,
  getCursorParameters,
  matchRowsAfterPosition,
  type Page,
  PAGE_LIMIT,
} from '../shared/http/pagination.js';
import type { ThemeSlug } from '../themes/themeCatalog.js';
import type { Profile } from './profiles.schemas.js';

interface BuildFilters {
  theme?: ThemeSlug;
  collectionId?: string;
}

type BuildPageParameters = ProfileParameters & BuildFilters & CursorParameters;

interface PinnedBuildParameters extends ProfileParameters {
  buildIds: string[];
}

const queryBuildPage = defineQuery((database, placeholders: Placeholders<BuildPageParameters>) => {
  const { theme, collectionId } = placeholders;
  return selectBuildSummaryPage(
    database,
    and(
      matchProfileBuilds(placeholders),
      theme && eq(builds.theme, theme),
      collectionId && eq(builds.collectionId, collectionId),
      matchRowsAfterPosition(builds.publishedAt, builds.id, placeholders)
    ),
    PAGE_LIMIT
  );
});

export async function listProfileBuilds(
  context: Context,
  viewer: Viewer,
  ownerId: string,
  { theme, collectionId, cursor }: BuildFilters & { cursor?: string }
): Promise<Page<BuildSummary>> {
  const rows = await queryBuildPage(context.database, {
    theme,
    collectionId,
    ...getProfileParameters(ownerId, viewer),
    ...getCursorParameters(cursor),
  });
  return mapBuildSummaryPage(context, viewer, rows);
}

const queryPinnedBuilds = defineQuery(
  (database, { buildIds, ...profile }: Placeholders<PinnedBuildParameters>) =>
    selectBuildSummaries(database)
      .where(and(sql`${builds.id} = any(${buildIds})`, matchProfileBuilds(profile)))
      .orderBy(sql`array_position(${buildIds}, ${builds.id})`)
);

export async function listPinnedBuilds(
  context: Context,
  viewer: Viewer,
  { id: ownerId, pinnedBuildIds: buildIds }: UserRow
): Promise<BuildSummary[]> {
  if (buildIds.length === 0) return [];
  const rows = await queryPinnedBuilds(context.database, {
    buildIds,
    ...getProfileParameters(ownerId, viewer),
  });
  return rows.map((row) => mapBuildSummary(context, viewer, row));
}

const queryStoredThemeCounts = defineQuery(
  (database, { ownerId }: Placeholders<ProfileParameters>) =>
    database
      .select({ theme: builderThemeCounts.theme, buildCount: builderThemeCounts.buildCount })
      .from(builderThemeCounts)
      .where(eq(builderThemeCounts.ownerId, ownerId))
      .orderBy(desc(builderThemeCounts.buildCount), builderThemeCounts.theme)
);

/** The stored counts omit hidden builds, which their owner sees. */
const queryOwnThemeCounts = defineQuery((database, profile: Placeholders<ProfileParameters>) =>
  database
    .select({ theme: builds.theme, buildCount: count() })
    .from(builds)
    .where(matchProfileBuilds(profile))
    .groupBy(builds.theme)
    .orderBy(desc(count()), builds.theme)
);

/** `ownerId` must be visible to `viewer`. */
export async function countProfileBuilds(
  { database }: Context,
  viewer: Viewer,
  ownerId: string
): Promise<Pick<Profile, 'buildCount' | 'themes'>> {
  const profile = getProfileParameters(ownerId, viewer);
  const queryRows = profile.isOwner ? queryOwnThemeCounts : queryStoredThemeCounts;
  const rows = await queryRows(database, profile);
  return {
    buildCount: rows.reduce((total, row) => total + row.buildCount, 0),
    themes: rows.map((row) => row.theme),
  };
}
