import { buildSummaryPageSchema } from '../builds/builds.schemas.js';
import type { RoutePlugin } from '../context.js';
import { feedQuerySchema } from './feed.schemas.js';
import { getFeed } from './feed.service.js';

export const feedRoutes: RoutePlugin = async (app, { context }) => {
  app.get(
    '/feed',
    {
      schema: {
        operationId: 'getFeed',
        tags: ['Feed'],
        summary: 'List published builds by first publication, newest first',
        querystring: feedQuerySchema,
        response: { 200: buildSummaryPageSchema },
      },
    },
    ({ user, query }) => getFeed(context, user.id, query)
  );
};
