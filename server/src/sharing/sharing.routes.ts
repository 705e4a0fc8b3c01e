import { getBuild } from '../builds/buildQueries.js';
import { buildSchema, linkTokenQuerySchema } from '../builds/builds.schemas.js';
import type { RoutePlugin } from '../context.js';
import { idParamsSchema, noContentSchema } from '../shared/http/common.schemas.js';
import { linkTokenParamsSchema, shareLinkSchema } from './sharing.schemas.js';
import { createShareLink, resolveLinkToken, revokeShareLink } from './sharing.service.js';

export const sharingRoutes: RoutePlugin = async (app, { context }) => {
  app.post(
    '/builds/:id/share-link',
    {
      schema: {
        operationId: 'createShareLink',
        tags: ['Sharing'],
        summary: 'Get the link to a build, without publishing it',
        params: idParamsSchema,
        querystring: linkTokenQuerySchema,
        response: { 200: shareLinkSchema },
      },
    },
    ({ user, params, query }) =>
      createShareLink(context, { userId: user.id, linkToken: query.linkToken }, params.id)
  );

  app.delete(
    '/builds/:id/share-link',
    {
      schema: {
        operationId: 'revokeShareLink',
        tags: ['Sharing'],
        summary: 'Revoke the unlisted link to a build',
        params: idParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ user, params }, reply) => {
      await revokeShareLink(context, user.id, params.id);
      return reply.status(204).send();
    }
  );

  app.get(
    '/share-links/:token',
    {
      schema: {
        operationId: 'getSharedBuild',
        tags: ['Sharing'],
        summary: 'Get the build that an unlisted link refers to',
        params: linkTokenParamsSchema,
        response: { 200: buildSchema },
      },
    },
    async ({ user, params: { token } }) => {
      const { buildId } = await resolveLinkToken(context, token);
      return getBuild(context, { userId: user.id, linkToken: token }, buildId);
    }
  );
};
