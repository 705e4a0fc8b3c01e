import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Logger } from 'pino';

import type { Config } from './shared/config/config.js';
import type { Database } from './shared/database/database.js';

/** The dependencies that an entry point passes in, and that every service takes first. */
export interface Context {
  config: Config;
  database: Database;
  logger: Logger;
  getCurrentTime: () => Date;
}

export type RoutePlugin = FastifyPluginAsyncZod<{ context: Context }>;
