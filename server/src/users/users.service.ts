import { and, eq } from 'drizzle-orm';

import { matchVisibleUsers, type Viewer } from '../builds/buildVisibility.js';
import type { Context } from '../context.js';
import { type UserRow, users } from '../shared/database/tables/users.js';
import { ApiError } from '../shared/errors/ApiError.js';
import { handleSchema } from './users.schemas.js';

/** Throws `not_found` alike for a malformed, unknown, deleted or blocked `handle`. */
export async function getVisibleUser(
  { database }: Context,
  viewer: Viewer,
  handle: string
): Promise<UserRow> {
  const parsedHandle = handleSchema.safeParse(handle);
  if (parsedHandle.success) {
    const [user] = await database
      .select()
      .from(users)
      .where(and(eq(users.handle, parsedHandle.data), matchVisibleUsers(users.id, viewer)));
    if (user) return user;
  }
  throw new ApiError('not_found', 'No user has this handle');
}
