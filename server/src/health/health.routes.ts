import { sql } from 'drizzle-orm';

import type { RoutePlugin } from '../context.js';
import { ApiError } from '../shared/errors/ApiError.js';

const ROUTE_OPTIONS = {
  config: { access: 'public' },
  schema: { hide: true },
  // Probes would fill the request log.
  logLevel: 'silent',
} as const;

export const healthRoutes: RoutePlugin = async (app, { context }) => {
  app.get('/health/live', ROUTE_OPTIONS, async (_request, reply) => reply.status(204).send());

  app.get('/health/ready', ROUTE_OPTIONS, async (_request, reply) => {
    try {
      await context.database.execute(sql`select 1`);
    } catch (error) {
      context.logger.warn({ err: error }, 'Readiness query failed');
      throw new ApiError('service_unavailable', 'PostgreSQL is unreachable');
    }
    return reply.status(204).send();
  });
};
