import type pg from 'pg';
import PgBoss from 'pg-boss';

import type { Database } from '../database/database.js';
import type { Transaction } from '../database/transaction.js';

const QUEUE_NAME = 'generate-model';

/**
 * Orders job ids by priority, then by age. A message is added or removed in the transaction that
 * changes the job's state, so a process that dies at any point neither loses nor repeats one.
 */
export interface JobQueue {
  /** Installs the queue's tables when they are missing. */
  start(): Promise<void>;
  /** A higher `priority` is dequeued first. */
  enqueueJob(transaction: Transaction, jobId: string, priority: number): Promise<void>;
  /** Returns null when the queue is empty. */
  dequeueJob(transaction: Transaction): Promise<string | null>;
}

function adaptConnection(connection: pg.Pool | pg.PoolClient): PgBoss.Db {
  return { executeSql: (text, values) => connection.query(text, values) };
}

export function createJobQueue(database: Database): JobQueue {
  // Attempts and timeouts are tracked in the `jobs` table, so pg-boss runs no maintenance timers.
  const boss = new PgBoss({
    db: adaptConnection(database.$client),
    supervise: false,
    schedule: false,
  });
  return {
    async start() {
      await boss.start();
      await boss.createQueue(QUEUE_NAME);
    },
    async enqueueJob(transaction, jobId, priority) {
      const db = adaptConnection(transaction.$client);
      const messageId = await boss.send(QUEUE_NAME, { jobId }, { priority, db });
      if (messageId === null) throw new Error(`Queue ${QUEUE_NAME} does not exist`);
    },
    async dequeueJob(transaction) {
      const db = adaptConnection(transaction.$client);
      const [message] = await boss.fetch<{ jobId: string }>(QUEUE_NAME, { db });
      if (!message) return null;
      await boss.deleteJob(QUEUE_NAME, message.id, { db });
      return message.data.jobId;
    },
  };
}
