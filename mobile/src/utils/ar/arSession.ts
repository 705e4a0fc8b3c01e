import type { ArTrackingState } from '~/services/ar/ArService';
import { clampScalePercent, snapScalePercent } from '~/utils/ar/arScale';
import { HOME_POSE } from '~/viewer/orbitPose';

export interface ArSession {
  trackingState: ArTrackingState;
  /** A surface lies under the reticle now. */
  hasSurface: boolean;
  /** Stays true, so that the coaching does not flash each time the reticle crosses a table's edge. */
  hasFoundSurface: boolean;
  hasUsedGesture: boolean;
  isModelLoaded: boolean;
  isPlaced: boolean;
  /** Life size, or the sender's scale when opened from a link. A reset returns to it. */
  initialScalePercent: number;
  scalePercent: number;
  /** A pinch scales from here rather than from the snapped value, so it can leave life size. */
  pinchStartPercent: number;
  /** Radians, counterclockwise as seen from above. */
  yaw: number;
}

export type ArAction =
  | { type: 'trackingChanged'; trackingState: ArTrackingState }
  | { type: 'surfaceChanged'; hasSurface: boolean }
  | { type: 'modelLoaded' }
  | { type: 'placementRequested' }
  | { type: 'dragStarted' }
  | { type: 'pinchStarted' }
  | { type: 'pinchChanged'; factor: number }
  | { type: 'scaleSelected'; scalePercent: number }
  | { type: 'modelTurned'; deltaYaw: number }
  | { type: 'resetRequested' };

export type ArCoachingTopic = 'searching' | Exclude<ArTrackingState, 'initializing' | 'normal'>;

/** Shows the same three-quarter view as the 3D viewer. */
const INITIAL_YAW = -HOME_POSE.azimuth;

export function createArSession(requestedScalePercent: number): ArSession {
  const scalePercent = clampScalePercent(requestedScalePercent);
  return {
    trackingState: 'initializing',
    hasSurface: false,
    hasFoundSurface: false,
    hasUsedGesture: false,
    isModelLoaded: false,
    isPlaced: false,
    initialScalePercent: scalePercent,
    scalePercent,
    pinchStartPercent: scalePercent,
    yaw: INITIAL_YAW,
  };
}

/** Returns what the user must be told before the model can be placed or seen, or null. */
export function getCoachingTopic(session: ArSession): ArCoachingTopic | null {
  const { trackingState, isPlaced, hasFoundSurface, isModelLoaded } = session;
  if (trackingState === 'initializing') {
    return isPlaced ? 'interrupted' : 'searching';
  }
  if (trackingState !== 'normal') {
    return trackingState;
  }
  return isPlaced || (hasFoundSurface && isModelLoaded) ? null : 'searching';
}

export function reduceArSession(session: ArSession, action: ArAction): ArSession {
  switch (action.type) {
    case 'trackingChanged':
      return { ...session, trackingState: action.trackingState };
    case 'surfaceChanged':
      return {
        ...session,
        hasSurface: action.hasSurface,
        hasFoundSurface: session.hasFoundSurface || action.hasSurface,
      };
    case 'modelLoaded':
      return { ...session, isModelLoaded: true };
    case 'placementRequested':
      return session.hasSurface && getCoachingTopic(session) === null
        ? { ...session, isPlaced: true }
        : session;
    case 'dragStarted':
      return { ...session, hasUsedGesture: true };
    case 'pinchStarted':
      return { ...session, hasUsedGesture: true, pinchStartPercent: session.scalePercent };
    case 'pinchChanged':
      return {
        ...session,
        scalePercent: snapScalePercent(session.pinchStartPercent * action.factor),
      };
    case 'scaleSelected':
      return { ...session, scalePercent: action.scalePercent };
    case 'modelTurned':
      return { ...session, yaw: session.yaw + action.deltaYaw };
    case 'resetRequested':
      return {
        ...session,
        isPlaced: false,
        scalePercent: session.initialScalePercent,
        yaw: INITIAL_YAW,
      };
  }
}
