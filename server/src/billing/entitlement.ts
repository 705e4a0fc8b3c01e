import type { StoreTransactionRow } from '../shared/database/tables/storeTransactions.js';
import type { UserRow } from '../shared/database/tables/users.js';
import { PLANS } from './plans.js';

function getAccessExpiry({ expiresAt, gracePeriodExpiresAt }: StoreTransactionRow): Date {
  return gracePeriodExpiresAt && gracePeriodExpiresAt > expiresAt
    ? gracePeriodExpiresAt
    : expiresAt;
}

/** Returns the highest plan that one of `transactions` pays for at `currentTime`. */
export function computeEntitlement(
  transactions: StoreTransactionRow[],
  currentTime: Date
): Pick<UserRow, 'plan' | 'planExpiresAt'> {
  const [entitlement] = transactions
    .filter(({ isRevoked }) => !isRevoked)
    .map((transaction) => ({ plan: transaction.plan, planExpiresAt: getAccessExpiry(transaction) }))
    .filter(({ planExpiresAt }) => planExpiresAt > currentTime)
    .sort(
      (first, second) =>
        PLANS[second.plan].modelLimit - PLANS[first.plan].modelLimit ||
        second.planExpiresAt.getTime() - first.planExpiresAt.getTime()
    );
  return entitlement ?? { plan: 'free', planExpiresAt: null };
}
