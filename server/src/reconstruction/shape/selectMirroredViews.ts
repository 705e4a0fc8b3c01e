import { convertViewToFrame, type Frame, type FrameView } from '../alignment/frame.js';
import type { PosedView } from '../alignment/posedView.js';
import type { AlignedViews } from '../alignment/refineWithSymmetry.js';
import { dotVectors, normalizeVector } from '../math/vector.js';
import { mapRaster } from '../raster/raster.js';

/** Real and mirrored views together. The shape network needs about 75 MB for each. */
const MAX_VIEW_COUNT = 6;
/** Where a part is not symmetric, the higher expected error lets the real views decide. */
const MIRRORED_ERROR_FACTOR = 1.6;

/** Returns, in the frame `grid`, the mirrored views whose directions differ most from the real ones. */
export function selectMirroredViews(
  { views, mirroredViews }: AlignedViews,
  grid: Frame
): FrameView[] {
  const getSimilarity = (mirrored: PosedView): number =>
    Math.max(
      ...views.map(({ position }) =>
        dotVectors(normalizeVector(position), normalizeVector(mirrored.position))
      )
    );
  return mirroredViews
    .toSorted((a, b) => getSimilarity(a) - getSimilarity(b))
    .slice(0, MAX_VIEW_COUNT - views.length)
    .map((view) => convertViewToFrame(view, grid))
    .map((view) => ({
      ...view,
      depthError: mapRaster(view.depthError, (error) => error * MIRRORED_ERROR_FACTOR),
    }));
}
