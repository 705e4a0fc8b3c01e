import type { Context } from '../context.js';
import { storeMedia } from '../media/media.service.js';
import type { ReconstructionResult } from '../reconstruction/types.js';
import type { BuildRow } from '../shared/database/tables/builds.js';
import { ApiError } from '../shared/errors/ApiError.js';

const CM_PER_METER = 100;

/** The columns of a build that describe its model. They are set together. */
export interface StoredModel {
  modelKey: string;
  usdzKey: string;
  thumbnailKey: string;
  smallThumbnailKey: string;
  widthCm: number;
  heightCm: number;
  depthCm: number;
}

export async function storeModel(
  context: Context,
  buildId: string,
  result: ReconstructionResult
): Promise<StoredModel> {
  return {
    modelKey: await storeMedia(context, 'model', buildId, result.glb),
    usdzKey: await storeMedia(context, 'usdz', buildId, result.usdz),
    thumbnailKey: await storeMedia(context, 'thumbnail', buildId, result.thumbnail),
    smallThumbnailKey: await storeMedia(context, 'thumbnail', buildId, result.smallThumbnail),
    widthCm: result.dimensions.width * CM_PER_METER,
    heightCm: result.dimensions.height * CM_PER_METER,
    depthCm: result.dimensions.depth * CM_PER_METER,
  };
}

export function assertBuildReady(build: BuildRow): asserts build is BuildRow & StoredModel {
  if (build.status !== 'ready') {
    throw new ApiError('build_not_ready', `A build with status ${build.status} has no model`);
  }
}
