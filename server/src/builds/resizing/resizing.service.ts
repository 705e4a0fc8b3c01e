import { eq } from 'drizzle-orm';

import type { Context } from '../../context.js';
import { readMedia, storeMedia } from '../../media/media.service.js';
import { builds } from '../../shared/database/tables/builds.js';
import { getOwnedBuild } from '../buildQueries.js';
import type { BuildSize } from '../builds.schemas.js';
import { assertBuildReady } from '../models.service.js';
import { resizeInChildProcess } from './resizeInChildProcess.js';

/** Scales the model uniformly. The files get new keys, so that no cache serves the old size. */
export async function resizeBuild(
  context: Context,
  userId: string,
  buildId: string,
  { axis, centimeters }: BuildSize
): Promise<void> {
  const build = await getOwnedBuild(context.database, userId, buildId);
  assertBuildReady(build);
  const sideColumn = `${axis}Cm` as const;
  const scaleFactor = centimeters / build[sideColumn];
  const { glb, usdz } = await resizeInChildProcess({
    glb: await readMedia(context, build.modelKey),
    scaleFactor,
  });
  const resizedModel = {
    modelKey: await storeMedia(context, 'model', buildId, glb),
    usdzKey: await storeMedia(context, 'usdz', buildId, usdz),
    widthCm: build.widthCm * scaleFactor,
    heightCm: build.heightCm * scaleFactor,
    depthCm: build.depthCm * scaleFactor,
    [sideColumn]: centimeters,
    isSizeEstimated: false,
  };
  await context.database.update(builds).set(resizedModel).where(eq(builds.id, buildId));
}
