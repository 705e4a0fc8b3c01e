import { eq } from 'drizzle-orm';

import type { Context } from '../../src/context.js';
import { builds } from '../../src/shared/database/tables/builds.js';
import { collections } from '../../src/shared/database/tables/collections.js';
import { type BuildValues, insertReadyBuild } from '../insertReadyBuild.js';
import { SAMPLE_NAMES, type SampleName, SAMPLES } from '../sampleCatalog.js';
import { getSampleModel, getSamplePhotos } from '../sampleModels.js';
import { runPreemptibleTask } from './runPreemptibleTask.js';
import { SAMPLE_BUILDERS, SEED_USERS } from './seedData.js';
import { createSeedId } from './seedUsers.js';

/** Omits a build whose collection was deleted. */
async function listMissingBuilds(
  { database }: Context,
  sample: SampleName
): Promise<BuildValues[]> {
  const missingBuilds = [];
  for (const seedUser of SEED_USERS) {
    const collection = seedUser.collections.find(({ samples }) => samples.includes(sample));
    if (!collection) continue;
    const id = createSeedId(seedUser.handle, sample);
    const collectionId = createSeedId(seedUser.handle, collection.name);
    const buildCount = await database.$count(builds, eq(builds.id, id));
    const collectionCount = await database.$count(collections, eq(collections.id, collectionId));
    if (buildCount > 0 || collectionCount === 0) continue;
    const ownerId = createSeedId(seedUser.handle);
    const isPublished = SAMPLE_BUILDERS.includes(seedUser);
    missingBuilds.push({ ...SAMPLES[sample], id, ownerId, collectionId, isPublished });
  }
  return missingBuilds;
}

async function seedSample(
  context: Context,
  sample: SampleName,
  signal: AbortSignal
): Promise<void> {
  const missingBuilds = await listMissingBuilds(context, sample);
  if (missingBuilds.length === 0) return;
  const files = {
    model: await runPreemptibleTask(
      context,
      (runSignal) => getSampleModel(sample, runSignal),
      signal
    ),
    photos: await getSamplePhotos(sample),
  };
  for (const values of missingBuilds)
    await insertReadyBuild(context, files, { ...values, meshQuality: 'max' });
  console.log(
    `Published sample ${SAMPLE_NAMES.indexOf(sample) + 1} of ${SAMPLE_NAMES.length}: ${sample}`
  );
}

/** Generates the missing sample builds one at a time, and publishes each as it finishes. */
export async function seedBuilds(context: Context, signal: AbortSignal): Promise<void> {
  for (const sample of SAMPLE_NAMES) {
    if (signal.aborted) return;
    await seedSample(context, sample, signal).catch((error: unknown) => {
      if (!signal.aborted) context.logger.error({ err: error, sample }, 'Sample build failed');
    });
  }
}
