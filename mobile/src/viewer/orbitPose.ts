import { Euler, MathUtils, Vector3 } from 'three';

/** Angles are in radians. Lengths are in model radii, measured from the model's centre. */
export interface OrbitPose {
  /** 0 looks at the model's front; positive values move the camera to the right. */
  readonly azimuth: number;
  /** Above the horizon. */
  readonly elevation: number;
  /** Magnification; 1 fits the model. It narrows the lens, so the camera never enters the mesh. */
  readonly zoom: number;
  readonly target: Vector3;
}

export const MIN_ZOOM = 0.6;
export const MAX_ZOOM = 5;
// No photo shows a build's underside.
const MIN_ELEVATION = MathUtils.degToRad(-10);
const MAX_ELEVATION = MathUtils.degToRad(90);
const MAX_TARGET_DISTANCE = 1;

/** Models are aligned with the brick lattice, so a three-quarter view shows three faces. */
export const HOME_POSE: OrbitPose = {
  azimuth: MathUtils.degToRad(-35),
  elevation: MathUtils.degToRad(22),
  zoom: 1,
  target: new Vector3(),
};

export function getCameraRotation(pose: OrbitPose): Euler {
  return new Euler(-pose.elevation, pose.azimuth, 0, 'YXZ');
}

export function rotatePose(
  pose: OrbitPose,
  deltaAzimuth: number,
  deltaElevation: number
): OrbitPose {
  return {
    ...pose,
    azimuth: pose.azimuth + deltaAzimuth,
    elevation: MathUtils.clamp(pose.elevation + deltaElevation, MIN_ELEVATION, MAX_ELEVATION),
  };
}

export function zoomPose(pose: OrbitPose, factor: number): OrbitPose {
  return { ...pose, zoom: MathUtils.clamp(pose.zoom * factor, MIN_ZOOM, MAX_ZOOM) };
}

/** Moves the target along the camera's right and up axes, within the model's bounding sphere. */
export function panPose(pose: OrbitPose, right: number, up: number): OrbitPose {
  const offset = new Vector3(right, up, 0).applyEuler(getCameraRotation(pose));
  return { ...pose, target: offset.add(pose.target).clampLength(0, MAX_TARGET_DISTANCE) };
}

/** Turns the shorter way, however many revolutions separate the two azimuths. */
export function interpolatePoses(start: OrbitPose, end: OrbitPose, fraction: number): OrbitPose {
  const deltaAzimuth =
    MathUtils.euclideanModulo(end.azimuth - start.azimuth + Math.PI, 2 * Math.PI) - Math.PI;
  return {
    azimuth: end.azimuth - deltaAzimuth * (1 - fraction),
    elevation: MathUtils.lerp(start.elevation, end.elevation, fraction),
    zoom: MathUtils.lerp(start.zoom, end.zoom, fraction),
    target: start.target.clone().lerp(end.target, fraction),
  };
}
