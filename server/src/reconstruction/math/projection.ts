import type { Matrix3 } from './matrix.js';
import { dotVectors, type Vector2, type Vector3 } from './vector.js';

/** A row-major 3x4 matrix that maps (x, y, z, 1) to (u * depth, v * depth, depth). */
export type Projection = readonly number[];

/** Returns (u, v, depth), where depth is the distance along the camera's optical axis. */
export function projectPoint(projection: Projection, point: Vector3): Vector3 {
  const x = point[0];
  const y = point[1];
  const z = point[2];
  const depth = projection[8] * x + projection[9] * y + projection[10] * z + projection[11];
  return [
    (projection[0] * x + projection[1] * y + projection[2] * z + projection[3]) / depth,
    (projection[4] * x + projection[5] * y + projection[6] * z + projection[7]) / depth,
    depth,
  ];
}

/** Returns the projection of a camera at `position`: `matrix * (point - position)`. */
export function createProjection(matrix: Matrix3, position: Vector3): Projection {
  return matrix.flatMap((row) => [...row, -dotVectors(row, position)]);
}

/** Returns the projection to the image coordinates `(u, v) * scale + offset`. */
export function transformProjection(
  projection: Projection,
  scale: Vector2,
  offset: Vector2
): Projection {
  return projection.map((value, index) => {
    const row = Math.floor(index / 4);
    return row < 2 ? value * scale[row] + projection[8 + (index % 4)] * offset[row] : value;
  });
}
