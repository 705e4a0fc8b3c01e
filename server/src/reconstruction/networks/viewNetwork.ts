import type { Vector2, Vector3 } from '../math/vector.js';
import { mirrorRaster } from '../raster/filters.js';
import type { FloatRaster } from '../raster/raster.js';
import type { NetworkRunner } from './networkRunner.js';
import { convertToPlanar, readPlanes } from './planarLayout.js';

/** Side in pixels of the input image and of the mask. */
export const CROP_SIZE = 320;
/** Side in pixels of the depth and normal maps. */
export const MAP_SIZE = 160;

/** up.x, sin(4 * yaw) and center.x change sign in the mirror image. */
const MIRRORED_CAMERA_INDICES = [0, 4, 6];

/** The raw outputs, which can be averaged between runs. */
export interface ViewOutput {
  maskLogit: FloatRaster;
  depth: FloatRaster;
  /** exp(value - 3) is the expected error of `depth`. */
  logDepthError: FloatRaster;
  normal: FloatRaster;
  camera: Float32Array;
}

/**
 * The network's estimate of the crop camera. The reference point lies on the optical axis at the
 * build's mean depth, and w is the crop's half width there. Vectors are in the camera frame.
 */
export interface CameraEstimate {
  up: Vector3;
  /** Cosine and sine of 4 times the azimuth relative to the brick lattice. */
  yaw: Vector2;
  /** Logarithm of the crop's tangent, as judged from the perspective in the image. */
  logTangent: number;
  /** (bounding-box centre - reference point) / w. */
  center: Vector3;
  /** log(longest bounding-box side / w). */
  logSize: number;
  /** Height of the reference point above the table / w. */
  height: number;
  /** log(w / 0.1 m). */
  logMetric: number;
}

export type CameraErrors = Record<keyof CameraEstimate, number>;

/** `image` is CROP_SIZE x CROP_SIZE sRGB in 0..1. */
export async function runViewNetwork(
  runNetwork: NetworkRunner,
  image: FloatRaster
): Promise<ViewOutput> {
  const outputs = await runNetwork('view', {
    image: { data: convertToPlanar([image]), dimensions: [1, 3, CROP_SIZE, CROP_SIZE] },
  });
  return {
    maskLogit: readPlanes(outputs.mask_logit, CROP_SIZE, 0, 1),
    depth: readPlanes(outputs.geometry, MAP_SIZE, 0, 1),
    logDepthError: readPlanes(outputs.geometry, MAP_SIZE, 1, 1),
    normal: readPlanes(outputs.geometry, MAP_SIZE, 2, 3),
    camera: outputs.camera,
  };
}

/** Averages the outputs for `image` and for its mirror image, whose errors partly cancel. */
export async function runViewNetworkWithMirror(
  runNetwork: NetworkRunner,
  image: FloatRaster
): Promise<ViewOutput> {
  const direct = await runViewNetwork(runNetwork, image);
  const mirrored = await runViewNetwork(runNetwork, mirrorRaster(image));
  for (let index = 0; index < mirrored.normal.data.length; index += 3)
    mirrored.normal.data[index] *= -1;
  for (const index of MIRRORED_CAMERA_INDICES) mirrored.camera[index] *= -1;
  const averageMaps = (name: Exclude<keyof ViewOutput, 'camera'>): FloatRaster => ({
    ...direct[name],
    data: averageArrays(direct[name].data, mirrorRaster(mirrored[name]).data),
  });
  return {
    maskLogit: averageMaps('maskLogit'),
    depth: averageMaps('depth'),
    logDepthError: averageMaps('logDepthError'),
    normal: averageMaps('normal'),
    camera: averageArrays(direct.camera, mirrored.camera),
  };
}

export function decodeCameraEstimate(camera: Float32Array): CameraEstimate {
  return {
    up: [camera[0], camera[1], camera[2]],
    yaw: [camera[3], camera[4]],
    logTangent: camera[5] - 1,
    center: [camera[6], camera[7], camera[8]],
    logSize: camera[9],
    height: camera[10],
    logMetric: camera[11],
  };
}

export function decodeCameraErrors(camera: Float32Array): CameraErrors {
  const [up, yaw, logTangent, center, logSize, height, logMetric] = camera
    .subarray(12)
    .map((value) => Math.exp(value - 2));
  return { up, yaw, logTangent, center, logSize, height, logMetric };
}

function averageArrays(a: Float32Array, b: Float32Array): Float32Array {
  return a.map((value, index) => (value + b[index]) / 2);
}
