import { and, eq, isNotNull, ne } from 'drizzle-orm';

import { deleteOidcRecords } from '../auth/oidc/oidcAdapter.js';
import { detachSessions, revokeAllSessions } from '../auth/sessions.service.js';
import type { Context } from '../context.js';
import { cancelJobs } from '../jobs/jobTransitions.js';
import { logins } from '../shared/database/tables/auth.js';
import { builds } from '../shared/database/tables/builds.js';
import { type UserRow, users } from '../shared/database/tables/users.js';
import { runUserTransaction } from '../shared/database/transaction.js';

/** `deletedAt` hides the user's profile, builds, links and media from everyone until the purge. */
export function deleteAccount(context: Context, user: UserRow): Promise<void> {
  return runUserTransaction(context.database, user.id, async (transaction) => {
    await transaction.delete(logins).where(eq(logins.userId, user.id));
    await transaction
      .update(users)
      .set({ deletedAt: context.getCurrentTime() })
      .where(eq(users.id, user.id));
    await detachSessions(context, transaction, user.id);
    await revokeAllSessions(transaction, user.id);
    await deleteOidcRecords(transaction, user.authSubject);

    const unfinishedBuilds = await transaction
      .select({ id: builds.id })
      .from(builds)
      .where(and(eq(builds.ownerId, user.id), ne(builds.status, 'ready')));
    const buildIds = unfinishedBuilds.map(({ id }) => id);
    await cancelJobs(context, transaction, user.id, buildIds);
  });
}

/** Foreign keys cascade to the user's other rows, and triggers list their files for deletion. */
export async function purgeDeletedAccounts({ database }: Context): Promise<void> {
  const deletedUsers = await database
    .select({ id: users.id })
    .from(users)
    .where(isNotNull(users.deletedAt));
  for (const { id } of deletedUsers) {
    await runUserTransaction(database, id, (transaction) =>
      transaction.delete(users).where(eq(users.id, id))
    );
  }
}
