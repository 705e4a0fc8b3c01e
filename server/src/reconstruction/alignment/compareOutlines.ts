import type { Residual } from '../math/leastSquares.js';
import { transformVector, transposeMatrix } from '../math/matrix.js';
import { computeMean } from '../math/statistics.js';
import {
  addScaledVector,
  computeCentroid,
  crossVectors,
  dotVectors,
  normalizeVector,
  scaleVector,
  subtractVectors,
  type Vector3,
} from '../math/vector.js';
import { sampleCropMap } from '../raster/raster.js';
import { createJacobian, unprojectPixel, type PosedView } from './posedView.js';
import { getCauchyCost, getCauchyWeight, SURFACE_DEVIATION } from './robustLoss.js';
import { isCutOff } from './viewSurface.js';

/** Standard deviation of the residual once the views are aligned, in world units. */
const TANGENCY_DEVIATION = 0.003;
/** An outline that spans more than this around the baseline contains it, so no plane is tangent. */
const MAX_OUTLINE_SPAN_RADIANS = 2.8;

/** Two unit vectors perpendicular to the baseline; `forward` points at the build. */
interface EpipolarFrame {
  forward: Vector3;
  sideways: Vector3;
}

interface TangentPoint {
  point: Vector3;
  /** Of the point's epipolar plane around the baseline, in radians. */
  angle: number;
  /** The photo ends here, so the true tangent point is unknown. */
  isOnBorder: boolean;
}

/** Epipolar tangency: the two planes through both cameras that touch the build touch both outlines. */
export function compareOutlines(
  source: PosedView,
  target: PosedView,
  tolerance: number
): Residual[] {
  const frame = createEpipolarFrame(source, target);
  const sourceTangents = findTangentPoints(source, frame);
  const targetTangents = findTangentPoints(target, frame);
  const angles = [...sourceTangents, ...targetTangents].map(({ angle }) => angle);
  if (Math.max(...angles) - Math.min(...angles) >= MAX_OUTLINE_SPAN_RADIANS) return [];

  const variance = TANGENCY_DEVIATION ** 2 + tolerance ** 2 - SURFACE_DEVIATION ** 2;
  return sourceTangents.flatMap((own, index) => {
    const other = targetTangents[index];
    if (own.isOnBorder || other.isOnBorder) return [];
    const angle = computeMean([own.angle, other.angle]);
    const gradient = addScaledVector(
      scaleVector(frame.sideways, Math.cos(angle)),
      frame.forward,
      -Math.sin(angle)
    );
    const value = dotVectors(subtractVectors(own.point, other.point), gradient);
    const squaredError = value ** 2 / variance;
    return {
      value,
      weight: getCauchyWeight(squaredError) / variance,
      cost: getCauchyCost(squaredError),
      jacobians: [
        createJacobian(own.point, gradient, [0, 0, 0]),
        createJacobian(other.point, scaleVector(gradient, -1), [0, 0, 0]),
      ],
    };
  });
}

function createEpipolarFrame(source: PosedView, target: PosedView): EpipolarFrame {
  const centroid = computeCentroid([...source.points, ...target.points]);
  const baseline = normalizeVector(subtractVectors(target.position, source.position));
  const sideways = normalizeVector(
    crossVectors(baseline, subtractVectors(centroid, source.position))
  );
  return { sideways, forward: crossVectors(sideways, baseline) };
}

/** Returns the outline points with the lowest and the highest angle. */
function findTangentPoints(view: PosedView, { forward, sideways }: EpipolarFrame): TangentPoint[] {
  const worldToCamera = transposeMatrix(view.rotation);
  const localForward = transformVector(worldToCamera, forward);
  const localSideways = transformVector(worldToCamera, sideways);
  const { outline } = view.surface;
  const angles = new Float64Array(outline.length);
  let minIndex = 0;
  let maxIndex = 0;
  for (let index = 0; index < outline.length; index++) {
    const ray: Vector3 = [outline[index][0] * view.tangent, outline[index][1] * view.tangent, 1];
    angles[index] = Math.atan2(dotVectors(ray, localSideways), dotVectors(ray, localForward));
    if (angles[index] < angles[minIndex]) minIndex = index;
    if (angles[index] > angles[maxIndex]) maxIndex = index;
  }
  return [minIndex, maxIndex].map((index) => {
    const coordinates = outline[index];
    const depth = sampleCropMap(view.surface.maps.depth, ...coordinates);
    return {
      point: unprojectPixel(view, coordinates, depth),
      angle: angles[index],
      isOnBorder: isCutOff(view.surface, ...coordinates),
    };
  });
}
