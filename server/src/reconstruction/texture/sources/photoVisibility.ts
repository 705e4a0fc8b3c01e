import type { CalibratedPhoto } from '../../buildGeometry.js';
import { projectPoint } from '../../math/projection.js';
import {
  dotVectors,
  normalizeVector,
  readVector,
  subtractVectors,
  type Vector3,
} from '../../math/vector.js';
import { transformMesh, type TriangleMesh } from '../../mesh/triangleMesh.js';
import { dilateRaster } from '../../raster/filters.js';
import { type FloatRaster, mapRaster, sampleCropMap } from '../../raster/raster.js';
import { type Fragments, NO_TRIANGLE, rasterizeMesh } from '../../rendering/rasterizeMesh.js';
import { computeRamp } from '../computeRamp.js';

// Lengths are fractions of the model's longest side.
/** A point further than this behind the mesh's visible surface is occluded. */
const OCCLUSION_TOLERANCE = 0.012;
/** The mesh is only this accurate, so colours this near an outline may belong to its other side. */
const OUTLINE_MARGIN_PIXELS = 3;
const OUTLINE_MARGIN = 0.015;
/** The deviation of the photo's predicted depth from the mesh that halves a score. */
const DEPTH_DEVIATION = 0.09;
/** The distance of a mirrored point from the visible surface at which its score reaches 0. */
const MIRROR_TOLERANCE = 0.045;
const NEAR_OCCLUDER_FACTOR = 0.3;
const NEAR_BACKGROUND_FACTOR = 0.5;

/** What one photo shows of the mesh, at the resolution of its crop mask. */
export interface PhotoVisibility {
  photo: CalibratedPhoto;
  /** Longest side of the model, in metres. */
  modelSize: number;
  fragments: Fragments;
  triangleNormals: Float32Array;
  /** The largest inverse depth within the outline margin. */
  nearbyInverseDepths: FloatRaster;
  /** The largest background probability within the outline margin. */
  nearbyBackground: FloatRaster;
}

export function computeVisibility(
  photo: CalibratedPhoto,
  mesh: TriangleMesh,
  triangleNormals: Float32Array,
  modelSize: number
): PhotoVisibility {
  const { mask, projection } = photo.crop;
  const projectedMesh = transformMesh(mesh, (point) => {
    const [u, v, depth] = projectPoint(projection, point);
    return [((u + 1) * mask.width) / 2, ((v + 1) * mask.height) / 2, depth];
  });
  const fragments = rasterizeMesh(projectedMesh, mask.width);
  return {
    photo,
    modelSize,
    fragments,
    triangleNormals,
    nearbyInverseDepths: dilateRaster(
      { ...mask, data: fragments.inverseDepths },
      OUTLINE_MARGIN_PIXELS
    ),
    nearbyBackground: dilateRaster(
      mapRaster(mask, (value) => 1 - value),
      OUTLINE_MARGIN_PIXELS - 1
    ),
  };
}

/**
 * Rates from 0 to 1 how well the photo shows a surface point: the cosine of the viewing angle,
 * reduced near outlines and where the photo's own depth disagrees with the mesh. A mirrored point is
 * not on the mesh, so it is rated by how closely it matches the surface that the photo shows there.
 */
export function scorePoint(
  visibility: PhotoVisibility,
  point: Vector3,
  normal: Vector3,
  isMirrored: boolean
): number {
  const { photo, fragments, modelSize } = visibility;
  const direction = normalizeVector(subtractVectors(photo.cameraPosition, point));
  const cosine = dotVectors(normal, direction);
  if (cosine <= 0.05) return 0;
  const [u, v, depth] = projectPoint(photo.crop.projection, point);
  if (Math.abs(u) >= 1 || Math.abs(v) >= 1) return 0;
  const pixel =
    Math.floor(((v + 1) * fragments.size) / 2) * fragments.size +
    Math.floor(((u + 1) * fragments.size) / 2);
  if (fragments.triangles[pixel] === NO_TRIANGLE) return 0;

  const surfaceDepth = 1 / fragments.inverseDepths[pixel];
  const distance = ((depth - surfaceDepth) * cosine) / modelSize;
  let match = distance < OCCLUSION_TOLERANCE ? 1 : 0;
  if (isMirrored) {
    const surfaceNormal = readVector(visibility.triangleNormals, fragments.triangles[pixel]);
    match =
      computeRamp(Math.abs(distance), MIRROR_TOLERANCE, OCCLUSION_TOLERANCE) *
      computeRamp(dotVectors(normal, surfaceNormal), -0.2, 0.7);
  }
  if (match === 0) return 0;

  const occluderDistance =
    ((surfaceDepth - 1 / visibility.nearbyInverseDepths.data[pixel]) * cosine) / modelSize;
  const occluderFactor =
    occluderDistance > OUTLINE_MARGIN + 2 * OCCLUSION_TOLERANCE ? NEAR_OCCLUDER_FACTOR : 1;
  const maskFactor =
    computeRamp(sampleCropMap(photo.crop.mask, u, v), 0.5, 0.9) *
    (1 - (1 - NEAR_BACKGROUND_FACTOR) * visibility.nearbyBackground.data[pixel]);
  const depthError =
    (sampleCropMap(photo.crop.depth, u, v) - surfaceDepth) / (DEPTH_DEVIATION * modelSize);
  return (cosine * match * occluderFactor * maskFactor) / (1 + depthError * depthError);
}
