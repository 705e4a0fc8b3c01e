import { MathUtils, Vector2 } from 'three';

import type { CanvasPoint } from './orbitCamera';
import {
  HOME_POSE,
  interpolatePoses,
  panPose,
  rotatePose,
  zoomPose,
  type OrbitPose,
} from './orbitPose';

const RADIANS_PER_POINT = MathUtils.degToRad(0.5);
// Angular speeds are in radians per second.
const TURNTABLE_SPEED = MathUtils.degToRad(18);
const MIN_INERTIA_SPEED = 0.05;
const MAX_INERTIA_SPEED = 14;
/** Inertia decays by a factor of e in this time. */
const INERTIA_DECAY_SECONDS = 0.3;
const TRANSITION_SECONDS = 0.45;

interface Transition {
  start: OrbitPose;
  end: OrbitPose;
  elapsedSeconds: number;
}

/** Turns gestures into a camera pose. Distances are in points, with y pointing down. */
export class OrbitController {
  pose = HOME_POSE;
  /** Points per model radius at zoom 1. The stage that draws the model sets it. */
  fitScale = 1;
  /** Where the pose's target appears on the canvas. The stage sets it too. */
  viewCenter: CanvasPoint = { x: 0, y: 0 };

  private readonly listeners = new Set<() => void>();
  /** x is the azimuth's speed and y the elevation's. */
  private readonly velocity = new Vector2();
  private homePose = HOME_POSE;
  private transition: Transition | null = null;
  private isTurntableOn = false;
  private isTouched = false;

  /** With `isMotionReduced` there is no inertia and transitions are instant. */
  constructor(private readonly isMotionReduced = false) {}

  /** `listener` is called when input requires a new frame. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** A finger on the model stops inertia and suspends the turntable. */
  setTouched(isTouched: boolean): void {
    this.isTouched = isTouched;
    if (isTouched) {
      this.velocity.set(0, 0);
    }
    this.notifyListeners();
  }

  setTurntable(isOn: boolean): void {
    this.isTurntableOn = isOn;
    this.notifyListeners();
  }

  rotateBy(deltaX: number, deltaY: number): void {
    this.setPose(rotatePose(this.pose, -deltaX * RADIANS_PER_POINT, deltaY * RADIANS_PER_POINT));
  }

  /** Velocities are in points per second. */
  startInertia(velocityX: number, velocityY: number): void {
    if (!this.isMotionReduced) {
      this.velocity.set(-velocityX, velocityY).multiplyScalar(RADIANS_PER_POINT);
      this.velocity.clampLength(0, MAX_INERTIA_SPEED);
      this.notifyListeners();
    }
  }

  panBy(deltaX: number, deltaY: number): void {
    const scale = this.fitScale * this.pose.zoom;
    this.setPose(panPose(this.pose, -deltaX / scale, deltaY / scale));
  }

  /** Keeps `focalPoint` on the same part of the model. */
  zoomBy(factor: number, focalPoint = this.viewCenter): void {
    const previousZoom = this.pose.zoom;
    this.setPose(zoomPose(this.pose, factor));
    const drift = this.pose.zoom / previousZoom - 1;
    this.panBy(
      (this.viewCenter.x - focalPoint.x) * drift,
      (this.viewCenter.y - focalPoint.y) * drift
    );
  }

  resetPose(): void {
    this.startTransition(this.homePose);
  }

  /** Recentres the model at `zoom` without turning it. Later resets return to the same zoom. */
  setHomeZoom(zoom: number): void {
    this.homePose = { ...HOME_POSE, zoom };
    this.startTransition({ ...this.pose, zoom, target: HOME_POSE.target });
  }

  /** Advances the running animation and returns whether the pose is still changing. */
  advanceTime(elapsedSeconds: number): boolean {
    const isTurning = this.isTurntableOn && !this.isTouched;
    if (this.transition) {
      this.advanceTransition(this.transition, elapsedSeconds);
    } else {
      this.advanceInertia(elapsedSeconds);
      this.pose = rotatePose(this.pose, isTurning ? TURNTABLE_SPEED * elapsedSeconds : 0, 0);
    }
    return isTurning || this.transition !== null || this.velocity.length() > 0;
  }

  private advanceInertia(elapsedSeconds: number): void {
    // The exact integral of the decay makes the total rotation independent of the frame rate.
    const decay = Math.exp(-elapsedSeconds / INERTIA_DECAY_SECONDS);
    const seconds = INERTIA_DECAY_SECONDS * (1 - decay);
    this.pose = rotatePose(this.pose, this.velocity.x * seconds, this.velocity.y * seconds);
    this.velocity.multiplyScalar(decay);
    if (this.velocity.length() < MIN_INERTIA_SPEED) {
      this.velocity.set(0, 0);
    }
  }

  private advanceTransition(transition: Transition, elapsedSeconds: number): void {
    transition.elapsedSeconds += elapsedSeconds;
    const fraction = Math.min(transition.elapsedSeconds / TRANSITION_SECONDS, 1);
    this.pose = interpolatePoses(transition.start, transition.end, 1 - (1 - fraction) ** 3);
    if (fraction === 1) {
      this.transition = null;
    }
  }

  private startTransition(end: OrbitPose): void {
    const elapsedSeconds = this.isMotionReduced ? TRANSITION_SECONDS : 0;
    this.transition = { start: this.pose, end, elapsedSeconds };
    this.velocity.set(0, 0);
    this.notifyListeners();
  }

  private setPose(pose: OrbitPose): void {
    this.pose = pose;
    this.transition = null;
    this.notifyListeners();
  }

  private notifyListeners(): void {
    this.listeners.forEach((listener) => listener());
  }
}
