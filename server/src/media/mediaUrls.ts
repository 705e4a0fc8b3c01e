import { createHmac, timingSafeEqual } from 'node:crypto';

import type { Viewer } from '../builds/buildVisibility.js';
import type { Context } from '../context.js';
import type { BuildRow } from '../shared/database/tables/builds.js';
import { MS_PER_DAY } from '../shared/time.js';
import { parseMediaKey } from './mediaKeys.js';

// A grant is `expiryDay.userId.linkToken.signature`. It proves to whom a URL was issued;
// whether that viewer may still see the file is decided on every request.

const GRANT_LIFETIME_DAYS = 7;
const GRANT_PATTERN = /^((\d+)\.([\da-f-]*)\.([\w-]*))\.([\w-]{43})$/;

function getEpochDay({ getCurrentTime }: Context): number {
  return Math.floor(getCurrentTime().getTime() / MS_PER_DAY);
}

/** A grant covers one key, or both thumbnails of a build, which saves a signature per list row. */
function getGrantScope(key: string): string {
  const file = parseMediaKey(key);
  return file?.kind === 'thumbnail' ? `thumbnails:${file.recordId}` : key;
}

function signGrant({ config }: Context, key: string, claims: string): string {
  return createHmac('sha256', config.SECRET_KEY)
    .update(`media-grant\n${claims}\n${getGrantScope(key)}`)
    .digest('base64url');
}

function createGrant(context: Context, viewer: Viewer, key: string): string {
  const expiryDay = getEpochDay(context) + GRANT_LIFETIME_DAYS;
  const linkToken = Buffer.from(viewer.linkToken ?? '').toString('base64url');
  const claims = `${expiryDay}.${viewer.userId ?? ''}.${linkToken}`;
  return `${claims}.${signGrant(context, key, claims)}`;
}

function formatMediaUrl({ config }: Context, key: string, grant: string): string {
  return `${config.PUBLIC_URL}/media/${key}?grant=${grant}`;
}

/** Returns an absolute URL that is the same throughout a UTC day, so that clients can cache it. */
export function createMediaUrl(context: Context, viewer: Viewer, key: string): string;
export function createMediaUrl(context: Context, viewer: Viewer, key: string | null): string | null;
export function createMediaUrl(
  context: Context,
  viewer: Viewer,
  key: string | null
): string | null {
  if (key === null) return null;
  return formatMediaUrl(context, key, createGrant(context, viewer, key));
}

/** Returns the same URLs as `createMediaUrl` does for each key, with one signature. */
export function createThumbnailUrls(
  context: Context,
  viewer: Viewer,
  { thumbnailKey, smallThumbnailKey }: Pick<BuildRow, 'thumbnailKey' | 'smallThumbnailKey'>
): Record<'thumbnailUrl' | 'smallThumbnailUrl', string | null> {
  const signedKey = thumbnailKey ?? smallThumbnailKey;
  if (signedKey === null) return { thumbnailUrl: null, smallThumbnailUrl: null };
  const grant = createGrant(context, viewer, signedKey);
  return {
    thumbnailUrl: thumbnailKey && formatMediaUrl(context, thumbnailKey, grant),
    smallThumbnailUrl: smallThumbnailKey && formatMediaUrl(context, smallThumbnailKey, grant),
  };
}

/** Returns the grant's viewer, or null when it is malformed, expired or does not cover `key`. */
export function verifyGrant(context: Context, key: string, grant: string): Viewer | null {
  const match = GRANT_PATTERN.exec(grant);
  if (!match) return null;
  const [, claims, expiryDay, userId, linkToken, signature] = match;
  const expectedSignature = signGrant(context, key, claims);
  if (!timingSafeEqual(Buffer.from(signature), Buffer.from(expectedSignature))) return null;
  if (getEpochDay(context) > Number(expiryDay)) return null;
  return {
    userId: userId || null,
    linkToken: Buffer.from(linkToken, 'base64url').toString() || undefined,
  };
}
