import type { RoutePlugin } from '../context.js';
import { noContentSchema } from '../shared/http/common.schemas.js';
import { createPageSchema, pageQuerySchema } from '../shared/http/pagination.js';
import { builderSchema, handleParamsSchema, userIdSchema } from '../users/users.schemas.js';
import { listFollows } from './followQueries.js';
import { followUser, unfollowUser } from './follows.service.js';

const builderPageSchema = createPageSchema(builderSchema).meta({ id: 'BuilderPage' });

const LIST_ROUTES = [
  { direction: 'followers', operationId: 'listFollowers', summary: "List a builder's followers" },
  { direction: 'following', operationId: 'listFollowing', summary: 'List whom a builder follows' },
] as const;

export const followsRoutes: RoutePlugin = async (app, { context }) => {
  app.post(
    '/follows',
    {
      schema: {
        operationId: 'followUser',
        tags: ['Follows'],
        summary: 'Follow a builder',
        body: userIdSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ user, body }, reply) => {
      await followUser(context, user.id, body.userId);
      return reply.status(204).send();
    }
  );

  app.delete(
    '/follows/:userId',
    {
      schema: {
        operationId: 'unfollowUser',
        tags: ['Follows'],
        summary: 'Stop following a builder',
        params: userIdSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ user, params }, reply) => {
      await unfollowUser(context.database, user.id, params.userId);
      return reply.status(204).send();
    }
  );

  for (const { direction, operationId, summary } of LIST_ROUTES) {
    app.get(
      `/users/:handle/${direction}`,
      {
        schema: {
          operationId,
          tags: ['Follows'],
          summary,
          params: handleParamsSchema,
          querystring: pageQuerySchema,
          response: { 200: builderPageSchema },
        },
      },
      ({ user, params, query }) =>
        listFollows(context, { userId: user.id }, { ...params, ...query, direction })
    );
  }
};
