import { type Matrix3, multiplyMatrices } from '../math/matrix.js';
import { createProjection, type Projection, projectPoint } from '../math/projection.js';
import { convertToRadians } from '../math/scalar.js';
import {
  addScaledVector,
  crossVectors,
  getLength,
  scaleVector,
  subtractVectors,
  type Vector3,
} from '../math/vector.js';
import { computeBounds, transformMesh, type TriangleMesh } from '../mesh/triangleMesh.js';

/** In bounding-box diagonals: a mild perspective, as from a portrait lens. */
const CAMERA_DISTANCE = 2;
/** Fraction of the image side that the model's longer extent spans. */
const FRAME_FILL = 0.96;

export interface Viewpoint {
  /** 0 is on +Z and 90 on +X. */
  azimuthDegrees: number;
  elevationDegrees: number;
}

export interface Camera {
  /** Rows: right, up and the direction towards the camera. */
  axes: Matrix3;
  /** Model frame to pixels. */
  projection: Projection;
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

/** Returns a camera at `viewpoint` whose square image the mesh's outline fills, centred. */
export function frameMesh(mesh: TriangleMesh, viewpoint: Viewpoint, size: number): Camera {
  const axes = createCameraAxes(viewpoint);
  const [right, up, backward] = axes;
  const bounds = computeBounds(mesh.positions);
  const diagonal = subtractVectors(bounds.max, bounds.min);
  const center = addScaledVector(bounds.min, diagonal, 0.5);
  const position = addScaledVector(center, backward, CAMERA_DISTANCE * getLength(diagonal));
  const rotation: Matrix3 = [right, scaleVector(up, -1), scaleVector(backward, -1)];

  const unitProjection = createProjection(rotation, position);
  const { min, max } = computeBounds(
    transformMesh(mesh, (point) => projectPoint(unitProjection, point)).positions
  );
  const focalLength = (FRAME_FILL * size) / Math.max(max[0] - min[0], max[1] - min[1]);
  const intrinsics: Matrix3 = [
    [focalLength, 0, (size - focalLength * (min[0] + max[0])) / 2],
    [0, focalLength, (size - focalLength * (min[1] + max[1])) / 2],
    [0, 0, 1],
  ];
  return { axes, projection: createProjection(multiplyMatrices(intrinsics, rotation), position) };
}
