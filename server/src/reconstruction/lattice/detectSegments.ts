import { convertToRadians } from '../math/scalar.js';
import { computeCovariance, computeMean } from '../math/statistics.js';
import type { Vector2 } from '../math/vector.js';
import type { EdgePoint } from './detectEdges.js';

/** An edge point joins a chain if its direction is within this angle of the chain's mean. */
const MIN_DIRECTION_COSINE = Math.cos(convertToRadians(18));
const MIN_POINT_COUNT = 12;
/** Root mean square distance of a chain's points from its line. */
const MAX_LINE_ERROR_PIXELS = 0.4;

export type Segment = readonly [Vector2, Vector2];

/** Links the edge points of a square image into straight segments, starting at the strongest. */
export function detectSegments(edges: EdgePoint[], side: number): Segment[] {
  const unlinked = new Array<EdgePoint | null>(side * side).fill(null);
  for (const edge of edges) unlinked[edge.pixel] = edge;
  const segments: Segment[] = [];
  for (const seed of edges.toSorted((a, b) => b.magnitude - a.magnitude)) {
    if (!unlinked[seed.pixel]) continue;
    unlinked[seed.pixel] = null;
    const chain = growChain(seed, unlinked, side);
    const segment = chain.length >= MIN_POINT_COUNT ? fitSegment(chain) : null;
    if (segment) segments.push(segment);
  }
  return segments;
}

/** Collects the points connected to `seed` that share its direction, clearing their pixels in `unlinked`. */
function growChain(seed: EdgePoint, unlinked: (EdgePoint | null)[], side: number): Vector2[] {
  const neighborOffsets = [-side - 1, -side, -side + 1, -1, 1, side - 1, side, side + 1];
  const chain = [seed];
  let [sumX, sumY] = seed.direction;
  for (const { pixel } of chain) {
    for (const offset of neighborOffsets) {
      const neighbor = unlinked[pixel + offset];
      if (!neighbor) continue;
      const [x, y] = neighbor.direction;
      if (x * sumX + y * sumY < MIN_DIRECTION_COSINE * Math.sqrt(sumX ** 2 + sumY ** 2)) continue;
      unlinked[neighbor.pixel] = null;
      chain.push(neighbor);
      sumX += x;
      sumY += y;
    }
  }
  return chain.map(({ position }) => position);
}

/** Total least squares. Returns null if `points` are not on a straight line. */
function fitSegment(points: Vector2[]): Segment | null {
  const xs = points.map((point) => point[0]);
  const ys = points.map((point) => point[1]);
  const varianceX = computeCovariance(xs, xs);
  const varianceY = computeCovariance(ys, ys);
  const covariance = computeCovariance(xs, ys);
  const eigenvalueGap = Math.hypot(varianceX - varianceY, 2 * covariance);
  if ((varianceX + varianceY - eigenvalueGap) / 2 > MAX_LINE_ERROR_PIXELS ** 2) return null;

  const angle = Math.atan2(2 * covariance, varianceX - varianceY) / 2;
  // Points spread evenly over a length l have the variance l^2 / 12.
  const halfLength = Math.sqrt(3 * eigenvalueGap);
  const meanX = computeMean(xs);
  const meanY = computeMean(ys);
  const offsetX = halfLength * Math.cos(angle);
  const offsetY = halfLength * Math.sin(angle);
  return [
    [meanX - offsetX, meanY - offsetY],
    [meanX + offsetX, meanY + offsetY],
  ];
}
