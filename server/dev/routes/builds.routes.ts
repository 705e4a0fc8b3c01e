import { randomUUID } from 'node:crypto';

import { z } from 'zod';

import { getActivePlan } from '../../src/billing/plans.js';
import { getBuild } from '../../src/builds/buildQueries.js';
import {
  type Build,
  publicationSchema,
  updateBuildBodySchema,
} from '../../src/builds/builds.schemas.js';
import { saveDraft } from '../../src/builds/drafts.service.js';
import type { Context } from '../../src/context.js';
import { createJob } from '../../src/jobs/jobs.service.js';
import { uploadPhotoChunk } from '../../src/photos/uploads.service.js';
import { PHOTO_ANGLES } from '../../src/reconstruction/types.js';
import { getUser } from '../devUsers.js';
import { getFakeModel } from '../fakeModel.js';
import { insertReadyBuild } from '../insertReadyBuild.js';
import { readSamplePhoto, sampleNameSchema, SAMPLES } from '../sampleCatalog.js';
import { getSampleModel, getSamplePhotos } from '../sampleModels.js';
import type { DevRoutePlugin } from './DevRoutePlugin.js';

const DEFAULT_SAMPLE = 'small-cottage';
const DEFAULT_DETAILS = { title: 'Red Brick', theme: 'original' } as const;

const queuedBuildSchema = updateBuildBodySchema.extend({
  ownerId: z.uuid(),
  sample: sampleNameSchema.optional(),
});

const readyBuildSchema = queuedBuildSchema.extend({
  ...publicationSchema.partial().shape,
  isPublished: z.boolean().optional(),
  hidden: z.boolean().optional(),
  createdAt: z.coerce.date().optional(),
  publishedAt: z.coerce.date().optional(),
});

/** Uses the pipeline's model when `sample` is given, and otherwise the fake one. */
async function createReadyBuild(
  context: Context,
  { sample, ...values }: z.infer<typeof readyBuildSchema>,
  signal: AbortSignal
): Promise<Build> {
  const owner = await getUser(context, values.ownerId);
  const { maxPhotoCount, meshQuality } = getActivePlan(owner, context.getCurrentTime());
  const files = {
    model: await (sample ? getSampleModel(sample, signal) : getFakeModel()),
    photos: (await getSamplePhotos(sample ?? DEFAULT_SAMPLE)).slice(0, maxPhotoCount),
  };
  const details = sample ? SAMPLES[sample] : DEFAULT_DETAILS;
  const build = await insertReadyBuild(context, files, { ...details, ...values, meshQuality });
  return getBuild(context, { userId: owner.id }, build.id);
}

/** Takes the same steps as the app, so the quota is charged. */
async function createQueuedBuild(
  context: Context,
  { ownerId, sample = DEFAULT_SAMPLE, ...details }: z.infer<typeof queuedBuildSchema>
): Promise<Build> {
  const owner = await getUser(context, ownerId);
  const buildId = randomUUID();
  const angles = PHOTO_ANGLES.slice(
    0,
    getActivePlan(owner, context.getCurrentTime()).maxPhotoCount
  );
  await saveDraft(context, owner, { ...SAMPLES[sample], ...details, id: buildId, angles });
  for (const angle of angles) {
    const data = await readSamplePhoto(sample, angle);
    const chunk = { angle, uploadId: randomUUID(), offset: 0, totalBytes: data.length, data };
    await uploadPhotoChunk(context, { ...chunk, userId: ownerId, buildId });
  }
  await createJob(context, owner, buildId);
  return getBuild(context, { userId: ownerId }, buildId);
}

export const devBuildsRoutes: DevRoutePlugin = async (app, { context, shutdownSignal }) => {
  app.post('/builds', { schema: { body: readyBuildSchema } }, ({ body }) =>
    createReadyBuild(context, body, shutdownSignal)
  );

  app.post(
    '/builds/batch',
    { schema: { body: z.object({ builds: z.array(readyBuildSchema) }) } },
    async ({ body }) => {
      const items = [];
      for (const values of body.builds)
        items.push(await createReadyBuild(context, values, shutdownSignal));
      return { items };
    }
  );

  app.post('/jobs', { schema: { body: queuedBuildSchema } }, ({ body }) =>
    createQueuedBuild(context, body)
  );
};
