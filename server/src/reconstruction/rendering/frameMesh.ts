import type { Matrix3 } from '../math/matrix.js';
import { createProjection } from '../math/projection.js';
import { convertToRadians } from '../math/scalar.js';
import {
  addScaledVector,
  crossVectors,
  getLength,
  scaleVector,
  subtractVectors,
  type Vector3,
} from '../math/vector.js';
import { computeBounds, type TriangleMesh } from '../mesh/triangleMesh.js';
import { projectMesh } from './rasterizeMesh.js';

/** In bounding-box diagonals: a mild perspective, as from a portrait lens. */
const CAMERA_DISTANCE = 2;
/** Fraction of the image side that the model's longer extent spans. */
const FRAME_FILL = 0.96;

export interface Viewpoint {
  /** 0 is on +Z and 90 on +X. */
  azimuthDegrees: number;
  elevationDegrees: number;
}

export interface FramedMesh {
  /** Rows: right, up and the direction towards the camera. */
  axes: Matrix3;
  /** The mesh in pixel x, pixel y and depth, for `rasterizeMesh`. */
  projectedMesh: TriangleMesh;
}

function createCameraAxes({ azimuthDegrees, elevationDegrees }: Viewpoint): Matrix3 {
  const azimuth = convertToRadians(azimuthDegrees);
  const elevation = convertToRadians(elevationDegrees);
  const right: Vector3 = [Math.cos(azimuth), 0, -Math.sin(azimuth)];
  const backward: Vector3 = [
    Math.sin(azimuth) * Math.cos(elevation),
    Math.sin(elevation),
    Math.cos(azimuth) * Math.cos(elevation),
  ];
  return [right, crossVectors(backward, right), backward];
}

/** Projects the mesh from `viewpoint` so that its outline fills a square image, centred. */
export function frameMesh(mesh: TriangleMesh, viewpoint: Viewpoint, size: number): FramedMesh {
  const axes = createCameraAxes(viewpoint);
  const [right, up, backward] = axes;
  const bounds = computeBounds(mesh.positions);
  const diagonal = subtractVectors(bounds.max, bounds.min);
  const center = addScaledVector(bounds.min, diagonal, 0.5);
  const position = addScaledVector(center, backward, CAMERA_DISTANCE * getLength(diagonal));
  const rotation: Matrix3 = [right, scaleVector(up, -1), scaleVector(backward, -1)];

  const projectedMesh = projectMesh(mesh, createProjection(rotation, position));
  const { positions } = projectedMesh;
  const { min, max } = computeBounds(positions);
  const focalLength = (FRAME_FILL * size) / Math.max(max[0] - min[0], max[1] - min[1]);
  for (const axis of [0, 1]) {
    const offset = (size - focalLength * (min[axis] + max[axis])) / 2;
    for (let index = axis; index < positions.length; index += 3) {
      positions[index] = focalLength * positions[index] + offset;
    }
  }
  return { axes, projectedMesh };
}
