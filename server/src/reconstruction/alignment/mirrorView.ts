import { createScaling, multiplyMatrices, transformVector } from '../math/matrix.js';
import type { PosedView } from './posedView.js';

/** The normal of a symmetry plane through the world origin: 0 for X, 2 for Z. */
export type MirrorAxis = 0 | 2;

/** Returns the view that a camera on the other side of the symmetry plane would have. */
export function mirrorView(view: PosedView, axis: MirrorAxis): PosedView {
  const reflection = createScaling(axis === 0 ? [-1, 1, 1] : [1, 1, -1]);
  return {
    ...view,
    rotation: multiplyMatrices(reflection, view.rotation),
    position: transformVector(reflection, view.position),
    projection: view.projection.map((value, index) => (index % 4 === axis ? -value : value)),
    points: view.points.map((point) => transformVector(reflection, point)),
  };
}

/** Converts derivatives by the parameters of a mirrored view to those by its original's. */
export function mirrorJacobian(jacobian: readonly number[], axis: MirrorAxis): number[] {
  // A reflection reverses the rotations about the other two axes, and the translation along its own.
  return jacobian.map((value, index) =>
    (index < 3 ? index !== axis : index === 3 + axis) ? -value : value
  );
}
