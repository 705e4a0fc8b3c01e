import { boolean, index, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

import { TIMESTAMP_OPTIONS } from '../columns.js';
import { planEnum } from './enums.js';
import { users } from './users.js';

/** Verified store evidence, from which `users.plan` and `users.planExpiresAt` are computed. */
export const storeTransactions = pgTable(
  'store_transactions',
  {
    id: text().primaryKey(),
    subscriptionId: text().notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    plan: planEnum().notNull(),
    purchasedAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
    expiresAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
    gracePeriodExpiresAt: timestamp(TIMESTAMP_OPTIONS),
    isRevoked: boolean().notNull(),
    signedAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
  },
  (table) => [
    index('store_transactions_subscription_index').on(table.subscriptionId, table.purchasedAt),
    index('store_transactions_user_index').on(table.userId),
  ]
);

export type StoreTransactionRow = typeof storeTransactions.$inferSelect;
