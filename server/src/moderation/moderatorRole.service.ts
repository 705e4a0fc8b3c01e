import { and, eq, isNull } from 'drizzle-orm';

import type { Queryable } from '../shared/database/database.js';
import { users } from '../shared/database/tables/users.js';

/** Returns false when no account has `handle`. The role applies from the user's next request. */
export async function setModeratorRole(
  database: Queryable,
  handle: string,
  isModerator: boolean
): Promise<boolean> {
  const { rowCount } = await database
    .update(users)
    .set({ isModerator })
    .where(and(eq(users.handle, handle), isNull(users.deletedAt)));
  return rowCount === 1;
}
