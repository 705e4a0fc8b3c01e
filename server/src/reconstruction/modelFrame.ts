import { convertPointToFrame, convertViewToFrame, type Frame } from './alignment/frame.js';
import { getLogMetricScale, type PosedView } from './alignment/posedView.js';
import type { BuildGeometry, CalibratedPhoto } from './buildGeometry.js';
import { multiplyMatrices, type Matrix3 } from './math/matrix.js';
import { createProjection } from './math/projection.js';
import { computeWeightedMean } from './math/statistics.js';
import {
  normalizeVector,
  readVector,
  subtractVectors,
  writeVector,
  type Vector3,
} from './math/vector.js';
import { computeBounds, transformMesh, type TriangleMesh } from './mesh/triangleMesh.js';
import { getRayToPhoto } from './views/cropCamera.js';

/** The unit of the view network's `logMetric`. */
const METRIC_UNIT_METERS = 0.1;

/** Moves a mesh and its views, front first, from the world frame to the model frame. */
export function convertToModelFrame(mesh: TriangleMesh, views: PosedView[]): BuildGeometry {
  const { min, max } = computeBounds(mesh.positions);
  const origin: Vector3 = [(min[0] + max[0]) / 2, min[1], (min[2] + max[2]) / 2];
  const frame = {
    origin,
    axes: chooseAxes(subtractVectors(views[0].position, origin)),
    unit: 1 / estimateMetersPerUnit(views),
  };
  return {
    mesh: transformMesh(mesh, (point) => convertPointToFrame(point, frame)),
    photos: views.map((view) => calibratePhoto(view, frame)),
  };
}

/** Returns the quarter turn about Y that brings `cameraDirection` nearest to +Z. */
function chooseAxes(cameraDirection: Vector3): Matrix3 {
  const [x, , z] = cameraDirection;
  const [sine, cosine] = Math.abs(x) > Math.abs(z) ? [Math.sign(x), 0] : [0, Math.sign(z)];
  return [
    [cosine, 0, -sine],
    [0, 1, 0],
    [sine, 0, cosine],
  ];
}

function estimateMetersPerUnit(views: PosedView[]): number {
  const logScale = computeWeightedMean(
    views.map(getLogMetricScale),
    views.map(({ surface }) => surface.view.cameraErrors.logMetric ** -2)
  );
  return METRIC_UNIT_METERS * Math.exp(logScale);
}

function calibratePhoto(posedView: PosedView, frame: Frame): CalibratedPhoto {
  const { photo, crop, mask } = posedView.surface.view;
  const { position, frameToCamera, projection, depth, normal } = convertViewToFrame(
    posedView,
    frame
  );
  for (let pixel = 0; pixel < depth.data.length; pixel++) {
    writeVector(normal.data, pixel, normalizeVector(readVector(normal.data, pixel)));
  }
  const frameToPhoto = multiplyMatrices(getRayToPhoto(photo.pixels, crop), frameToCamera);
  return {
    ...photo,
    projection: createProjection(frameToPhoto, position),
    cameraPosition: position,
    crop: { projection, mask, depth, normal },
  };
}
