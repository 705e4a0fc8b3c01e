import {
  createScaling,
  IDENTITY_MATRIX,
  multiplyMatrices,
  transformVector,
  transposeMatrix,
  type Matrix3,
} from '../math/matrix.js';
import { createProjection, type Projection } from '../math/projection.js';
import { crossVectors, normalizeVector, type Vector2, type Vector3 } from '../math/vector.js';
import type { Raster } from '../raster/raster.js';

const FULL_FRAME_DIAGONAL_MM = 43.27;
const AIM_ITERATION_COUNT = 3;

export type PhotoSize = Pick<Raster, 'width' | 'height'>;

/**
 * A virtual pinhole camera at the photo's camera position (x right, y down, z forward).
 * Its crop coordinates (u, v), both in -1..1, have the ray (u * tangent, v * tangent, 1).
 */
export interface CropCamera {
  /** 35 mm equivalent focal length of the photo. */
  focalLengthMm: number;
  /** Rotation from the crop camera's frame to the photo camera's. */
  cropToCamera: Matrix3;
  tangent: number;
}

function getFocalPixels({ width, height }: PhotoSize, focalLengthMm: number): number {
  return (focalLengthMm / FULL_FRAME_DIAGONAL_MM) * Math.hypot(width, height);
}

export function applyHomography(homography: Matrix3, point: Vector2): Vector2 {
  const transformed = transformVector(homography, [point[0], point[1], 1]);
  return [transformed[0] / transformed[2], transformed[1] / transformed[2]];
}

/** Returns the crop camera that letterboxes the whole photo. */
export function createFullFrameCamera(size: PhotoSize, focalLengthMm: number): CropCamera {
  const tangent = Math.max(size.width, size.height) / 2 / getFocalPixels(size, focalLengthMm);
  return { focalLengthMm, cropToCamera: IDENTITY_MATRIX, tangent };
}

/** Returns the crop camera that centres `outline`, in photo pixels, and is `margin` times as wide. */
export function aimCropCamera(
  size: PhotoSize,
  outline: Vector2[],
  focalLengthMm: number,
  margin: number
): CropCamera {
  const focalPixels = getFocalPixels(size, focalLengthMm);
  const cameraPoints = outline.map(([x, y]): Vector2 => [
    (x - size.width / 2) / focalPixels,
    (y - size.height / 2) / focalPixels,
  ]);
  let cropToCamera = IDENTITY_MATRIX;
  let cropPoints = cameraPoints;
  for (let iteration = 0; iteration < AIM_ITERATION_COUNT; iteration++) {
    cropToCamera = createLookRotation(transformVector(cropToCamera, getCenterRay(cropPoints)));
    const cameraToCrop = transposeMatrix(cropToCamera);
    cropPoints = cameraPoints.map((point) => applyHomography(cameraToCrop, point));
  }
  return {
    focalLengthMm,
    cropToCamera,
    tangent: margin * Math.max(...cropPoints.flat().map(Math.abs)),
  };
}

/** Returns the crop camera that shows about the same part of the photo at another focal length. */
export function changeFocalLength(camera: CropCamera, focalLengthMm: number): CropCamera {
  const ratio = focalLengthMm / camera.focalLengthMm;
  const [x, y, z] = transformVector(camera.cropToCamera, [0, 0, 1]);
  return {
    focalLengthMm,
    cropToCamera: createLookRotation([x, y, z * ratio]),
    tangent: camera.tangent / ratio,
  };
}

/** Returns the rotation that turns the z axis to `direction` and keeps the x axis horizontal. */
function createLookRotation(direction: Vector3): Matrix3 {
  const forward = normalizeVector(direction);
  const right = normalizeVector([forward[2], 0, -forward[0]]);
  return transposeMatrix([right, crossVectors(forward, right), forward]);
}

function getCenterRay(points: Vector2[]): Vector3 {
  const [x, y] = [0, 1].map((axis) => {
    const values = points.map((point) => point[axis]);
    return (Math.min(...values) + Math.max(...values)) / 2;
  });
  return [x, y, 1];
}

/** Returns the matrix from the crop camera's frame to homogeneous photo pixels. */
export function getRayToPhoto(size: PhotoSize, camera: CropCamera): Matrix3 {
  const focalPixels = getFocalPixels(size, camera.focalLengthMm);
  const intrinsics: Matrix3 = [
    [focalPixels, 0, size.width / 2],
    [0, focalPixels, size.height / 2],
    [0, 0, 1],
  ];
  return multiplyMatrices(intrinsics, camera.cropToCamera);
}

/** Returns the inverse of `getRayToPhoto`. */
export function getPhotoToRay(size: PhotoSize, camera: CropCamera): Matrix3 {
  const scale = 1 / getFocalPixels(size, camera.focalLengthMm);
  return multiplyMatrices(transposeMatrix(camera.cropToCamera), [
    [scale, 0, (-scale * size.width) / 2],
    [0, scale, (-scale * size.height) / 2],
    [0, 0, 1],
  ]);
}

/** Returns the homography from crop coordinates to photo pixels. */
export function getCropToPhoto(size: PhotoSize, camera: CropCamera): Matrix3 {
  return multiplyMatrices(
    getRayToPhoto(size, camera),
    createScaling([camera.tangent, camera.tangent, 1])
  );
}

/** Returns the projection to the crop coordinates of a crop camera at `position`. */
export function createCropProjection(
  worldToCamera: Matrix3,
  position: Vector3,
  tangent: number
): Projection {
  const intrinsics = createScaling([1 / tangent, 1 / tangent, 1]);
  return createProjection(multiplyMatrices(intrinsics, worldToCamera), position);
}
