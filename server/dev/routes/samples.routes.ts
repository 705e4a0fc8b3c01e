import { z } from 'zod';

import { angleSchema } from '../../src/photos/photos.schemas.js';
import { PHOTO_ANGLES } from '../../src/reconstruction/types.js';
import { readSamplePhoto, SAMPLE_NAMES, sampleNameSchema, SAMPLES } from '../sampleCatalog.js';
import type { DevRoutePlugin } from './DevRoutePlugin.js';

export const devSamplesRoutes: DevRoutePlugin = async (app, { context }) => {
  app.get('/samples', async () => ({
    items: SAMPLE_NAMES.map((name) => ({
      name,
      ...SAMPLES[name],
      photoUrls: Object.fromEntries(
        PHOTO_ANGLES.map((angle) => [
          angle,
          `${context.config.PUBLIC_URL}/dev/samples/${name}/${angle}.jpg`,
        ])
      ),
    })),
  }));

  app.get(
    '/samples/:name/:angle.jpg',
    { schema: { params: z.object({ name: sampleNameSchema, angle: angleSchema }) } },
    async ({ params }, reply) =>
      reply.type('image/jpeg').send(await readSamplePhoto(params.name, params.angle))
  );
};
