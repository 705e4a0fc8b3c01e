import type { RoutePlugin } from '../context.js';
import { idParamsSchema, noContentSchema } from '../shared/http/common.schemas.js';
import { pageQuerySchema } from '../shared/http/pagination.js';
import { getBuild } from './buildQueries.js';
import {
  buildSchema,
  buildSelectionSchema,
  buildUploadSchema,
  createBuildBodySchema,
  linkTokenQuerySchema,
  moveBuildsBodySchema,
  ownBuildPageSchema,
  publicationSchema,
  updateBuildBodySchema,
} from './builds.schemas.js';
import {
  deleteBuild,
  deleteBuilds,
  publishBuild,
  unpublishBuild,
  updateBuild,
  updateBuilds,
} from './builds.service.js';
import { saveDraft } from './drafts.service.js';
import { listOwnBuilds } from './ownBuilds.service.js';

const tags = ['Builds'];

export const buildsRoutes: RoutePlugin = async (app, { context }) => {
  app.get(
    '/builds',
    {
      schema: {
        operationId: 'listOwnBuilds',
        tags,
        summary: "List the user's builds, newest first",
        querystring: pageQuerySchema,
        response: { 200: ownBuildPageSchema },
      },
    },
    ({ user, query }) => listOwnBuilds(context, user, query.cursor)
  );

  app.post(
    '/builds',
    {
      schema: {
        operationId: 'createBuild',
        tags,
        summary: 'Create or update an uploading build and report its upload offsets; idempotent',
        body: createBuildBodySchema,
        response: { 200: buildUploadSchema },
      },
    },
    ({ user, body }) => saveDraft(context, user, body)
  );

  app.post(
    '/builds/move',
    {
      schema: {
        operationId: 'moveBuilds',
        tags,
        summary: 'Move builds to a collection, or to Unsorted',
        body: moveBuildsBodySchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ user, body }, reply) => {
      await updateBuilds(context, user.id, body.buildIds, { collectionId: body.collectionId });
      return reply.status(204).send();
    }
  );

  app.post(
    '/builds/delete',
    {
      schema: {
        operationId: 'deleteBuilds',
        tags,
        summary: 'Delete several builds',
        body: buildSelectionSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ user, body }, reply) => {
      await deleteBuilds(context, user.id, body.buildIds);
      return reply.status(204).send();
    }
  );

  app.get(
    '/builds/:id',
    {
      schema: {
        operationId: 'getBuild',
        tags,
        summary: 'Get a build',
        params: idParamsSchema,
        querystring: linkTokenQuerySchema,
        response: { 200: buildSchema },
      },
    },
    ({ user, params, query }) =>
      getBuild(context, { userId: user.id, linkToken: query.linkToken }, params.id)
  );

  app.patch(
    '/builds/:id',
    {
      schema: {
        operationId: 'updateBuild',
        tags,
        summary: "Change a build's details",
        params: idParamsSchema,
        body: updateBuildBodySchema,
        response: { 200: buildSchema },
      },
    },
    async ({ user, params, body }) => {
      await updateBuild(context, user.id, params.id, body);
      return getBuild(context, { userId: user.id }, params.id);
    }
  );

  app.delete(
    '/builds/:id',
    {
      schema: {
        operationId: 'deleteBuild',
        tags,
        summary: 'Delete a build; an unfinished job is cancelled and refunded',
        params: idParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ user, params }, reply) => {
      await deleteBuild(context, user.id, params.id);
      return reply.status(204).send();
    }
  );

  app.put(
    '/builds/:id/publication',
    {
      schema: {
        operationId: 'publishBuild',
        tags,
        summary: 'Publish a ready build, or change what its publication includes',
        params: idParamsSchema,
        body: publicationSchema,
        response: { 200: buildSchema },
      },
    },
    async ({ user, params, body }) => {
      await publishBuild(context, user.id, params.id, body);
      return getBuild(context, { userId: user.id }, params.id);
    }
  );

  app.delete(
    '/builds/:id/publication',
    {
      schema: {
        operationId: 'unpublishBuild',
        tags,
        summary: 'Unpublish a build',
        params: idParamsSchema,
        response: { 200: buildSchema },
      },
    },
    async ({ user, params }) => {
      await unpublishBuild(context, user.id, params.id);
      return getBuild(context, { userId: user.id }, params.id);
    }
  );
};
