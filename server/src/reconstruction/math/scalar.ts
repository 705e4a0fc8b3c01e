export function clampValue(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

export function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function convertToDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}
