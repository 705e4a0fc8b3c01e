import {
  dotVectors,
  getLength,
  readVector,
  subtractVectors,
  type Vector3,
} from '../../math/vector.js';
import { getNextCorner, getTriangle, type MeshTopology, NO_EDGE } from './meshTopology.js';

/** A side of the lattice, with the directions of a chart's x and y when seen from outside. */
export interface Side {
  normal: Vector3;
  right: Vector3;
  down: Vector3;
}

export const UNDERSIDE: Side = { normal: [0, -1, 0], right: [1, 0, 0], down: [0, 0, -1] };
export const SIDES: readonly Side[] = [
  { normal: [1, 0, 0], right: [0, 0, -1], down: [0, -1, 0] },
  { normal: [-1, 0, 0], right: [0, 0, 1], down: [0, -1, 0] },
  { normal: [0, 1, 0], right: [1, 0, 0], down: [0, 0, 1] },
  UNDERSIDE,
  { normal: [0, 0, 1], right: [1, 0, 0], down: [0, -1, 0] },
  { normal: [0, 0, -1], right: [-1, 0, 0], down: [0, -1, 0] },
];

/** Limits the stretch of a texel to 1 / 0.35. */
const MIN_PROJECTION_COSINE = 0.35;
/** The score, in cosines, of sharing a side with the neighbours along the whole perimeter. */
const NEIGHBOR_SCORE = 1.2;
const PASS_COUNT = 4;

function measureEdgeFractions({ positions, indices }: MeshTopology): Float32Array {
  const lengths = new Float32Array(indices.length).map((_, edge) =>
    getLength(
      subtractVectors(
        readVector(positions, indices[edge]),
        readVector(positions, indices[getNextCorner(edge)])
      )
    )
  );
  return lengths.map((length, edge) => {
    const first = 3 * getTriangle(edge);
    return length / (lengths[first] + lengths[first + 1] + lengths[first + 2] || 1);
  });
}

/**
 * Returns per triangle the index in `SIDES` of the side to project it onto: one that it faces, and
 * where possible its neighbours' side, so that a bumpy surface does not break into many charts.
 */
export function assignSides(mesh: MeshTopology): Uint8Array {
  const edgeFractions = measureEdgeFractions(mesh);
  const sides = new Uint8Array(mesh.areas.length);
  for (let pass = 0; pass < PASS_COUNT; pass++) {
    for (let triangle = 0; triangle < sides.length; triangle++) {
      const normal = readVector(mesh.normals, triangle);
      let bestScore = 0;
      for (let side = 0; side < SIDES.length; side++) {
        let score = dotVectors(normal, SIDES[side].normal);
        if (score < MIN_PROJECTION_COSINE && mesh.areas[triangle] > 0) continue;
        for (let edge = 3 * triangle; pass > 0 && edge < 3 * triangle + 3; edge++) {
          const opposite = mesh.oppositeEdges[edge];
          if (opposite !== NO_EDGE && sides[getTriangle(opposite)] === side) {
            score += NEIGHBOR_SCORE * edgeFractions[edge];
          }
        }
        if (score > bestScore) {
          bestScore = score;
          sides[triangle] = side;
        }
      }
    }
  }
  return sides;
}
