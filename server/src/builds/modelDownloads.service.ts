import { getActivePlan } from '../billing/plans.js';
import type { Context } from '../context.js';
import { createMediaUrl } from '../media/mediaUrls.js';
import type { UserRow } from '../shared/database/tables/users.js';
import { ApiError } from '../shared/errors/ApiError.js';
import { getViewableBuild } from './buildQueries.js';
import type { BuildAr, BuildExport } from './builds.schemas.js';
import { createExportFileName } from './exportFileName.js';
import { assertBuildReady } from './models.service.js';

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
