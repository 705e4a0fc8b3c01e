import type { FastifyReply, FastifyRequest } from 'fastify';
import parseRange from 'range-parser';
import { z } from 'zod';

import type { RoutePlugin } from '../context.js';
import { ApiError } from '../shared/errors/ApiError.js';
import type { MediaStore } from '../shared/storage/MediaStore.js';
import { canViewMedia } from './mediaAccess.js';
import { MEDIA_FORMATS, type MediaFile, parseMediaKey } from './mediaKeys.js';
import { verifyGrant } from './mediaUrls.js';

const UNSATISFIABLE_RANGE = -1;

/** `no-cache` makes a browser revalidate, so that its cached copy passes the access check too. */
function getCacheHeaders(key: string): Record<'etag' | 'cache-control', string> {
  return { etag: `"${key}"`, 'cache-control': 'private, no-cache' };
}

/** Serves one byte range; a malformed or multipart `Range` header gets the whole file. */
async function sendFile(
  request: FastifyRequest,
  reply: FastifyReply,
  mediaStore: MediaStore,
  { key, kind }: MediaFile
): Promise<FastifyReply> {
  const size = await mediaStore.getFileSize(key);
  const ranges = parseRange(size, request.headers.range ?? '', { combine: true });
  if (ranges === UNSATISFIABLE_RANGE) {
    return reply.status(416).header('content-range', `bytes */${size}`).send();
  }
  const isSingleRange =
    typeof ranges === 'object' && ranges.type === 'bytes' && ranges.length === 1;
  const range = isSingleRange ? ranges[0] : undefined;
  const stream = await mediaStore.openFile(key, range);
  if (range) reply.status(206).header('content-range', `bytes ${range.start}-${range.end}/${size}`);
  return reply
    .type(MEDIA_FORMATS[kind].contentType)
    .headers(getCacheHeaders(key))
    .header('accept-ranges', 'bytes')
    .header('content-length', range ? range.end - range.start + 1 : size)
    .send(stream);
}

export const mediaRoutes: RoutePlugin = async (app, { context }) => {
  app.get(
    '/media/*',
    {
      config: { access: 'public' },
      schema: {
        hide: true,
        params: z.object({ '*': z.string() }),
        querystring: z.object({ grant: z.string().default('') }),
      },
    },
    async (request, reply) => {
      const key = request.params['*'];
      const file = parseMediaKey(key);
      const viewer = verifyGrant(context, key, request.query.grant);
      if (!file || !viewer || !(await canViewMedia(context.database, viewer, file))) {
        throw new ApiError('not_found', 'No file with this key is visible to the holder of grant');
      }
      const cacheHeaders = getCacheHeaders(key);
      if (request.headers['if-none-match']?.includes(cacheHeaders.etag)) {
        return reply.status(304).headers(cacheHeaders).send();
      }
      return sendFile(request, reply, context.mediaStore, file);
    }
  );
};
