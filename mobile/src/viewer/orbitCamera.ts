import { MathUtils, PerspectiveCamera } from 'three';

import { getCameraRotation, type OrbitPose } from './orbitPose';

/** The canvas, in points. */
export interface Viewport {
  width: number;
  height: number;
  /** Heights that controls cover. The model is centred between them. */
  topInset: number;
  bottomInset: number;
}

/** Points from the top left corner of the canvas. */
export interface CanvasPoint {
  x: number;
  y: number;
}

// In model radii. Android's 16-bit depth buffer needs tight clipping planes.
const CAMERA_DISTANCE = 4.5;
const NEAR_DISTANCE = 1;
const FAR_DISTANCE = 8;

/** Perspective makes the bounding sphere's outline this much larger than its radius. */
const OUTLINE_SCALE = CAMERA_DISTANCE / Math.sqrt(CAMERA_DISTANCE ** 2 - 1);
const HORIZONTAL_MARGIN_POINTS = 16;

/**
 * Returns the points per model radius at which the model fits `viewport` from every direction.
 * `footprintRatio` is the model's footprint radius divided by its radius.
 */
export function getFitScale(viewport: Viewport, footprintRatio: number): number {
  const halfWidth = viewport.width / 2 - HORIZONTAL_MARGIN_POINTS;
  const halfHeight = (viewport.height - viewport.topInset - viewport.bottomInset) / 2;
  return Math.min(halfWidth / footprintRatio, halfHeight) / OUTLINE_SCALE;
}

export function getViewCenter({ width, height, topInset, bottomInset }: Viewport): CanvasPoint {
  return { x: width / 2, y: (height + topInset - bottomInset) / 2 };
}

export function createOrbitCamera(viewport: Viewport, fitScale: number): PerspectiveCamera {
  const { width, height } = viewport;
  const fieldOfView = MathUtils.radToDeg(2 * Math.atan(height / 2 / fitScale / CAMERA_DISTANCE));
  const camera = new PerspectiveCamera(fieldOfView, width / height, NEAR_DISTANCE, FAR_DISTANCE);
  camera.setViewOffset(width, height, 0, height / 2 - getViewCenter(viewport).y, width, height);
  return camera;
}

export function applyPose(camera: PerspectiveCamera, pose: OrbitPose): void {
  camera.rotation.copy(getCameraRotation(pose));
  camera.position.set(0, 0, CAMERA_DISTANCE).applyEuler(camera.rotation).add(pose.target);
  camera.zoom = pose.zoom;
  camera.updateProjectionMatrix();
  camera.updateMatrixWorld();
}
