import type { RoutePlugin } from '../context.js';
import { binaryBodySchema, idParamsSchema } from '../shared/http/common.schemas.js';
import { chunkQuerySchema, uploadProgressSchema } from './photos.schemas.js';
import { uploadPhotoChunk } from './uploads.service.js';

const MAX_CHUNK_BYTES = 512 * 1024;

export const photosRoutes: RoutePlugin = async (app, { context }) => {
  app.post(
    '/builds/:id/photos',
    {
      bodyLimit: MAX_CHUNK_BYTES,
      config: { rateLimit: 'upload' },
      schema: {
        operationId: 'uploadPhotoChunk',
        tags: ['Uploads'],
        summary: 'Append a chunk of at most 512 KiB to the JPEG of one angle',
        consumes: ['application/octet-stream'],
        params: idParamsSchema,
        querystring: chunkQuerySchema,
        body: binaryBodySchema,
        response: { 200: uploadProgressSchema },
      },
    },
    ({ user, params, query, body }) =>
      uploadPhotoChunk(context, { ...query, userId: user.id, buildId: params.id, data: body })
  );
};
