import type { Vector3 } from '../../math/vector.js';

// A 2 x 4 brick, in metres.
const BRICK_LENGTH = 0.032;
const BRICK_WIDTH = 0.016;
const BRICK_HEIGHT = 0.0096;

/** A point's position in a running bond. */
export interface BrickLocation {
  course: number;
  brick: number;
  /** To the nearest joint, in metres. */
  jointDistance: number;
}

/** Returns the axis (0 for X, 1 for Y, 2 for Z) that is nearest to `normal`. */
export function findMainAxis(normal: Vector3): number {
  const magnitudes = normal.map(Math.abs);
  return magnitudes.indexOf(Math.max(...magnitudes));
}

/** Locates `point` in the running bond of a face whose normal lies along `axis`. */
export function locateBrick(point: ArrayLike<number>, axis: number): BrickLocation {
  const courseHeight = axis === 1 ? BRICK_WIDTH : BRICK_HEIGHT;
  const across = point[axis === 1 ? 2 : 1] / courseHeight;
  const along = point[axis === 0 ? 2 : 0] / BRICK_LENGTH + Math.floor(across) / 2;
  return {
    course: Math.floor(across),
    brick: Math.floor(along),
    jointDistance: Math.min(
      Math.abs(across - Math.round(across)) * courseHeight,
      Math.abs(along - Math.round(along)) * BRICK_LENGTH
    ),
  };
}
