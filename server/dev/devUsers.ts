import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';

import { hashPassword } from '../src/auth/passwords.js';
import type { PlanId } from '../src/billing/plans.schemas.js';
import type { Context } from '../src/context.js';
import { getPeriodStart } from '../src/quotas/quotas.service.js';
import { logins } from '../src/shared/database/tables/auth.js';
import { quotaUsages } from '../src/shared/database/tables/quotas.js';
import { type UserRow, users } from '../src/shared/database/tables/users.js';
import { runTransaction } from '../src/shared/database/transaction.js';
import { ApiError } from '../src/shared/errors/ApiError.js';
import { addMilliseconds, MS_PER_DAY } from '../src/shared/time.js';

export const DEV_PASSWORD = 'brickorbit';
const PLAN_DURATION_MS = 3650 * MS_PER_DAY;

let passwordHash: Promise<string> | undefined;

export function getDevEmail(name: string): string {
  return `${name}@brickorbit.example`;
}

export function getPlanColumns(plan: PlanId): Pick<UserRow, 'plan' | 'planExpiresAt'> {
  return {
    plan,
    planExpiresAt: plan === 'free' ? null : addMilliseconds(new Date(), PLAN_DURATION_MS),
  };
}

/** Creates a user who signs in through the real flow with `email` and `DEV_PASSWORD`. */
export async function insertDevUser(
  { database }: Context,
  email: string,
  values: Partial<UserRow>
): Promise<UserRow> {
  // Hashed once, because the hash function is slow by design.
  passwordHash ??= hashPassword(DEV_PASSWORD);
  const login = { email, passwordHash: await passwordHash };
  return runTransaction(database, async (transaction) => {
    const [user] = await transaction
      .insert(users)
      .values({ authSubject: randomUUID(), ...values, ...getPlanColumns(values.plan ?? 'free') })
      .returning();
    await transaction.insert(logins).values({ ...login, userId: user.id });
    return user;
  });
}

export async function getUser({ database }: Context, userId: string): Promise<UserRow> {
  const [user] = await database.select().from(users).where(eq(users.id, userId));
  if (!user) throw new ApiError('not_found', `User ${userId} was not found`);
  return user;
}

/** Sets both the count of the current month and the lifetime count. */
export async function setModelsUsed(
  { database, getCurrentTime }: Context,
  user: UserRow,
  modelCount: number
): Promise<void> {
  const usage = {
    userId: user.id,
    periodStart: getPeriodStart(getCurrentTime()),
    modelsUsed: user.plan === 'free' ? 0 : modelCount,
    lifetimeModels: modelCount,
  };
  await database
    .insert(quotaUsages)
    .values(usage)
    .onConflictDoUpdate({ target: quotaUsages.userId, set: usage });
}
