import { renderSVG } from 'uqr';

import { getActivePlan } from '../../billing/plans.js';
import { getViewableBuild } from '../../builds/buildQueries.js';
import { mapBuild } from '../../builds/builds.mapper.js';
import type { Build, BuildSummary } from '../../builds/builds.schemas.js';
import type { Viewer } from '../../builds/buildVisibility.js';
import type { Context } from '../../context.js';
import { readMedia } from '../../media/media.service.js';
import { createMediaUrl } from '../../media/mediaUrls.js';
import { ApiError } from '../../shared/errors/ApiError.js';
import { THEME_COLORS } from '../../themes/themeCatalog.js';
import { listProfileBuilds } from '../../users/profileBuilds.service.js';
import { type BuildLink, getBuildLinkPath } from '../sharing.service.js';
import { renderPreviewImage } from './previewImage.js';

export const SIGNED_OUT_VIEWER: Viewer = { userId: null };

const OTHER_BUILD_COUNT = 4;

interface BuildPage {
  build: Build;
  otherBuilds: BuildSummary[];
  /** The link's path, without a leading slash. */
  linkPath: string;
  /** `linkPath` with the sender's AR scale. */
  appPath: string;
  qrCodeSvg: string;
  isIndexable: boolean;
  /** Null when the owner's plan has no AR. */
  ar: { usdzUrl: string | null; scalePercent: number } | null;
}

export async function getBuildPage(
  context: Context,
  link: BuildLink,
  scalePercent: number | undefined
): Promise<BuildPage> {
  const viewer = { ...SIGNED_OUT_VIEWER, linkToken: link.linkToken };
  const row = await getViewableBuild(context, viewer, link.buildId);
  const build = mapBuild(context, viewer, { ...row, photoSlots: [], jobStatus: undefined });
  const ownerBuilds = await listProfileBuilds(context, SIGNED_OUT_VIEWER, build.owner.id, {});
  const linkPath = getBuildLinkPath(link);
  const appPath = scalePercent ? `${linkPath}?ar=${scalePercent}` : linkPath;
  const { hasAr } = getActivePlan(row.owner, context.getCurrentTime());
  const usdzUrl = createMediaUrl(context, viewer, row.build.usdzKey);
  return {
    build,
    otherBuilds: ownerBuilds.items.filter(({ id }) => id !== build.id).slice(0, OTHER_BUILD_COUNT),
    linkPath,
    appPath,
    qrCodeSvg: renderSVG(`${context.config.PUBLIC_URL}/${appPath}`, { border: 3 }),
    isIndexable: !link.linkToken,
    ar: hasAr ? { usdzUrl, scalePercent: scalePercent ?? 100 } : null,
  };
}

export async function getPreviewImage(
  context: Context,
  { buildId, linkToken }: BuildLink
): Promise<Buffer> {
  const { build } = await getViewableBuild(context, { ...SIGNED_OUT_VIEWER, linkToken }, buildId);
  if (!build.thumbnailKey) throw new ApiError('not_found', `Build ${buildId} has no thumbnail`);
  const thumbnail = await readMedia(context, build.thumbnailKey);
  return renderPreviewImage(thumbnail, THEME_COLORS[build.theme]);
}
