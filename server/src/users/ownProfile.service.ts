import { and, DrizzleQueryError, eq, inArray } from 'drizzle-orm';
import pg from 'pg';

import { getProfileParameters, matchProfileBuilds } from '../builds/buildVisibility.js';
import type { Context } from '../context.js';
import { builds } from '../shared/database/tables/builds.js';
import { type UserRow, users } from '../shared/database/tables/users.js';
import { ApiError } from '../shared/errors/ApiError.js';
import { isReservedHandle, normalizeHandle } from './handles.js';
import { mapProfileDetails } from './users.mapper.js';
import {
  type HandleAvailability,
  handleSchema,
  type OwnProfile,
  type ProfileUpdate,
} from './users.schemas.js';

/** Returns null before Profile setup. */
export async function getOwnProfile(context: Context, user: UserRow): Promise<OwnProfile | null> {
  if (user.handle === null) return null;
  return {
    ...mapProfileDetails(context, { userId: user.id }, user),
    pinnedBuildIds: await filterPinnableBuildIds(context, user.id, user.pinnedBuildIds),
  };
}

export async function saveProfile(
  context: Context,
  user: UserRow,
  update: ProfileUpdate
): Promise<UserRow> {
  const { handle, bio, favoriteThemes, pinnedBuildIds } = update;
  if (handle !== user.handle && isReservedHandle(handle)) {
    throw new ApiError('handle_reserved', `handle ${handle} is reserved`);
  }
  const values = {
    ...update,
    bio: bio === '' ? null : bio,
    favoriteThemes: favoriteThemes && [...new Set(favoriteThemes)],
    pinnedBuildIds:
      pinnedBuildIds && (await filterPinnableBuildIds(context, user.id, pinnedBuildIds)),
  };
  try {
    const [savedUser] = await context.database
      .update(users)
      .set(values)
      .where(eq(users.id, user.id))
      .returning();
    return savedUser;
  } catch (error) {
    // The unique constraint, not an earlier read, decides between concurrent requests.
    if (isHandleConflict(error)) throw new ApiError('handle_taken', `handle ${handle} is taken`);
    throw error;
  }
}

/** The user's current handle is available to them. A deleted account's is taken until the purge. */
export async function checkHandle(
  { database }: Context,
  user: UserRow,
  text: string
): Promise<HandleAvailability> {
  const handle = normalizeHandle(text);
  if (!handleSchema.safeParse(text).success) return { handle, status: 'invalid' };
  if (handle === user.handle) return { handle, status: 'available' };
  if (isReservedHandle(handle)) return { handle, status: 'reserved' };
  const userCount = await database.$count(users, eq(users.handle, handle));
  return { handle, status: userCount > 0 ? 'taken' : 'available' };
}

/** Keeps, in order and without duplicates, the ids of builds that the owner has published. */
async function filterPinnableBuildIds(
  { database }: Context,
  ownerId: string,
  buildIds: string[]
): Promise<string[]> {
  if (buildIds.length === 0) return [];
  const ownProfile = getProfileParameters(ownerId, { userId: ownerId });
  const rows = await database
    .select({ id: builds.id })
    .from(builds)
    .where(and(inArray(builds.id, buildIds), matchProfileBuilds(ownProfile)));
  return [...new Set(buildIds)].filter((buildId) => rows.some((row) => row.id === buildId));
}

function isHandleConflict(error: unknown): boolean {
  return (
    error instanceof DrizzleQueryError &&
    error.cause instanceof pg.DatabaseError &&
    error.cause.constraint === users.handle.uniqueName
  );
}
