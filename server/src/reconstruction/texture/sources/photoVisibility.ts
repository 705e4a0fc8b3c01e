import type { CalibratedPhoto } from '../../buildGeometry.js';
import { projectPoint } from '../../math/projection.js';
import { computeRamp } from '../../math/scalar.js';
import { dotVectors, normalizeVector, subtractVectors, type Vector3 } from '../../math/vector.js';
import type { TriangleMesh } from '../../mesh/triangleMesh.js';
import { type FloatRaster, sampleCropMap } from '../../raster/raster.js';
import { rasterizeProjection } from '../../rendering/rasterizeMesh.js';
import { getMapProjection } from '../getMapProjection.js';

// Distances are fractions of the model's longest side.
/** A point further than this behind the mesh's visible surface is occluded. */
const OCCLUSION_DISTANCE = 0.012;
/** A larger depth step between adjacent pixels is the outline of a part. */
const OUTLINE_DISTANCE = 0.06;
/** The deviation of the photo's predicted depth from the mesh that halves a score. */
const DEPTH_DEVIATION = 0.11;
/** The mesh and the mask are inexact: this near an outline, a pixel may show its other side. */
const OUTLINE_MARGIN_PIXELS = 2;
const NEAR_OUTLINE_FACTOR = 0.35;

/** What one photo shows of the mesh, per pixel of its crop mask. */
export interface PhotoVisibility {
  photo: CalibratedPhoto;
  /** Longest side of the model, in metres. */
  modelSize: number;
  /** Of the mesh, in metres; infinite beside it. */
  depths: Float32Array;
  isNearOutline: Uint8Array;
}

function markOutlines(depths: Float32Array, mask: FloatRaster, minDepthStep: number): Uint8Array {
  const size = mask.width;
  const isOutlineBetween = (first: number, second: number): boolean =>
    Math.abs(depths[first] - depths[second]) > minDepthStep ||
    Math.round(mask.data[first]) !== Math.round(mask.data[second]);
  const isNearOutline = new Uint8Array(size * size);
  for (let row = 1; row < size; row++) {
    for (let column = 1; column < size; column++) {
      const pixel = row * size + column;
      if (!isOutlineBetween(pixel, pixel - 1) && !isOutlineBetween(pixel, pixel - size)) continue;
      const startColumn = Math.max(column - OUTLINE_MARGIN_PIXELS, 0);
      const endColumn = Math.min(column + OUTLINE_MARGIN_PIXELS, size);
      for (
        let nearRow = Math.max(row - OUTLINE_MARGIN_PIXELS, 0);
        nearRow < row + OUTLINE_MARGIN_PIXELS;
        nearRow++
      ) {
        isNearOutline.fill(1, nearRow * size + startColumn, nearRow * size + endColumn);
      }
    }
  }
  return isNearOutline;
}

export function computeVisibility(
  photo: CalibratedPhoto,
  mesh: TriangleMesh,
  modelSize: number
): PhotoVisibility {
  const { mask } = photo.crop;
  const pixelProjection = getMapProjection(photo.crop, mask);
  const { inverseDepths } = rasterizeProjection(mesh, pixelProjection, mask.width);
  const depths = inverseDepths.map((value) => 1 / value);
  return {
    photo,
    modelSize,
    depths,
    isNearOutline: markOutlines(depths, mask, OUTLINE_DISTANCE * modelSize),
  };
}

/**
 * Rates from 0 to 1 how well the photo shows a surface point: the cosine of the viewing angle,
 * reduced near outlines and where the photo's own depth disagrees with the mesh.
 */
export function scorePoint(visibility: PhotoVisibility, point: Vector3, normal: Vector3): number {
  const { photo, modelSize } = visibility;
  const { mask, projection } = photo.crop;
  const cosine = dotVectors(normal, normalizeVector(subtractVectors(photo.cameraPosition, point)));
  if (cosine <= 0) return 0;
  const [u, v, depth] = projectPoint(projection, point);
  if (Math.abs(u) >= 1 || Math.abs(v) >= 1) return 0;

  const row = Math.floor(((v + 1) * mask.height) / 2);
  const pixel = row * mask.width + Math.floor(((u + 1) * mask.width) / 2);
  // The distance is measured along the normal, so that a slanted surface does not hide itself.
  if ((depth - visibility.depths[pixel]) * cosine > OCCLUSION_DISTANCE * modelSize) return 0;

  const outlineFactor = visibility.isNearOutline[pixel] ? NEAR_OUTLINE_FACTOR : 1;
  const maskFactor = computeRamp(sampleCropMap(mask, u, v), 0.5, 0.9);
  const depthError =
    (sampleCropMap(photo.crop.depth, u, v) - depth) / (DEPTH_DEVIATION * modelSize);
  return (cosine * maskFactor * outlineFactor) / (1 + depthError * depthError);
}
