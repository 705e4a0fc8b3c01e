import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';

import compress from '@fastify/compress';
import fastifyStatic from '@fastify/static';
import type { FastifyPluginAsync } from 'fastify';

const { resolve } = createRequire(import.meta.url);

const PUBLIC_DIRECTORY = fileURLToPath(new URL('../../public', import.meta.url));
const FONT_FAMILIES = ['poppins', 'orbitron'];

/** Serves everything that the pages load, so that they contact no other host. */
export const assetRoutes: FastifyPluginAsync = async (app) => {
  await app.register(compress, { encodings: ['gzip'], globalDecompression: false });
  await app.register(fastifyStatic, { root: PUBLIC_DIRECTORY, prefix: '/assets/' });
  for (const family of FONT_FAMILIES) {
    await app.register(fastifyStatic, {
      root: dirname(resolve(`@fontsource/${family}/index.css`)),
      prefix: `/assets/fonts/${family}/`,
      allowedPath: (path) => /\.(css|woff2?)$/.test(path),
      maxAge: '30d',
      decorateReply: false,
    });
  }
  const viewerDirectory = dirname(resolve('@google/model-viewer/dist/model-viewer.min.js'));
  app.get('/assets/scripts/model-viewer.min.js', (_request, reply) =>
    reply.sendFile('model-viewer.min.js', viewerDirectory, { maxAge: '1d' })
  );
};
