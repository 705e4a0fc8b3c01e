import { and, eq, sql } from 'drizzle-orm';

import type { Context } from '../context.js';
import { getJobStatuses } from '../jobs/jobProgress.js';
import { listPhotoSlots } from '../photos/photos.service.js';
import type { Queryable } from '../shared/database/database.js';
import { type BuildRow, builds } from '../shared/database/tables/builds.js';
import { type CollectionRow, collections } from '../shared/database/tables/collections.js';
import { type UserRow, users } from '../shared/database/tables/users.js';
import { ApiError } from '../shared/errors/ApiError.js';
import { mapBuild } from './builds.mapper.js';
import type { Build } from './builds.schemas.js';
import {
  matchBuildsWithViewablePhotos,
  matchViewableBuilds,
  type Viewer,
} from './buildVisibility.js';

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
