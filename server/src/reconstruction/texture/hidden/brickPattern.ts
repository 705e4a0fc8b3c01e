// A 2 x 4 brick, in metres.
const BRICK_LENGTH = 0.032;
const BRICK_WIDTH = 0.016;
const BRICK_HEIGHT = 0.0096;

/** Returns the index of the brick course at `height` metres above the table. */
export function getCourse(height: number): number {
  return Math.max(Math.floor(height / BRICK_HEIGHT), 0);
}

/** Returns the metres from `point` to the nearest joint of a running bond whose normal lies along `axis`. */
export function measureJointDistance(point: ArrayLike<number>, axis: number): number {
  const courseHeight = axis === 1 ? BRICK_WIDTH : BRICK_HEIGHT;
  const across = point[axis === 1 ? 2 : 1] / courseHeight;
  const along = point[axis === 0 ? 2 : 0] / BRICK_LENGTH + Math.floor(across) / 2;
  return Math.min(
    Math.abs(across - Math.round(across)) * courseHeight,
    Math.abs(along - Math.round(along)) * BRICK_LENGTH
  );
}
