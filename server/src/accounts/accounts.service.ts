import { eq } from 'drizzle-orm';

import { getActivePlan } from '../billing/plans.js';
import type { Context } from '../context.js';
import { getQuota } from '../quotas/quotas.service.js';
import { logins } from '../shared/database/tables/auth.js';
import type { UserRow } from '../shared/database/tables/users.js';
import { ApiError } from '../shared/errors/ApiError.js';
import { getOwnProfile } from '../users/ownProfile.service.js';
import type { Account } from './accounts.schemas.js';

export async function getAccount(context: Context, user: UserRow): Promise<Account> {
  const [[login], quota, profile] = await Promise.all([
    context.database.select({ email: logins.email }).from(logins).where(eq(logins.userId, user.id)),
    getQuota(context, user),
    getOwnProfile(context, user),
  ]);
  if (!login) throw new ApiError('unauthorized', 'The account was deleted during the request');
  const plan = getActivePlan(user, context.getCurrentTime());
  return {
    id: user.id,
    email: login.email,
    isModerator: user.isModerator,
    plan,
    planExpiresAt:
      plan.id !== 'free' && user.planExpiresAt ? user.planExpiresAt.toISOString() : null,
    quota,
    publishDefaults: { showPhotos: user.defaultShowPhotos, allowExport: user.defaultAllowExport },
    profile,
  };
}
