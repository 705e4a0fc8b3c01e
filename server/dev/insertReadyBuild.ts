import { randomUUID } from 'node:crypto';

import { storeModel } from '../src/builds/models.service.js';
import type { Context } from '../src/context.js';
import type { NormalizedPhoto } from '../src/photos/normalizePhoto.js';
import { storePhoto } from '../src/photos/photos.service.js';
import { PHOTO_ANGLES, type ReconstructionResult } from '../src/reconstruction/types.js';
import { type BuildRow, builds } from '../src/shared/database/tables/builds.js';
import { photos } from '../src/shared/database/tables/photos.js';
import { runTransaction } from '../src/shared/database/transaction.js';

export interface BuildFiles {
  model: ReconstructionResult;
  /** In the order of `PHOTO_ANGLES`. */
  photos: NormalizedPhoto[];
}

export type BuildValues = Omit<typeof builds.$inferInsert, 'id'> & { id?: string };

/** Inserts a finished build with its files. It has no job and is charged to no quota. */
export async function insertReadyBuild(
  context: Context,
  files: BuildFiles,
  values: BuildValues
): Promise<BuildRow> {
  const buildId = values.id ?? randomUUID();
  const [model, photoRows] = await Promise.all([
    storeModel(context, buildId, files.model),
    Promise.all(
      files.photos.map(async (photo, order) => ({
        ...(await storePhoto(context, buildId, photo)),
        buildId,
        angle: PHOTO_ANGLES[order],
        order,
      }))
    ),
  ]);
  const publication = values.isPublished && {
    publishedAt: context.getCurrentTime(),
    showPhotos: true,
    allowExport: true,
  };
  return runTransaction(context.database, async (transaction) => {
    const [build] = await transaction
      .insert(builds)
      .values({
        status: 'ready',
        meshQuality: 'standard',
        ...model,
        ...publication,
        ...values,
        id: buildId,
      })
      .returning();
    await transaction.insert(photos).values(photoRows);
    return build;
  });
}
