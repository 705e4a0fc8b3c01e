import {
  multiplyMatrices,
  transformVector,
  transposeMatrix,
  type Matrix3,
} from '../math/matrix.js';
import type { Projection } from '../math/projection.js';
import {
  addScaledVector,
  readVector,
  scaleVector,
  subtractVectors,
  writeVector,
  type Vector3,
} from '../math/vector.js';
import { downsampleRaster } from '../raster/filters.js';
import { createFloatRaster, mapRaster, type FloatRaster } from '../raster/raster.js';
import { createCropProjection } from '../views/cropCamera.js';
import { getPixelCoordinates } from '../views/mask.js';
import { getCameraDepth, type PosedView } from './posedView.js';

/** A coordinate frame: a world point has the coordinates `axes * (point - origin) / unit`. */
export interface Frame {
  origin: Vector3;
  /** Orthonormal rows. */
  axes: Matrix3;
  /** World units per unit of the frame. */
  unit: number;
}

/** A posed view's camera and maps in the coordinates and units of a frame. */
export interface FrameView {
  position: Vector3;
  /** From the frame's axes to the crop camera's. */
  frameToCamera: Matrix3;
  /** To crop coordinates. */
  projection: Projection;
  tangent: number;
  mask: FloatRaster;
  /** Camera depth. */
  depth: FloatRaster;
  depthError: FloatRaster;
  normal: FloatRaster;
  color: FloatRaster;
}

export function convertPointToFrame(point: Vector3, { origin, axes, unit }: Frame): Vector3 {
  return scaleVector(transformVector(axes, subtractVectors(point, origin)), 1 / unit);
}

export function convertPointToWorld(point: Vector3, { origin, axes, unit }: Frame): Vector3 {
  return addScaledVector(origin, transformVector(transposeMatrix(axes), point), unit);
}

export function convertViewToFrame(posedView: PosedView, frame: Frame): FrameView {
  const { axes, unit } = frame;
  const { tangent } = posedView;
  const { view } = posedView.surface;
  const cameraToFrame = multiplyMatrices(axes, posedView.rotation);
  const frameToCamera = transposeMatrix(cameraToFrame);
  const position = convertPointToFrame(posedView.position, frame);
  const projection = createCropProjection(frameToCamera, position, tangent);
  const side = view.depth.width;
  const depth = mapRaster(
    view.depth,
    (value, index) => getCameraDepth(posedView, getPixelCoordinates(index, side), value) / unit
  );
  const normal = createFloatRaster(side, side, 3);
  for (let index = 0; index < side * side; index++) {
    writeVector(
      normal.data,
      index,
      transformVector(cameraToFrame, readVector(view.normal.data, index))
    );
  }
  const depthError = mapRaster(view.depthError, (error) => (error * posedView.halfWidth) / unit);
  return {
    position,
    frameToCamera,
    projection,
    tangent,
    mask: view.mapMask,
    depth,
    depthError,
    normal,
    color: downsampleRaster(view.image),
  };
}
