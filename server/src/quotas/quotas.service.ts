import { eq } from 'drizzle-orm';

import { getActivePlan } from '../billing/plans.js';
import type { PlanDefinition } from '../billing/plans.schemas.js';
import type { Context } from '../context.js';
import type { Queryable } from '../shared/database/database.js';
import type { JobRow } from '../shared/database/tables/jobs.js';
import { quotaUsages } from '../shared/database/tables/quotas.js';
import type { UserRow } from '../shared/database/tables/users.js';
import type { Transaction } from '../shared/database/transaction.js';
import { ApiError } from '../shared/errors/ApiError.js';
import type { Quota } from './quotas.schemas.js';

type QuotaUsage = typeof quotaUsages.$inferSelect;

export type QuotaCharge = Pick<JobRow, 'userId' | 'chargedPeriod' | 'chargedMonth'>;

/** Returns the first day of the UTC month as `YYYY-MM-DD`. */
export function getPeriodStart(time: Date): string {
  return `${time.toISOString().slice(0, 7)}-01`;
}

function getNextResetTime(time: Date): Date {
  return new Date(Date.UTC(time.getUTCFullYear(), time.getUTCMonth() + 1));
}

/** Returns the usage at `currentTime`: the monthly count of an earlier month reads as 0. */
async function getUsage(
  database: Queryable,
  userId: string,
  currentTime: Date
): Promise<QuotaUsage> {
  const periodStart = getPeriodStart(currentTime);
  const [usage] = await database.select().from(quotaUsages).where(eq(quotaUsages.userId, userId));
  if (usage && usage.periodStart >= periodStart) return usage;
  return { userId, periodStart, modelsUsed: 0, lifetimeModels: usage?.lifetimeModels ?? 0 };
}

function countRemainingModels(plan: PlanDefinition, usage: QuotaUsage): number {
  const usedCount = plan.quotaPeriod === 'month' ? usage.modelsUsed : usage.lifetimeModels;
  return Math.max(0, plan.modelLimit - usedCount);
}

export async function getQuota(
  { database, getCurrentTime }: Context,
  user: UserRow
): Promise<Quota> {
  const currentTime = getCurrentTime();
  const plan = getActivePlan(user, currentTime);
  return {
    limit: plan.modelLimit,
    remaining: countRemainingModels(plan, await getUsage(database, user.id, currentTime)),
    period: plan.quotaPeriod,
    resetsAt: plan.quotaPeriod === 'month' ? getNextResetTime(currentTime).toISOString() : null,
  };
}

/** Throws unless the user's plan allows one more model from `photoCount` photos. */
export async function assertModelAllowed(
  database: Queryable,
  user: UserRow,
  photoCount: number,
  currentTime: Date
): Promise<void> {
  const plan = getActivePlan(user, currentTime);
  if (countRemainingModels(plan, await getUsage(database, user.id, currentTime)) === 0) {
    throw new ApiError(
      'quota_exceeded',
      `All ${plan.modelLimit} models of plan ${plan.id} are used`
    );
  }
  if (photoCount > plan.maxPhotoCount) {
    throw new ApiError(
      'too_many_photos',
      `Plan ${plan.id} allows ${plan.maxPhotoCount} photos, received ${photoCount}`
    );
  }
}

/** Call it after `assertModelAllowed`, under the same user lock. */
export async function chargeQuota(
  transaction: Transaction,
  user: UserRow,
  currentTime: Date
): Promise<QuotaCharge> {
  const { quotaPeriod } = getActivePlan(user, currentTime);
  const usage = await getUsage(transaction, user.id, currentTime);
  const chargedUsage = {
    ...usage,
    modelsUsed: usage.modelsUsed + (quotaPeriod === 'month' ? 1 : 0),
    lifetimeModels: usage.lifetimeModels + 1,
  };
  await transaction
    .insert(quotaUsages)
    .values(chargedUsage)
    .onConflictDoUpdate({ target: quotaUsages.userId, set: chargedUsage });
  return { userId: user.id, chargedPeriod: quotaPeriod, chargedMonth: usage.periodStart };
}

/** Reverses a charge under the user lock. A past month's charge adds nothing to a later month. */
export async function refundQuota(
  transaction: Transaction,
  { userId, chargedPeriod, chargedMonth }: QuotaCharge
): Promise<void> {
  if (chargedPeriod === null) return;
  const isUsageOfUser = eq(quotaUsages.userId, userId);
  const [usage] = await transaction.select().from(quotaUsages).where(isUsageOfUser);
  const isInMonthlyCount = chargedPeriod === 'month' && chargedMonth === usage.periodStart;
  await transaction
    .update(quotaUsages)
    .set({
      modelsUsed: usage.modelsUsed - (isInMonthlyCount ? 1 : 0),
      lifetimeModels: usage.lifetimeModels - 1,
    })
    .where(isUsageOfUser);
}
