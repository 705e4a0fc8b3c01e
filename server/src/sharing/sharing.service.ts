import { eq, sql } from 'drizzle-orm';

import { generateToken } from '../auth/opaqueTokens.js';
import {
  createBuildNotFoundError,
  getOwnedBuild,
  getViewableBuild,
} from '../builds/buildQueries.js';
import type { Viewer } from '../builds/buildVisibility.js';
import { assertBuildReady } from '../builds/models.service.js';
import type { Context } from '../context.js';
import { builds } from '../shared/database/tables/builds.js';
import { ApiError } from '../shared/errors/ApiError.js';
import type { ShareLink } from './sharing.schemas.js';

const LINK_TOKEN_PATTERN = /^[\w-]+$/;

/** A public link, or an unlisted one when it has `linkToken`. */
export interface BuildLink {
  buildId: string;
  linkToken?: string;
}

/** Has no leading slash, so that it can follow both the server's origin and the app's scheme. */
export function getBuildLinkPath({ buildId, linkToken }: BuildLink): string {
  return linkToken ? `s/${linkToken}` : `b/${buildId}`;
}

function mapShareLink({ config }: Context, link: BuildLink, isOwner: boolean): ShareLink {
  const isUnlisted = link.linkToken !== undefined;
  const url = `${config.PUBLIC_URL}/${getBuildLinkPath(link)}`;
  return { url, isUnlisted, canRevoke: isUnlisted && isOwner };
}

async function ensureLinkToken({ database }: Context, buildId: string): Promise<string> {
  const [build] = await database
    .update(builds)
    .set({ linkToken: sql`coalesce(${builds.linkToken}, ${generateToken()})` })
    .where(eq(builds.id, buildId))
    .returning({ linkToken: builds.linkToken });
  if (!build?.linkToken) throw createBuildNotFoundError(buildId);
  return build.linkToken;
}

/** Returns a published build's public link, or else its unlisted link, which only the owner creates. */
export async function createShareLink(
  context: Context,
  viewer: Viewer,
  buildId: string
): Promise<ShareLink> {
  const { build } = await getViewableBuild(context, viewer, buildId);
  assertBuildReady(build);
  if (build.hidden) throw new ApiError('build_hidden', 'A hidden build has no link');
  const isOwner = build.ownerId === viewer.userId;
  if (build.isPublished) return mapShareLink(context, { buildId }, isOwner);

  // A moderator can view a reported build without holding its link.
  if (!isOwner && viewer.linkToken !== build.linkToken) throw createBuildNotFoundError(buildId);
  const linkToken = build.linkToken ?? (await ensureLinkToken(context, buildId));
  return mapShareLink(context, { buildId, linkToken }, isOwner);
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
export async function resolveLinkToken(
  { database }: Context,
  linkToken: string
): Promise<BuildLink> {
  const [build] = LINK_TOKEN_PATTERN.test(linkToken)
    ? await database.select({ id: builds.id }).from(builds).where(eq(builds.linkToken, linkToken))
    : [];
  if (!build) throw new ApiError('not_found', 'No build has this link token');
  return { buildId: build.id, linkToken };
}
