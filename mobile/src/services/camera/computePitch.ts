type Vector = { x: number; y: number; z: number };

/**
 * Degrees by which the rear camera points below the horizon, in portrait and in landscape.
 * `gravity` points to the ground, in device axes whose z leaves the screen.
 */
export function computePitch(gravity: Vector): number {
  return (Math.atan2(-gravity.z, Math.hypot(gravity.x, gravity.y)) * 180) / Math.PI;
}
