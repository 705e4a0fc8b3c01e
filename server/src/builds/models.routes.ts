import type { RoutePlugin } from '../context.js';
import { idParamsSchema } from '../shared/http/common.schemas.js';
import { getBuild } from './buildQueries.js';
import {
  buildArSchema,
  buildExportSchema,
  buildSchema,
  buildSizeSchema,
  linkTokenQuerySchema,
} from './builds.schemas.js';
import { getBuildAr, getBuildExport } from './modelDownloads.service.js';
import { resizeBuild } from './resizing/resizing.service.js';

const tags = ['Models'];

export const modelsRoutes: RoutePlugin = async (app, { context }) => {
  app.put(
    '/builds/:id/size',
    {
      config: { rateLimit: 'resize' },
      schema: {
        operationId: 'resizeBuild',
        tags,
        summary: 'Scale the model to one measured side',
        params: idParamsSchema,
        body: buildSizeSchema,
        response: { 200: buildSchema },
      },
    },
    async ({ user, params, body }) => {
      await resizeBuild(context, user.id, params.id, body);
      return getBuild(context, { userId: user.id }, params.id);
    }
  );

  app.get(
    '/builds/:id/export',
    {
      schema: {
        operationId: 'getBuildExport',
        tags,
        summary: 'Get the URL and file name for a GLB export; requires a paid plan',
        params: idParamsSchema,
        querystring: linkTokenQuerySchema,
        response: { 200: buildExportSchema },
      },
    },
    ({ user, params, query }) => getBuildExport(context, user, params.id, query.linkToken)
  );

  app.get(
    '/builds/:id/ar',
    {
      schema: {
        operationId: 'getBuildAr',
        tags,
        summary: 'Get the model URLs for AR; requires a paid plan',
        params: idParamsSchema,
        querystring: linkTokenQuerySchema,
        response: { 200: buildArSchema },
      },
    },
    ({ user, params, query }) => getBuildAr(context, user, params.id, query.linkToken)
  );
};
