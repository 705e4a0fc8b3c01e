import type { PosedView } from '../alignment/posedView.js';
import type { AlignedViews } from '../alignment/refineWithSymmetry.js';
import { computeWeightedMean } from '../math/statistics.js';
import { getLength, subtractVectors } from '../math/vector.js';
import { blurRaster } from '../raster/filters.js';
import { createFloatRaster, mapRaster, type FloatRaster } from '../raster/raster.js';
import { createPatches, type Patch } from './createPatches.js';
import { createStereoView, DEPTH_OFFSETS, matchPatch } from './matchPatch.js';

/** In world units. One patch matches at many depths, as studs repeat, but neighbours share an error. */
const SUPPORT_RADIUS = 0.13;
/** The log likelihood of an offset per unit of its score. */
const SCORE_WEIGHT = 35;
const OFFSET_BLUR_PIXELS = 2;

/**
 * Corrects each view's `depth` by stereo matching with the other views, mirrored ones included. The view
 * network sees one photo at a time, so it cannot use this evidence. `depthError` is not lowered: the
 * shape network would then lose thin parts. The surfaces' `maps` and `samples` keep the predicted depth.
 */
export function refineDepths({ views, mirroredViews }: AlignedViews): AlignedViews {
  const stereoViews = [...views, ...mirroredViews].map(createStereoView);
  const surfaces = views.map((view, index) => {
    const patches = createPatches(view);
    const targets = stereoViews.toSpliced(index, 1);
    const scores = patches.map((patch) => matchPatch(patch, stereoViews[index], targets));
    const offsets = patches.map((patch) =>
      estimateOffset(averageNearbyScores(patch, patches, scores), patch.depthError)
    );
    const depth = addOffsets(view.surface.view.depth, patches, offsets);
    return { ...view.surface, view: { ...view.surface.view, depth } };
  });
  const replaceSurface = (view: PosedView, index: number): PosedView => ({
    ...view,
    surface: surfaces[index],
  });
  return { views: views.map(replaceSurface), mirroredViews: mirroredViews.map(replaceSurface) };
}

function averageNearbyScores(
  { center }: Patch,
  patches: Patch[],
  scores: Float64Array[]
): Float64Array {
  const sums = new Float64Array(DEPTH_OFFSETS.length);
  let weightSum = 0;
  for (let index = 0; index < patches.length; index++) {
    const distance = getLength(subtractVectors(patches[index].center, center));
    if (distance >= SUPPORT_RADIUS) continue;
    const weight = patches[index].pixels.length * (1 - distance / SUPPORT_RADIUS) ** 2;
    weightSum += weight;
    for (let step = 0; step < sums.length; step++) sums[step] += weight * scores[index][step];
  }
  return sums.map((sum) => sum / weightSum);
}

/** Returns the posterior mean of DEPTH_OFFSETS under a Laplace prior. Equal scores give 0. */
function estimateOffset(scores: Float64Array, depthError: number): number {
  const weights = DEPTH_OFFSETS.map((offset, step) =>
    Math.exp(SCORE_WEIGHT * scores[step] - Math.abs(offset) / depthError)
  );
  return computeWeightedMean(DEPTH_OFFSETS, weights);
}

/** Adds each patch's offset to its pixels, blended across the borders between patches. */
function addOffsets(depth: FloatRaster, patches: Patch[], offsets: number[]): FloatRaster {
  const pixelOffsets = createFloatRaster(depth.width, depth.height);
  const coverage = createFloatRaster(depth.width, depth.height);
  patches.forEach(({ pixels }, index) => {
    for (const pixel of pixels) {
      pixelOffsets.data[pixel] = offsets[index];
      coverage.data[pixel] = 1;
    }
  });
  const offsetMeans = blurRaster(pixelOffsets, OFFSET_BLUR_PIXELS).data;
  const coverageMeans = blurRaster(coverage, OFFSET_BLUR_PIXELS).data;
  return mapRaster(
    depth,
    (value, pixel) => value + offsetMeans[pixel] / (coverageMeans[pixel] || 1)
  );
}
