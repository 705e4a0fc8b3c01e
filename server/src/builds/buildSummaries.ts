import { desc, eq, type Placeholder, type SQL } from 'drizzle-orm';

import type { Context } from '../context.js';
import type { Queryable } from '../shared/database/database.js';
import type { PreparableQuery } from '../shared/database/preparedQuery.js';
import { builds } from '../shared/database/tables/builds.js';
import { users } from '../shared/database/tables/users.js';
import {
  createPage,
  DEFAULT_PAGE_SIZE,
  type Page,
  INLINE_PAGE_LIMIT,
} from '../shared/http/pagination.js';
import { USER_SUMMARY_COLUMNS } from '../users/users.mapper.js';
import { type BuildSummaryRow, mapBuildSummary, SUMMARY_COLUMNS } from './builds.mapper.js';
import type { BuildSummary } from './builds.schemas.js';
import type { Viewer } from './buildVisibility.js';

/** The selection that `mapBuildSummary` needs, from `builds` joined with their owners in `users`. */
export const BUILD_SUMMARY_COLUMNS = { build: SUMMARY_COLUMNS, owner: USER_SUMMARY_COLUMNS };

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle infers it.
export function selectBuildSummaries(database: Queryable) {
  return database
    .select(BUILD_SUMMARY_COLUMNS)
    .from(builds)
    .innerJoin(users, eq(users.id, builds.ownerId))
    .$dynamic();
}

/**
 * Selects a page of builds by first publication, newest first. `where` must include a condition of
 * `buildVisibility.ts` that matches only published builds.
 */
export function selectBuildSummaryPage(
  database: Queryable,
  where: SQL | undefined,
  limit: number | Placeholder = INLINE_PAGE_LIMIT
): PreparableQuery<BuildSummaryRow[]> {
  return selectBuildSummaries(database)
    .where(where)
    .orderBy(desc(builds.publishedAt), desc(builds.id))
    .limit(limit);
}

/** `rows` must come from `selectBuildSummaryPage`. */
export function mapBuildSummaryPage(
  context: Context,
  viewer: Viewer,
  rows: BuildSummaryRow[]
): Page<BuildSummary> {
  const { items, nextCursor } = createPage(rows, DEFAULT_PAGE_SIZE, ({ build }) => {
    if (build.publishedAt === null) throw new Error(`where matched unpublished build ${build.id}`);
    return { time: build.publishedAt, id: build.id };
  });
  return { items: items.map((row) => mapBuildSummary(context, viewer, row)), nextCursor };
}
