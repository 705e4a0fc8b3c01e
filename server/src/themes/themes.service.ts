import { and, count, desc, eq, sql, sum } from 'drizzle-orm';

import { mapBuildSummary } from '../builds/builds.mapper.js';
import type { BuildSummary } from '../builds/builds.schemas.js';
import { selectBuildSummaries } from '../builds/buildSummaries.js';
import {
  matchListedBuilds,
  matchVisibleUsers,
  selectExcludedUserIds,
  type Viewer,
} from '../builds/buildVisibility.js';
import type { Context } from '../context.js';
import { defineQuery, inlineNumber, type Placeholders } from '../shared/database/preparedQuery.js';
import { builds } from '../shared/database/tables/builds.js';
import { builderThemeCounts, themeCounts } from '../shared/database/tables/derived.js';
import { users } from '../shared/database/tables/users.js';
import { mapUserSummary, USER_SUMMARY_COLUMNS } from '../users/users.mapper.js';
import type { UserSummary } from '../users/users.schemas.js';
import { THEME_NAMES, type ThemeSlug, themeSlugSchema } from './themeCatalog.js';
import type { ThemeDetail, ThemeSummary } from './themes.schemas.js';

const TOP_BUILDER_COUNT = 10;

interface CountParameters {
  userId: Viewer['userId'];
}

interface CoverParameters extends CountParameters {
  slugs: ThemeSlug[];
}

interface TopBuilderParameters extends CountParameters {
  slug: ThemeSlug;
}

export async function listThemes(
  context: Context,
  viewer: Viewer,
  slugs: ThemeSlug[] = themeSlugSchema.options
): Promise<ThemeSummary[]> {
  const [counts, covers] = await Promise.all([
    queryThemeCounts(context.database, { userId: viewer.userId }),
    listThemeCovers(context, viewer, slugs),
  ]);
  return slugs.map((slug) => {
    const { buildCount = 0, builderCount = 0 } = counts.find((row) => row.slug === slug) ?? {};
    const cover = covers.find((build) => build.theme === slug) ?? null;
    return { slug, name: THEME_NAMES[slug], buildCount, builderCount, cover };
  });
}

export async function getTheme(
  context: Context,
  viewer: Viewer,
  slug: ThemeSlug
): Promise<ThemeDetail> {
  const [[summary], topBuilders] = await Promise.all([
    listThemes(context, viewer, [slug]),
    listTopBuilders(context, viewer, slug),
  ]);
  return { ...summary, topBuilders };
}

/** Subtracts the few users whom the viewer cannot see from the stored totals. */
const queryThemeCounts = defineQuery((database, viewer: Placeholders<CountParameters>) => {
  const excluded = database
    .select({
      theme: builderThemeCounts.theme,
      buildCount: sum(builderThemeCounts.buildCount).as('excluded_build_count'),
      builderCount: count().as('excluded_builder_count'),
    })
    .from(builderThemeCounts)
    .where(sql`${builderThemeCounts.ownerId} = any(array${selectExcludedUserIds(viewer)})`)
    .groupBy(builderThemeCounts.theme)
    .as('excluded');
  return database
    .select({
      slug: themeCounts.theme,
      buildCount: sql`${themeCounts.buildCount} - coalesce(${excluded.buildCount}, 0)`.mapWith(
        Number
      ),
      builderCount:
        sql`${themeCounts.builderCount} - coalesce(${excluded.builderCount}, 0)`.mapWith(Number),
    })
    .from(themeCounts)
    .leftJoin(excluded, eq(excluded.theme, themeCounts.theme));
});

/** A theme's cover is its newest build. */
const queryThemeCovers = defineQuery((database, { userId, slugs }: Placeholders<CoverParameters>) =>
  selectBuildSummaries(database).where(sql`${builds.id} = any(array(
    select (
      select id from ${builds} where theme = slug and ${matchListedBuilds({ userId })}
      order by published_at desc, id desc limit 1
    ) from unnest(${slugs}::theme[]) as slug))`)
);

async function listThemeCovers(
  context: Context,
  viewer: Viewer,
  slugs: ThemeSlug[]
): Promise<BuildSummary[]> {
  const rows = await queryThemeCovers(context.database, { userId: viewer.userId, slugs });
  return rows.map((row) => mapBuildSummary(context, viewer, row));
}

/** Ranks builders by their number of builds in the theme. */
const queryTopBuilders = defineQuery(
  (database, { userId, slug }: Placeholders<TopBuilderParameters>) =>
    database
      .select(USER_SUMMARY_COLUMNS)
      .from(builderThemeCounts)
      .innerJoin(users, eq(users.id, builderThemeCounts.ownerId))
      .where(
        and(
          eq(builderThemeCounts.theme, slug),
          matchVisibleUsers(builderThemeCounts.ownerId, { userId })
        )
      )
      .orderBy(desc(builderThemeCounts.buildCount), desc(builderThemeCounts.ownerId))
      .limit(inlineNumber(TOP_BUILDER_COUNT))
);

async function listTopBuilders(
  context: Context,
  viewer: Viewer,
  slug: ThemeSlug
): Promise<UserSummary[]> {
  const rows = await queryTopBuilders(context.database, { userId: viewer.userId, slug });
  return rows.map((row) => mapUserSummary(context, viewer, row));
}
