import { and, desc, eq, inArray, isNull, sql } from 'drizzle-orm';

import type { Context } from '../context.js';
import type { Queryable } from '../shared/database/database.js';
import {
  type StoreTransactionRow,
  storeTransactions,
} from '../shared/database/tables/storeTransactions.js';
import { type UserRow, users } from '../shared/database/tables/users.js';
import { runTransaction } from '../shared/database/transaction.js';
import { ApiError } from '../shared/errors/ApiError.js';
import { computeEntitlement } from './entitlement.js';
import { PLANS } from './plans.js';
import type { StoreTransaction } from './ReceiptVerifier.js';

/** Returns the user with the plan that follows from all their store transactions. */
export async function submitPurchase(
  context: Context,
  userId: string,
  receipt: string
): Promise<UserRow> {
  const storeTransaction = await context.receiptVerifier.verifyReceipt(receipt, userId);
  await applyStoreTransaction(context, storeTransaction);
  const [user] = await context.database.select().from(users).where(eq(users.id, userId));
  return user;
}

export async function handleStoreNotification(
  context: Context,
  signedPayload: string
): Promise<void> {
  const storeTransaction = await context.receiptVerifier.verifyNotification(signedPayload);
  if (storeTransaction) await applyStoreTransaction(context, storeTransaction);
}

/** The result depends only on the set of transactions applied, not on their order or repetition. */
async function applyStoreTransaction(
  { database, getCurrentTime }: Context,
  { productId, ...fields }: StoreTransaction
): Promise<void> {
  const plan = Object.values(PLANS).find((candidate) => candidate.productId === productId);
  if (!plan) throw new ApiError('receipt_invalid', `productId ${productId} matches no plan`);

  await runTransaction(database, async (transaction) => {
    // One lock for all purchases: they are rare, and one subscription can span several users.
    await transaction.execute(sql`select pg_advisory_xact_lock(hashtext('brickorbit_billing'))`);
    const accountCount = await transaction.$count(
      users,
      and(eq(users.id, fields.userId), isNull(users.deletedAt))
    );
    // The store keeps renewing the subscription of a deleted account until it is cancelled.
    if (accountCount === 0) return;

    await saveStoreTransaction(transaction, { ...fields, plan: plan.id });
    const subscribers = await transaction
      .selectDistinct({ userId: storeTransactions.userId })
      .from(storeTransactions)
      .where(eq(storeTransactions.subscriptionId, fields.subscriptionId));
    for (const { userId } of subscribers) await updatePlan(transaction, userId, getCurrentTime());
  });
}

/** Keeps the most recently signed state, so that replaying an older receipt undoes no refund. */
async function saveStoreTransaction(database: Queryable, row: StoreTransactionRow): Promise<void> {
  const hasRowId = eq(storeTransactions.id, row.id);
  const [storedRow] = await database.select().from(storeTransactions).where(hasRowId);
  if (!storedRow) {
    await database.insert(storeTransactions).values(row);
    return;
  }
  if (storedRow.userId !== row.userId)
    throw new ApiError('purchase_in_use', 'The transaction belongs to another user');

  const [older, newer] = row.signedAt > storedRow.signedAt ? [storedRow, row] : [row, storedRow];
  // Only notifications report a grace period, so a newer receipt must not clear it.
  const gracePeriodExpiresAt = newer.gracePeriodExpiresAt ?? older.gracePeriodExpiresAt;
  await database
    .update(storeTransactions)
    .set({ ...newer, gracePeriodExpiresAt })
    .where(hasRowId);
}

/** Only the latest purchase of each subscription counts, and only for the user who made it. */
async function updatePlan(database: Queryable, userId: string, currentTime: Date): Promise<void> {
  const { subscriptionId, purchasedAt, id } = storeTransactions;
  const subscriptionIds = database
    .select({ subscriptionId })
    .from(storeTransactions)
    .where(eq(storeTransactions.userId, userId));
  const latestRows = await database
    .selectDistinctOn([subscriptionId])
    .from(storeTransactions)
    .where(inArray(subscriptionId, subscriptionIds))
    .orderBy(subscriptionId, desc(purchasedAt), desc(id));
  const ownRows = latestRows.filter((row) => row.userId === userId);
  await database
    .update(users)
    .set(computeEntitlement(ownRows, currentTime))
    .where(eq(users.id, userId));
}
