import { z } from 'zod';

import type { RoutePlugin } from '../context.js';
import { noContentSchema } from '../shared/http/common.schemas.js';
import { userIdSchema, userSummarySchema } from '../users/users.schemas.js';
import { blockUser, listBlockedUsers, unblockUser } from './blocks.service.js';

export const blocksRoutes: RoutePlugin = async (app, { context }) => {
  app.get(
    '/blocks',
    {
      schema: {
        operationId: 'listBlockedUsers',
        tags: ['Blocks'],
        summary: 'List the builders whom the user blocks',
        response: { 200: z.object({ items: z.array(userSummarySchema) }) },
      },
    },
    async ({ user }) => ({ items: await listBlockedUsers(context, user.id) })
  );

  app.post(
    '/blocks',
    {
      schema: {
        operationId: 'blockUser',
        tags: ['Blocks'],
        summary: 'Block a builder and end the follows in both directions',
        body: userIdSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ user, body }, reply) => {
      await blockUser(context, user.id, body.userId);
      return reply.status(204).send();
    }
  );

  app.delete(
    '/blocks/:userId',
    {
      schema: {
        operationId: 'unblockUser',
        tags: ['Blocks'],
        summary: 'Unblock a builder',
        params: userIdSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ user, params }, reply) => {
      await unblockUser(context, user.id, params.userId);
      return reply.status(204).send();
    }
  );
};
