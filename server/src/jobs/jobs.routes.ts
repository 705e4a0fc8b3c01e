import { getBuild } from '../builds/buildQueries.js';
import { buildSchema } from '../builds/builds.schemas.js';
import type { RoutePlugin } from '../context.js';
import { idParamsSchema } from '../shared/http/common.schemas.js';
import { createJob, retryBuild } from './jobs.service.js';

const tags = ['Jobs'];

export const jobsRoutes: RoutePlugin = async (app, { context }) => {
  app.post(
    '/builds/:id/jobs',
    {
      schema: {
        operationId: 'createJob',
        tags,
        summary: 'Charge the quota and queue the model of an uploaded build; idempotent',
        params: idParamsSchema,
        response: { 200: buildSchema },
      },
    },
    async ({ user, params }) => {
      await createJob(context, user, params.id);
      return getBuild(context, { userId: user.id }, params.id);
    }
  );

  app.post(
    '/builds/:id/retry',
    {
      schema: {
        operationId: 'retryBuild',
        tags,
        summary: 'Queue a failed build once more, without charge',
        params: idParamsSchema,
        response: { 200: buildSchema },
      },
    },
    async ({ user, params }) => {
      await retryBuild(context, user.id, params.id);
      return getBuild(context, { userId: user.id }, params.id);
    }
  );
};
