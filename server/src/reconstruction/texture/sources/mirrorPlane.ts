import type { Projection } from '../../math/projection.js';
import type { Vector3 } from '../../math/vector.js';

/** The vertical plane on which the coordinate `axis` (0 for X, 2 for Z) is `offset` metres. */
export interface MirrorPlane {
  axis: 0 | 2;
  offset: number;
}

export function mirrorPoint({ axis, offset }: MirrorPlane, point: Vector3): Vector3 {
  return axis === 0
    ? [2 * offset - point[0], point[1], point[2]]
    : [point[0], point[1], 2 * offset - point[2]];
}

export function mirrorDirection({ axis }: MirrorPlane, direction: Vector3): Vector3 {
  return mirrorPoint({ axis, offset: 0 }, direction);
}

/** Returns the projection that maps a point as `projection` maps its mirror image. */
export function mirrorProjection(
  { axis, offset }: MirrorPlane,
  projection: Projection
): Projection {
  return projection.map((value, index) => {
    if (index % 4 === 3) return value + 2 * offset * projection[index - 3 + axis];
    return index % 4 === axis ? -value : value;
  });
}
