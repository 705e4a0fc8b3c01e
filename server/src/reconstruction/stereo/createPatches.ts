import { unprojectPixel, type PosedView } from '../alignment/posedView.js';
import { transformVector } from '../math/matrix.js';
import { computeMean } from '../math/statistics.js';
import {
  addVectors,
  computeCentroid,
  normalizeVector,
  readVector,
  type Vector3,
} from '../math/vector.js';
import { getPixelCoordinates, listMaskPixels } from '../views/mask.js';

const PATCH_SIDE_PIXELS = 4;

/** The mask pixels in one tile of a view's maps. Vectors are in the world frame. */
export interface Patch {
  pixels: number[];
  /** The position of each pixel at its predicted depth. */
  points: Vector3[];
  center: Vector3;
  normal: Vector3;
  /** The mean of the view's `depthError`. */
  depthError: number;
}

/** Divides the mask of `view` into patches. */
export function createPatches(view: PosedView): Patch[] {
  const { mapMask } = view.surface.view;
  const tilesPerRow = mapMask.width / PATCH_SIDE_PIXELS;
  const tiles = Array.from({ length: tilesPerRow ** 2 }, (): number[] => []);
  for (const pixel of listMaskPixels(mapMask)) {
    const row = Math.floor(pixel / mapMask.width / PATCH_SIDE_PIXELS);
    const column = Math.floor((pixel % mapMask.width) / PATCH_SIDE_PIXELS);
    tiles[row * tilesPerRow + column].push(pixel);
  }
  return tiles.filter((pixels) => pixels.length > 0).map((pixels) => createPatch(view, pixels));
}

function createPatch(view: PosedView, pixels: number[]): Patch {
  const { depth, depthError, normal } = view.surface.maps;
  const points = pixels.map((pixel) =>
    unprojectPixel(view, getPixelCoordinates(pixel, depth.width), depth.data[pixel])
  );
  const normalSum = pixels.map((pixel) => readVector(normal.data, pixel)).reduce(addVectors);
  return {
    pixels,
    points,
    center: computeCentroid(points),
    normal: normalizeVector(transformVector(view.rotation, normalSum)),
    depthError: computeMean(pixels.map((pixel) => depthError.data[pixel])),
  };
}
