import { z } from 'zod';

import { buildSummaryPageSchema } from '../builds/builds.schemas.js';
import type { RoutePlugin } from '../context.js';
import { themedPageQuerySchema } from '../themes/themes.schemas.js';
import { profileSchema } from './profiles.schemas.js';
import { getProfile, listUserBuilds } from './profiles.service.js';
import { listSuggestedBuilders } from './suggestedBuilders.service.js';
import { builderSchema, handleParamsSchema } from './users.schemas.js';

export const usersRoutes: RoutePlugin = async (app, { context }) => {
  app.get(
    '/users/:handle',
    {
      schema: {
        operationId: 'getProfile',
        tags: ['Users'],
        summary: "Get a builder's profile",
        params: handleParamsSchema,
        response: { 200: profileSchema },
      },
    },
    ({ user, params }) => getProfile(context, { userId: user.id }, params.handle)
  );

  app.get(
    '/users/:handle/builds',
    {
      schema: {
        operationId: 'listUserBuilds',
        tags: ['Users'],
        summary: "List a builder's published builds, newest first",
        params: handleParamsSchema,
        querystring: themedPageQuerySchema,
        response: { 200: buildSummaryPageSchema },
      },
    },
    ({ user, params, query }) => listUserBuilds(context, { userId: user.id }, params.handle, query)
  );

  app.get(
    '/builders/suggested',
    {
      schema: {
        operationId: 'listSuggestedBuilders',
        tags: ['Users'],
        summary: 'List active builders to follow',
        response: { 200: z.object({ items: z.array(builderSchema) }) },
      },
    },
    async ({ user }) => ({ items: await listSuggestedBuilders(context, user.id) })
  );
};
