import { eq, sql } from 'drizzle-orm';

import type { ShareLink } from './sharing.schemas.js';
import { generateToken } from '../auth/opaqueTokens.js';
import { getOwnedBuild, getViewableBuild } from '../builds/buildQueries.js';
import type { Viewer } from '../builds/buildVisibility.js';
import type { Context } from '../context.js';
import { builds } from '../shared/database/tables/builds.js';
import { ApiError } from '../shared/errors/ApiError.js';

const LINK_TOKEN_PATTERN = /^[\w-]+$/;

async function ensureLinkToken({ database }: Context, buildId: string): Promise<string> {
  const [build] = await database
    .update(builds)
    .set({ linkToken: sql`coalesce(${builds.linkToken}, ${generateToken()})` })
    .where(eq(builds.id, buildId))
    .returning({ linkToken: builds.linkToken });
  if (!build?.linkToken) throw new ApiError('not_found', `Build ${buildId} was deleted`);
  return build.linkToken;
}

/** Returns a published build's public link, or else its unlisted link, which only the owner creates. */
export async function createShareLink(
  context: Context,
  viewer: Viewer,
  buildId: string
): Promise<ShareLink> {
  const { PUBLIC_URL } = context.config;
  const { build } = await getViewableBuild(context, viewer, buildId);
  if (build.status !== 'ready')
    throw new ApiError('build_not_ready', `A build with status ${build.status} has no link`);
  if (build.hidden) throw new ApiError('build_hidden', 'A hidden build has no link');
  if (build.isPublished)
    return { url: `${PUBLIC_URL}/b/${build.id}`, isUnlisted: false, canRevoke: false };

  const isOwner = build.ownerId === viewer.userId;
  if (!isOwner && viewer.linkToken !== build.linkToken)
    throw new ApiError('not_found', `Build ${buildId} has no link that the viewer holds`);
  const linkToken = build.linkToken ?? (await ensureLinkToken(context, build.id));
  return { url: `${PUBLIC_URL}/s/${linkToken}`, isUnlisted: true, canRevoke: isOwner };
}

export async function revokeShareLink(
  { database }: Context,
  userId: string,
  buildId: string
): Promise<void> {
  await getOwnedBuild(database, userId, buildId);
  await database.update(builds).set({ linkToken: null }).where(eq(builds.id, buildId));
}

/** Does not check visibility: the caller loads the build with `linkToken` in its `Viewer`. */
export async function getLinkedBuildId({ database }: Context, linkToken: string): Promise<string> {
  const [build] = LINK_TOKEN_PATTERN.test(linkToken)
    ? await database.select({ id: builds.id }).from(builds).where(eq(builds.linkToken, linkToken))
    : [];
  if (!build) throw new ApiError('not_found', 'No build has this link token');
  return build.id;
}
