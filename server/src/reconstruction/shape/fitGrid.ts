import type { Frame } from '../alignment/frame.js';
import { unprojectPixel, type PosedView } from '../alignment/posedView.js';
import { IDENTITY_MATRIX } from '../math/matrix.js';
import { computeMean, computeQuantiles } from '../math/statistics.js';
import { getPixelCoordinates, listMaskPixels } from '../views/mask.js';

/** The grid's side over the build's longest side. */
const GRID_MARGIN = 1.1;
/** Fraction of the points that may lie beyond each face of the build's bounding box. */
const OUTLIER_FRACTION = 0.0015;

/**
 * Returns the frame that the shape network expects: the build is centred in X and Z in the cube
 * -1..1, and the table is at y = -1 / GRID_MARGIN.
 */
export function fitGrid(views: PosedView[]): Frame {
  const points = views.flatMap((posedView) => {
    const { mapMask, depth } = posedView.surface.view;
    return listMaskPixels(mapMask).map((index) =>
      unprojectPixel(posedView, getPixelCoordinates(index, depth.width), depth.data[index])
    );
  });
  const ranges = [0, 1, 2].map((axis) =>
    computeQuantiles(
      points.map((point) => point[axis]),
      [OUTLIER_FRACTION, 1 - OUTLIER_FRACTION]
    )
  );
  const longestSide = Math.max(...ranges.map(([min, max]) => max - min));
  return {
    origin: [computeMean(ranges[0]), ranges[1][0] + longestSide / 2, computeMean(ranges[2])],
    axes: IDENTITY_MATRIX,
    unit: (longestSide * GRID_MARGIN) / 2,
  };
}
