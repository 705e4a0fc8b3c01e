export function clampValue(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

export function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function convertToDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

/** Returns 0 at `zeroAt`, 1 at `oneAt`, and is linear between and constant beyond them. */
export function computeRamp(value: number, zeroAt: number, oneAt: number): number {
  return clampValue((value - zeroAt) / (oneAt - zeroAt), 0, 1);
}
