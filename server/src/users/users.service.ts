import { and, eq, type Placeholder, type SQL } from 'drizzle-orm';

import {
  matchVisibleUsers,
  type Viewer,
  type ViewerParameters,
} from '../builds/buildVisibility.js';
import type { Context } from '../context.js';
import { defineQuery, type Placeholders } from '../shared/database/preparedQuery.js';
import { type UserRow, users } from '../shared/database/tables/users.js';
import { ApiError } from '../shared/errors/ApiError.js';
import { handleSchema } from './users.schemas.js';

export interface HandleParameters {
  handle: string;
  viewerId: Viewer['userId'];
}

/** `handle` must be normalized. Matches nobody if it is unknown, deleted or blocked. */
export function matchVisibleHandle(handle: Placeholder, viewer: ViewerParameters): SQL | undefined {
  return and(eq(users.handle, handle), matchVisibleUsers(users.id, viewer));
}

const queryVisibleUser = defineQuery(
  (database, { handle, viewerId }: Placeholders<HandleParameters>) =>
    database
      .select()
      .from(users)
      .where(matchVisibleHandle(handle, { userId: viewerId }))
);

export function createUserNotFoundError(): ApiError {
  return new ApiError('not_found', 'No visible user has this handle or id');
}

export async function getVisibleUser(
  { database }: Context,
  viewer: Viewer,
  handle: string
): Promise<UserRow> {
  const parsedHandle = handleSchema.safeParse(handle);
  if (!parsedHandle.success) throw createUserNotFoundError();
  const [user] = await queryVisibleUser(database, {
    handle: parsedHandle.data,
    viewerId: viewer.userId,
  });
  if (!user) throw createUserNotFoundError();
  return user;
}
