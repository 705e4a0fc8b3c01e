import type { RoutePlugin } from '../context.js';
import { idParamsSchema, noContentSchema } from '../shared/http/common.schemas.js';
import {
  newReportSchema,
  reportQueueQuerySchema,
  reportQueueSchema,
} from './moderation.schemas.js';
import {
  createReport,
  dismissReports,
  hideBuild,
  moderateBuild,
  unhideBuild,
} from './moderation.service.js';
import { listReports } from './reportQueue.service.js';

const ACTION_ROUTES = [
  {
    path: '/moderation/builds/:id/hide',
    operationId: 'hideBuild',
    summary: 'Hide a build and close its open reports',
    applyAction: hideBuild,
  },
  {
    path: '/moderation/builds/:id/unhide',
    operationId: 'unhideBuild',
    summary: 'Make a hidden build visible again',
    applyAction: unhideBuild,
  },
  {
    path: '/moderation/builds/:id/dismiss',
    operationId: 'dismissReports',
    summary: "Close a build's open reports without hiding it",
    applyAction: dismissReports,
  },
];

export const moderationRoutes: RoutePlugin = async (app, { context }) => {
  app.post(
    '/reports',
    {
      config: { rateLimit: 'report' },
      schema: {
        operationId: 'createReport',
        tags: ['Moderation'],
        summary: "Report another user's build",
        body: newReportSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ user, body }, reply) => {
      await createReport(context, user.id, body);
      return reply.status(204).send();
    }
  );

  app.get(
    '/moderation/reports',
    {
      config: { access: 'moderator' },
      schema: {
        operationId: 'listReports',
        tags: ['Moderation'],
        summary: 'List the builds that have open reports, or the hidden builds',
        querystring: reportQueueQuerySchema,
        response: { 200: reportQueueSchema },
      },
    },
    ({ user, query }) => listReports(context, { userId: user.id }, query)
  );

  for (const { path, operationId, summary, applyAction } of ACTION_ROUTES) {
    app.post(
      path,
      {
        config: { access: 'moderator' },
        schema: {
          operationId,
          tags: ['Moderation'],
          summary,
          params: idParamsSchema,
          response: { 204: noContentSchema },
        },
      },
      async ({ user, params }, reply) => {
        await moderateBuild(context, { userId: user.id }, params.id, applyAction);
        return reply.status(204).send();
      }
    );
  }
};
