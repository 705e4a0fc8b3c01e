import { and, desc, eq } from 'drizzle-orm';

import type { Context } from '../context.js';
import { getJobStatuses } from '../jobs/jobProgress.js';
import { defineQuery, type Placeholders } from '../shared/database/preparedQuery.js';
import { builds } from '../shared/database/tables/builds.js';
import { photos } from '../shared/database/tables/photos.js';
import type { UserRow } from '../shared/database/tables/users.js';
import {
  createPage,
  type CursorParameters,
  getCursorParameters,
  matchRowsAfterPosition,
  type Page,
} from '../shared/http/pagination.js';
import { mapUserSummary } from '../users/users.mapper.js';
import { mapOwnBuild, OWN_BUILD_COLUMNS } from './builds.mapper.js';
import type { OwnBuild } from './builds.schemas.js';

/** Each row signs two media grants, so a larger page delays other requests. */
const OWN_BUILD_PAGE_SIZE = 30;

interface OwnBuildParameters extends CursorParameters {
  ownerId: string;
}

const queryOwnBuilds = defineQuery(
  (database, { ownerId, ...position }: Placeholders<OwnBuildParameters>) =>
    database
      .select({ build: OWN_BUILD_COLUMNS, coverPhotoKey: photos.smallImageKey })
      .from(builds)
      .leftJoin(photos, and(eq(photos.buildId, builds.id), eq(photos.angle, 'front')))
      .where(
        and(
          eq(builds.ownerId, ownerId),
          matchRowsAfterPosition(builds.createdAt, builds.id, position)
        )
      )
      .orderBy(desc(builds.createdAt), desc(builds.id))
      .limit(OWN_BUILD_PAGE_SIZE + 1)
);

export async function listOwnBuilds(
  context: Context,
  user: UserRow,
  cursor: string | undefined
): Promise<Page<OwnBuild>> {
  const rows = await queryOwnBuilds(context.database, {
    ownerId: user.id,
    ...getCursorParameters(cursor),
  });
  const page = createPage(rows, OWN_BUILD_PAGE_SIZE, ({ build }) => ({
    time: build.createdAt,
    id: build.id,
  }));
  const jobStatuses = await getJobStatuses(
    context,
    page.items.map(({ build }) => build)
  );
  const viewer = { userId: user.id };
  const owner = mapUserSummary(context, viewer, user);
  const items = page.items.map(({ build, coverPhotoKey }) =>
    mapOwnBuild(context, viewer, {
      build,
      owner,
      coverPhotoKey,
      jobStatus: jobStatuses.get(build.id),
    })
  );
  return { ...page, items };
}
