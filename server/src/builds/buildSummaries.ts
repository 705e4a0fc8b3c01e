import { and, desc, eq, type SQL } from 'drizzle-orm';

import type { Context } from '../context.js';
import type { Queryable } from '../shared/database/database.js';
import { builds } from '../shared/database/tables/builds.js';
import { users } from '../shared/database/tables/users.js';
import {
  createPage,
  DEFAULT_PAGE_SIZE,
  matchRowsAfterCursor,
  type Page,
} from '../shared/http/pagination.js';
import { USER_SUMMARY_COLUMNS } from '../users/users.mapper.js';
import { mapBuildSummary, SUMMARY_COLUMNS } from './builds.mapper.js';
import type { BuildSummary } from './builds.schemas.js';
import type { Viewer } from './buildVisibility.js';

/** The selection that `mapBuildSummary` needs, from `builds` joined with their owners in `users`. */
export const BUILD_SUMMARY_COLUMNS = { build: SUMMARY_COLUMNS, owner: USER_SUMMARY_COLUMNS };

interface BuildSummaryQuery {
  /** Must include a condition of `buildVisibility.ts` that matches only published builds. */
  where: SQL | undefined;
  cursor?: string;
  pageSize?: number;
}

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle infers it.
export function selectBuildSummaries(database: Queryable) {
  return database
    .select(BUILD_SUMMARY_COLUMNS)
    .from(builds)
    .innerJoin(users, eq(users.id, builds.ownerId))
    .$dynamic();
}

/** Lists published builds by first publication, newest first. */
export async function listBuildSummaries(
  context: Context,
  viewer: Viewer,
  { where, cursor, pageSize = DEFAULT_PAGE_SIZE }: BuildSummaryQuery
): Promise<Page<BuildSummary>> {
  const rows = await selectBuildSummaries(context.database)
    .where(and(where, matchRowsAfterCursor(builds.publishedAt, builds.id, cursor)))
    .orderBy(desc(builds.publishedAt), desc(builds.id))
    .limit(pageSize + 1);
  const { items, nextCursor } = createPage(rows, pageSize, ({ build }) => {
    if (build.publishedAt === null) throw new Error(`where matched unpublished build ${build.id}`);
    return { time: build.publishedAt, id: build.id };
  });
  return { items: items.map((row) => mapBuildSummary(context, viewer, row)), nextCursor };
}
