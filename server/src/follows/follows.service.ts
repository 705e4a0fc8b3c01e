import { and, eq, isNotNull } from 'drizzle-orm';

import { matchVisibleUsers } from '../builds/buildVisibility.js';
import type { Context } from '../context.js';
import type { Queryable } from '../shared/database/database.js';
import { follows } from '../shared/database/tables/relationships.js';
import { users } from '../shared/database/tables/users.js';
import { runTransaction } from '../shared/database/transaction.js';
import { ApiError } from '../shared/errors/ApiError.js';
import { lockUserPair } from '../users/lockUserPair.js';
import { createUserNotFoundError } from '../users/users.service.js';

export async function followUser(
  { database }: Context,
  followerId: string,
  followeeId: string
): Promise<void> {
  if (followerId === followeeId)
    throw new ApiError('invalid_request', 'userId must be another user');
  await runTransaction(database, async (transaction) => {
    await lockUserPair(transaction, [followerId, followeeId]);
    const userCount = await transaction.$count(
      users,
      and(
        eq(users.id, followeeId),
        isNotNull(users.handle),
        matchVisibleUsers(users.id, { userId: followerId })
      )
    );
    if (userCount === 0) throw createUserNotFoundError();
    await transaction.insert(follows).values({ followerId, followeeId }).onConflictDoNothing();
  });
}

export async function unfollowUser(
  database: Queryable,
  followerId: string,
  followeeId: string
): Promise<void> {
  await database
    .delete(follows)
    .where(and(eq(follows.followerId, followerId), eq(follows.followeeId, followeeId)));
}
