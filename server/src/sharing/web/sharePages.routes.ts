import { z } from 'zod';

import {
  getCollection,
  listCollectionBuilds,
  listUserCollections,
} from '../../collections/collectionQueries.js';
import type { RoutePlugin } from '../../context.js';
import { idParamsSchema } from '../../shared/http/common.schemas.js';
import { pageQuerySchema } from '../../shared/http/pagination.js';
import { getProfile, listUserBuilds } from '../../users/profiles.service.js';
import { handleParamsSchema } from '../../users/users.schemas.js';
import { linkTokenParamsSchema } from '../sharing.schemas.js';
import { resolveLinkToken } from '../sharing.service.js';
import { getBuildPage, getPreviewImage, SIGNED_OUT_VIEWER } from './buildPage.service.js';

/** `ar` is the sender's scale in percent. The page ignores a value that the app cannot send. */
const arQuerySchema = z.object({
  ar: z.coerce.number().int().min(10).max(1000).optional().catch(undefined),
});

export const buildPageRoutes: RoutePlugin = async (app, { context }) => {
  app.get(
    '/b/:id',
    { schema: { params: idParamsSchema, querystring: arQuerySchema } },
    async ({ params, query }, reply) =>
      reply.viewAsync(
        'sharing/build',
        await getBuildPage(context, { buildId: params.id }, query.ar)
      )
  );

  app.get(
    '/s/:token',
    { schema: { params: linkTokenParamsSchema, querystring: arQuerySchema } },
    async ({ params, query }, reply) => {
      const link = await resolveLinkToken(context, params.token);
      return reply.viewAsync('sharing/build', await getBuildPage(context, link, query.ar));
    }
  );

  app.get(
    '/b/:id/preview.jpg',
    { config: { rateLimit: 'previewImage' }, schema: { params: idParamsSchema } },
    async ({ params }, reply) => {
      const image = await getPreviewImage(context, { buildId: params.id });
      return reply.type('image/jpeg').send(image);
    }
  );

  app.get(
    '/s/:token/preview.jpg',
    { config: { rateLimit: 'previewImage' }, schema: { params: linkTokenParamsSchema } },
    async ({ params }, reply) => {
      const image = await getPreviewImage(context, await resolveLinkToken(context, params.token));
      return reply.type('image/jpeg').send(image);
    }
  );
};

export const galleryPageRoutes: RoutePlugin = async (app, { context }) => {
  app.get(
    '/u/:handle',
    { schema: { params: handleParamsSchema, querystring: pageQuerySchema } },
    async ({ params: { handle }, query }, reply) => {
      const profile = await getProfile(context, SIGNED_OUT_VIEWER, handle);
      const page = await listUserBuilds(context, SIGNED_OUT_VIEWER, handle, query);
      const collections = await listUserCollections(context, SIGNED_OUT_VIEWER, handle);
      return reply.viewAsync('sharing/profile', {
        profile,
        page,
        collections,
        isFirstPage: !query.cursor,
      });
    }
  );

  app.get(
    '/c/:id',
    { schema: { params: idParamsSchema, querystring: pageQuerySchema } },
    async ({ params: { id }, query }, reply) => {
      const collection = await getCollection(context, SIGNED_OUT_VIEWER, id);
      const page = await listCollectionBuilds(context, SIGNED_OUT_VIEWER, id, query.cursor);
      return reply.viewAsync('sharing/collection', { collection, page });
    }
  );
};
