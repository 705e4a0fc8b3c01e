import { buildSummaryPageSchema } from '../builds/builds.schemas.js';
import type { RoutePlugin } from '../context.js';
import { idParamsSchema, noContentSchema } from '../shared/http/common.schemas.js';
import { pageQuerySchema } from '../shared/http/pagination.js';
import { handleParamsSchema } from '../users/users.schemas.js';
import {
  getCollection,
  listCollectionBuilds,
  listOwnCollections,
  listUserCollections,
} from './collectionQueries.js';
import {
  collectionDetailSchema,
  collectionListSchema,
  collectionSchema,
  createCollectionBodySchema,
  updateCollectionBodySchema,
} from './collections.schemas.js';
import { createCollection, deleteCollection, updateCollection } from './collections.service.js';

const tags = ['Collections'];

export const collectionsRoutes: RoutePlugin = async (app, { context }) => {
  app.get(
    '/collections',
    {
      schema: {
        operationId: 'listCollections',
        tags,
        summary: "List the user's collections, counting all their builds",
        response: { 200: collectionListSchema },
      },
    },
    async ({ user }) => ({ items: await listOwnCollections(context, user.id) })
  );

  app.post(
    '/collections',
    {
      schema: {
        operationId: 'createCollection',
        tags,
        summary: 'Create a collection, private by default',
        body: createCollectionBodySchema,
        response: { 200: collectionSchema },
      },
    },
    ({ user, body }) => createCollection(context, user.id, body)
  );

  app.get(
    '/collections/:id',
    {
      schema: {
        operationId: 'getCollection',
        tags,
        summary: 'Get a public or own collection, counting its published builds',
        params: idParamsSchema,
        response: { 200: collectionDetailSchema },
      },
    },
    ({ user, params }) => getCollection(context, { userId: user.id }, params.id)
  );

  app.patch(
    '/collections/:id',
    {
      schema: {
        operationId: 'updateCollection',
        tags,
        summary: 'Rename a collection or change its visibility',
        params: idParamsSchema,
        body: updateCollectionBodySchema,
        response: { 200: collectionSchema },
      },
    },
    ({ user, params, body }) => updateCollection(context, user.id, params.id, body)
  );

  app.delete(
    '/collections/:id',
    {
      schema: {
        operationId: 'deleteCollection',
        tags,
        summary: 'Delete a collection and move its builds to Unsorted',
        params: idParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ user, params }, reply) => {
      await deleteCollection(context, user.id, params.id);
      return reply.status(204).send();
    }
  );

  app.get(
    '/collections/:id/builds',
    {
      schema: {
        operationId: 'listCollectionBuilds',
        tags,
        summary: 'List the published builds of a collection',
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: buildSummaryPageSchema },
      },
    },
    ({ user, params, query }) =>
      listCollectionBuilds(context, { userId: user.id }, params.id, query.cursor)
  );

  app.get(
    '/users/:handle/collections',
    {
      schema: {
        operationId: 'listUserCollections',
        tags,
        summary: "List a builder's public collections, counting their published builds",
        params: handleParamsSchema,
        response: { 200: collectionListSchema },
      },
    },
    async ({ user, params }) => ({
      items: await listUserCollections(context, { userId: user.id }, params.handle),
    })
  );
};
