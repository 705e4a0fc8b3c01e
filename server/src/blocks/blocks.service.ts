import { and, desc, eq, isNotNull, isNull } from 'drizzle-orm';

import type { Context } from '../context.js';
import { unfollowUser } from '../follows/follows.service.js';
import { blocks } from '../shared/database/tables/relationships.js';
import { users } from '../shared/database/tables/users.js';
import { runTransaction } from '../shared/database/transaction.js';
import { ApiError } from '../shared/errors/ApiError.js';
import { lockUserPair } from '../users/lockUserPair.js';
import { mapUserSummary, USER_SUMMARY_COLUMNS } from '../users/users.mapper.js';
import type { UserSummary } from '../users/users.schemas.js';
import { createUserNotFoundError } from '../users/users.service.js';

/** Ends the follows in both directions. Two users can block each other independently. */
export async function blockUser(
  { database }: Context,
  blockerId: string,
  blockedId: string
): Promise<void> {
  if (blockerId === blockedId) throw new ApiError('invalid_request', 'userId must be another user');
  await runTransaction(database, async (transaction) => {
    await lockUserPair(transaction, [blockerId, blockedId]);
    const userCount = await transaction.$count(
      users,
      and(eq(users.id, blockedId), isNotNull(users.handle), isNull(users.deletedAt))
    );
    if (userCount === 0) throw createUserNotFoundError();
    await transaction.insert(blocks).values({ blockerId, blockedId }).onConflictDoNothing();
    await unfollowUser(transaction, blockerId, blockedId);
    await unfollowUser(transaction, blockedId, blockerId);
  });
}

export async function unblockUser(
  { database }: Context,
  blockerId: string,
  blockedId: string
): Promise<void> {
  await database
    .delete(blocks)
    .where(and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, blockedId)));
}

/** Omits the avatars, because the media route refuses a blocked user's files. */
export async function listBlockedUsers(context: Context, userId: string): Promise<UserSummary[]> {
  const rows = await context.database
    .select(USER_SUMMARY_COLUMNS)
    .from(blocks)
    .innerJoin(users, eq(users.id, blocks.blockedId))
    .where(and(eq(blocks.blockerId, userId), isNull(users.deletedAt)))
    .orderBy(desc(blocks.createdAt));
  return rows.map((row) => mapUserSummary(context, { userId }, { ...row, avatarKey: null }));
}
