import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Logger } from 'pino';

import type { ReceiptVerifier } from './billing/ReceiptVerifier.js';
import type { Config } from './shared/config/config.js';
import { connectDatabase, type Database } from './shared/database/database.js';
import { migrateDatabase } from './shared/database/migrateDatabase.js';
import { createLogger } from './shared/logger.js';
import type { Mailer } from './shared/mail/Mailer.js';
import { createJobQueue, type JobQueue } from './shared/queue/jobQueue.js';
import { createMediaStore } from './shared/storage/createMediaStore.js';
import type { MediaStore } from './shared/storage/MediaStore.js';

/** The services of other operators, which each entry point supplies. */
export interface ExternalServices {
  mailer: Mailer;
  receiptVerifier: ReceiptVerifier;
}

/** The dependencies that an entry point passes in, and that every service takes first. */
export interface Context extends ExternalServices {
  config: Config;
  database: Database;
  logger: Logger;
  mediaStore: MediaStore;
  queue: JobQueue;
  getCurrentTime: () => Date;
}

export type RoutePlugin = FastifyPluginAsyncZod<{ context: Context }>;

/** Opens no connection until the first query. */
export function createContext(config: Config, externalServices: ExternalServices): Context {
  const logger = createLogger(config.LOG_LEVEL);
  const database = connectDatabase(config.DATABASE_URL, logger);
  return {
    ...externalServices,
    config,
    database,
    logger,
    mediaStore: createMediaStore(config),
    queue: createJobQueue(database),
    getCurrentTime: () => new Date(),
  };
}

/** Applies pending migrations and installs the queue. Several processes may call it at once. */
export function prepareDatabase({ config, queue }: Context): Promise<void> {
  // Without the migration lock, pg-boss can deadlock when two processes install it at once.
  return migrateDatabase(config.DATABASE_URL, () => queue.start());
}

export function closeContext({ database }: Context): Promise<void> {
  return database.$client.end();
}
