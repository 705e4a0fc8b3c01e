import { and, eq, type SQL, sql } from 'drizzle-orm';

import { matchVisibleUsers, type Viewer } from '../builds/buildVisibility.js';
import type { Context } from '../context.js';
import { type UserRow, users } from '../shared/database/tables/users.js';
import { ApiError } from '../shared/errors/ApiError.js';
import { handleSchema } from './users.schemas.js';

/** Matches nobody for a malformed, unknown, deleted or blocked `handle`. */
export function matchVisibleHandle(handle: string, viewer: Viewer): SQL | undefined {
  const parsedHandle = handleSchema.safeParse(handle);
  if (!parsedHandle.success) return sql`false`;
  return and(eq(users.handle, parsedHandle.data), matchVisibleUsers(users.id, viewer));
}

export function createUserNotFoundError(): ApiError {
  return new ApiError('not_found', 'No visible user has this handle or id');
}

export async function getVisibleUser(
  { database }: Context,
  viewer: Viewer,
  handle: string
): Promise<UserRow> {
  const [user] = await database.select().from(users).where(matchVisibleHandle(handle, viewer));
  if (!user) throw createUserNotFoundError();
  return user;
}
