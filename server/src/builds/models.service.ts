import { eq } from 'drizzle-orm';

import { getActivePlan } from '../billing/plans.js';
import type { Context } from '../context.js';
import { readMedia, storeMedia } from '../media/media.service.js';
import { createMediaUrl } from '../media/mediaUrls.js';
import type { ReconstructionResult } from '../reconstruction/types.js';
import { type BuildRow, builds } from '../shared/database/tables/builds.js';
import type { UserRow } from '../shared/database/tables/users.js';
import { ApiError } from '../shared/errors/ApiError.js';
import { getOwnedBuild, getViewableBuild } from './buildQueries.js';
import type { BuildAr, BuildExport, BuildSize } from './builds.schemas.js';
import { createExportFileName } from './exportFileName.js';
import { resizeInChildProcess } from './resizing/resizeInChildProcess.js';

const CM_PER_METER = 100;

/** The columns of a build that describe its model. They are set together. */
export interface StoredModel {
  modelKey: string;
  usdzKey: string;
  thumbnailKey: string;
  smallThumbnailKey: string;
  widthCm: number;
  heightCm: number;
  depthCm: number;
}

export async function storeModel(
  context: Context,
  buildId: string,
  result: ReconstructionResult
): Promise<StoredModel> {
  return {
    modelKey: await storeMedia(context, 'model', buildId, result.glb),
    usdzKey: await storeMedia(context, 'usdz', buildId, result.usdz),
    thumbnailKey: await storeMedia(context, 'thumbnail', buildId, result.thumbnail),
    smallThumbnailKey: await storeMedia(context, 'thumbnail', buildId, result.smallThumbnail),
    widthCm: result.dimensions.width * CM_PER_METER,
    heightCm: result.dimensions.height * CM_PER_METER,
    depthCm: result.dimensions.depth * CM_PER_METER,
  };
}

export function assertBuildReady(build: BuildRow): asserts build is BuildRow & StoredModel {
  if (build.status !== 'ready') {
    throw new ApiError('build_not_ready', `A build with status ${build.status} has no model`);
  }
}

function assertPlanFeature(
  { getCurrentTime }: Context,
  user: UserRow,
  feature: 'hasAr' | 'hasExport'
): void {
  const plan = getActivePlan(user, getCurrentTime());
  if (!plan[feature])
    throw new ApiError('plan_required', `${feature} is false for plan ${plan.id}`);
}

export async function getBuildExport(
  context: Context,
  user: UserRow,
  buildId: string,
  linkToken: string | undefined
): Promise<BuildExport> {
  const viewer = { userId: user.id, linkToken };
  const { build } = await getViewableBuild(context, viewer, buildId);
  assertBuildReady(build);
  // Checked before the plan, so that nobody is offered a plan that would not unlock the export.
  if (build.ownerId !== user.id && !(build.isPublished && build.allowExport)) {
    throw new ApiError(
      'export_not_allowed',
      'The owner does not allow others to export this build'
    );
  }
  assertPlanFeature(context, user, 'hasExport');
  return {
    url: createMediaUrl(context, viewer, build.modelKey),
    fileName: createExportFileName(build.title),
  };
}

export async function getBuildAr(
  context: Context,
  user: UserRow,
  buildId: string,
  linkToken: string | undefined
): Promise<BuildAr> {
  const viewer = { userId: user.id, linkToken };
  const { build } = await getViewableBuild(context, viewer, buildId);
  assertBuildReady(build);
  assertPlanFeature(context, user, 'hasAr');
  return {
    glbUrl: createMediaUrl(context, viewer, build.modelKey),
    usdzUrl: createMediaUrl(context, viewer, build.usdzKey),
  };
}

/** Scales the model uniformly. The files get new keys, so that no cache serves the old size. */
export async function resizeBuild(
  context: Context,
  userId: string,
  buildId: string,
  { axis, centimeters }: BuildSize
): Promise<void> {
  const build = await getOwnedBuild(context.database, userId, buildId);
  assertBuildReady(build);
  const sideColumn = `${axis}Cm` as const;
  const scaleFactor = centimeters / build[sideColumn];
  const { glb, usdz } = await resizeInChildProcess({
    glb: await readMedia(context, build.modelKey),
    scaleFactor,
  });
  const resizedModel = {
    modelKey: await storeMedia(context, 'model', buildId, glb),
    usdzKey: await storeMedia(context, 'usdz', buildId, usdz),
    widthCm: build.widthCm * scaleFactor,
    heightCm: build.heightCm * scaleFactor,
    depthCm: build.depthCm * scaleFactor,
    [sideColumn]: centimeters,
    isSizeEstimated: false,
  };
  await context.database.update(builds).set(resizedModel).where(eq(builds.id, buildId));
}
