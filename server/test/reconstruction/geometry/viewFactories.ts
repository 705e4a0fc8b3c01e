import { Box3, Ray, Vector3 as ThreeVector } from 'three';

import type { Segment } from '../../../src/reconstruction/lattice/detectSegments.js';
import {
  createRotation,
  multiplyMatrices,
  transformVector,
  transposeMatrix,
} from '../../../src/reconstruction/math/matrix.js';
import {
  createProjection,
  type Projection,
  projectPoint,
} from '../../../src/reconstruction/math/projection.js';
import { convertToRadians } from '../../../src/reconstruction/math/scalar.js';
import { computeMean } from '../../../src/reconstruction/math/statistics.js';
import {
  addScaledVector,
  addVectors,
  dotVectors,
  readVector,
  scaleVector,
  subtractVectors,
  type Vector2,
  type Vector3,
  writeVector,
} from '../../../src/reconstruction/math/vector.js';
import { computeBounds } from '../../../src/reconstruction/mesh/triangleMesh.js';
import { CROP_SIZE, MAP_SIZE } from '../../../src/reconstruction/networks/viewNetwork.js';
import {
  createFloatRaster,
  mapRaster,
  sampleCropMap,
} from '../../../src/reconstruction/raster/raster.js';
import type { PhotoAngle } from '../../../src/reconstruction/types.js';
import {
  createFullFrameCamera,
  getRayToPhoto,
} from '../../../src/reconstruction/views/cropCamera.js';
import { getPixelCoordinates } from '../../../src/reconstruction/views/mask.js';
import type { BuildView } from '../../../src/reconstruction/views/view.js';

export type Box = [min: Vector3, max: Vector3];

/** A truck with its cab towards +Z, symmetric in X. Its longest side is 1. */
export const TRUCK: Box[] = [
  [
    [-0.2, 0, -0.5],
    [0.2, 0.2, 0.5],
  ],
  [
    [-0.2, 0.2, 0.15],
    [0.2, 0.5, 0.5],
  ],
];
const METERS_PER_UNIT = 0.2;

const PHOTO_PIXELS = { width: 1000, height: 1000, channelCount: 3, data: new Uint8Array(0) };
const CAMERA_DISTANCE = 2;
const AZIMUTH_DEGREES = { front: 25, back: 205, left: -65, top: 25 };

interface ViewOptions {
  angle?: PhotoAngle;
  boxes?: Box[];
  azimuthDegrees?: number;
  focalLengthMm?: number;
  color?: Vector3;
  /** Added to the point that the camera looks at. */
  aimOffset?: Vector3;
  /** Errors put into the camera estimate. */
  yawErrorDegrees?: number;
  heightError?: number;
}

function createCamera(azimuthDegrees: number, elevationDegrees: number, target: Vector3) {
  const worldToCamera = multiplyMatrices(
    createRotation([Math.PI + convertToRadians(elevationDegrees), 0, 0]),
    createRotation([0, -convertToRadians(azimuthDegrees), 0])
  );
  return { worldToCamera, position: addScaledVector(target, worldToCamera[2], -CAMERA_DISTANCE) };
}

function renderBoxes(
  boxes: Box[],
  { worldToCamera, position }: ReturnType<typeof createCamera>,
  tangent: number
) {
  const solids = boxes.map(
    ([min, max]) => new Box3(new ThreeVector(...min), new ThreeVector(...max))
  );
  const cameraDepth = createFloatRaster(MAP_SIZE, MAP_SIZE);
  const normal = createFloatRaster(MAP_SIZE, MAP_SIZE, 3);
  for (let pixel = 0; pixel < MAP_SIZE ** 2; pixel++) {
    const [u, v] = getPixelCoordinates(pixel, MAP_SIZE);
    const direction = transformVector(transposeMatrix(worldToCamera), [
      u * tangent,
      v * tangent,
      1,
    ]);
    const ray = new Ray(new ThreeVector(...position), new ThreeVector(...direction));
    solids.forEach((solid, index) => {
      const hit = ray.intersectBox(solid, new ThreeVector())?.toArray();
      if (!hit) return;
      const depth = dotVectors(subtractVectors(hit, position), worldToCamera[2]);
      if (cameraDepth.data[pixel] > 0 && cameraDepth.data[pixel] < depth) return;
      const [min, max] = boxes[index];
      const sides = hit.map(
        (value, axis) => Number(value > max[axis] - 1e-6) - Number(value < min[axis] + 1e-6)
      );
      cameraDepth.data[pixel] = depth;
      writeVector(normal.data, pixel, transformVector(worldToCamera, readVector(sides, 0)));
    });
  }
  return { cameraDepth, normal, mask: mapRaster(cameraDepth, Math.sign) };
}

function projectBoxEdges(boxes: Box[], projection: Projection): Segment[] {
  return boxes.flatMap((box) => {
    const projectCorner = (corner: number): Vector2 => {
      const [x, y] = projectPoint(projection, [
        box[corner & 1][0],
        box[(corner >> 1) & 1][1],
        box[corner >> 2][2],
      ]);
      return [x, y];
    };
    return [0, 3, 5, 6].flatMap((corner) =>
      [1, 2, 4].map((bit): Segment => [projectCorner(corner), projectCorner(corner ^ bit)])
    );
  });
}

/** What a perfect view network would predict for a photo of `boxes`. The crop is the whole photo. */
export function createView(options: ViewOptions = {}): BuildView {
  const { angle = 'front', boxes = TRUCK, focalLengthMm = 40, color = [0.9, 0.1, 0.1] } = options;
  const {
    azimuthDegrees = AZIMUTH_DEGREES[angle],
    aimOffset = [0, 0, 0],
    yawErrorDegrees = 0,
    heightError = 0,
  } = options;
  const { min, max } = computeBounds(new Float32Array(boxes.flat(2)));
  const center = scaleVector(addVectors(min, max), 0.5);
  const camera = createCamera(
    azimuthDegrees,
    angle === 'top' ? 75 : 30,
    addVectors(center, aimOffset)
  );
  const { worldToCamera, position } = camera;
  const crop = createFullFrameCamera(PHOTO_PIXELS, focalLengthMm);
  const { cameraDepth, normal, mask } = renderBoxes(boxes, camera, crop.tangent);
  const distance = Math.exp(
    computeMean(cameraDepth.data.filter((depth) => depth > 0).map(Math.log))
  );
  const halfWidth = distance * crop.tangent;
  const reference = addScaledVector(position, worldToCamera[2], distance);
  const yaw = 4 * convertToRadians(azimuthDegrees + yawErrorDegrees);
  const worldToPhoto = multiplyMatrices(getRayToPhoto(PHOTO_PIXELS, crop), worldToCamera);
  const fullMask = mapRaster(createFloatRaster(CROP_SIZE, CROP_SIZE), (_, pixel) =>
    Math.round(sampleCropMap(mask, ...getPixelCoordinates(pixel, CROP_SIZE)))
  );
  return {
    photo: { angle, pixels: PHOTO_PIXELS },
    crop,
    image: mapRaster(createFloatRaster(CROP_SIZE, CROP_SIZE, 3), (_, index) =>
      fullMask.data[Math.floor(index / 3)] ? color[index % 3] : 1
    ),
    mask: fullMask,
    mapMask: mask,
    depth: mapRaster(cameraDepth, (depth) => depth && Math.log(depth / distance) / crop.tangent),
    depthError: mapRaster(mask, () => 0.02),
    normal,
    segments: projectBoxEdges(boxes, createProjection(worldToPhoto, position)),
    camera: {
      up: transformVector(worldToCamera, [0, 1, 0]),
      yaw: [Math.cos(yaw), Math.sin(yaw)],
      logTangent: Math.log(crop.tangent),
      center: scaleVector(
        transformVector(worldToCamera, subtractVectors(center, reference)),
        1 / halfWidth
      ),
      logSize: Math.log(Math.max(...subtractVectors(max, min)) / halfWidth),
      height: (reference[1] + heightError) / halfWidth,
      logMetric: Math.log((halfWidth * METERS_PER_UNIT) / 0.1),
    },
    cameraErrors: {
      up: 0.03,
      yaw: 0.1,
      logTangent: 0.06,
      center: 0.07,
      logSize: 0.04,
      height: 0.03,
      logMetric: 0.04,
    },
  };
}
