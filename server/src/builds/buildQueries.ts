import { and, desc, eq, sql } from 'drizzle-orm';

import type { Context } from '../context.js';
import { getJobStatuses } from '../jobs/jobProgress.js';
import { listPhotoSlots } from '../photos/photos.service.js';
import type { Queryable } from '../shared/database/database.js';
import { defineQuery, type Placeholders } from '../shared/database/preparedQuery.js';
import { type BuildRow, builds } from '../shared/database/tables/builds.js';
import { type CollectionRow, collections } from '../shared/database/tables/collections.js';
import { photos } from '../shared/database/tables/photos.js';
import { type UserRow, users } from '../shared/database/tables/users.js';
import { ApiError } from '../shared/errors/ApiError.js';
import {
  createPage,
  type CursorParameters,
  getCursorParameters,
  matchRowsAfterPosition,
  type Page,
} from '../shared/http/pagination.js';
import { mapUserSummary } from '../users/users.mapper.js';
import { mapBuild, mapOwnBuild, OWN_BUILD_COLUMNS } from './builds.mapper.js';
import type { Build, OwnBuild } from './builds.schemas.js';
import {
  matchBuildsWithViewablePhotos,
  matchViewableBuilds,
  type Viewer,
} from './buildVisibility.js';

/** Each row signs two media grants, so a larger page delays other requests. */
const OWN_BUILD_PAGE_SIZE = 30;

interface OwnBuildParameters extends CursorParameters {
  ownerId: string;
}

export interface ViewableBuild {
  build: BuildRow;
  owner: UserRow;
  collection: CollectionRow | null;
  canViewPhotos: boolean;
}

export function createBuildNotFoundError(buildId: string): ApiError {
  return new ApiError('not_found', `Build ${buildId} was not found`);
}

export async function getOwnedBuild(
  database: Queryable,
  userId: string,
  buildId: string
): Promise<BuildRow> {
  const [build] = await database
    .select()
    .from(builds)
    .where(and(eq(builds.id, buildId), eq(builds.ownerId, userId)));
  if (!build) throw createBuildNotFoundError(buildId);
  return build;
}

export async function getViewableBuild(
  { database }: Context,
  viewer: Viewer,
  buildId: string
): Promise<ViewableBuild> {
  const [row] = await database
    .select({
      build: builds,
      owner: users,
      collection: collections,
      canViewPhotos: sql<boolean>`${matchBuildsWithViewablePhotos(viewer)}`,
    })
    .from(builds)
    .innerJoin(users, eq(users.id, builds.ownerId))
    .leftJoin(collections, eq(collections.id, builds.collectionId))
    .where(and(eq(builds.id, buildId), matchViewableBuilds(viewer)));
  if (!row) throw createBuildNotFoundError(buildId);
  return row;
}

export async function getBuild(context: Context, viewer: Viewer, buildId: string): Promise<Build> {
  const row = await getViewableBuild(context, viewer, buildId);
  const photoSlots = row.canViewPhotos ? await listPhotoSlots(context.database, buildId) : [];
  const jobStatuses = await getJobStatuses(context, [row.build]);
  return mapBuild(context, viewer, {
    ...row,
    photoSlots,
    jobStatus: jobStatuses.get(row.build.id),
  });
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
