import { eq, isNotNull } from 'drizzle-orm';

import { revokeAllSessions } from '../auth/sessions.service.js';
import type { Context } from '../context.js';
import { logins } from '../shared/database/tables/auth.js';
import { type UserRow, users } from '../shared/database/tables/users.js';

/** `deletedAt` hides the user's profile, builds, links and media from everyone until the purge. */
export async function deleteAccount(context: Context, user: UserRow): Promise<void> {
  await context.database.transaction(async (transaction) => {
    await transaction
      .update(users)
      .set({ deletedAt: context.getCurrentTime() })
      .where(eq(users.id, user.id));
    await revokeAllSessions(transaction, user.id);
    await transaction.delete(logins).where(eq(logins.userId, user.id));
  });
}

export async function purgeDeletedAccounts({ database }: Context): Promise<void> {
  await database.delete(users).where(isNotNull(users.deletedAt));
}
