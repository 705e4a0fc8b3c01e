export type Vector2 = readonly [number, number];
export type Vector3 = readonly [number, number, number];

export function addVectors(a: Vector3, b: Vector3): Vector3 {
  return [a[0] + b[0], a[1] + b[1], a[2] + b[2]];
}

export function subtractVectors(a: Vector3, b: Vector3): Vector3 {
  return [a[0] - b[0], a[1] - b[1], a[2] - b[2]];
}

export function scaleVector(vector: Vector3, factor: number): Vector3 {
  return [vector[0] * factor, vector[1] * factor, vector[2] * factor];
}

/** Returns `a + b * factor`. */
export function addScaledVector(a: Vector3, b: Vector3, factor: number): Vector3 {
  return [a[0] + b[0] * factor, a[1] + b[1] * factor, a[2] + b[2] * factor];
}

export function computeCentroid(points: Vector3[]): Vector3 {
  return scaleVector(points.reduce(addVectors), 1 / points.length);
}

export function dotVectors(a: Vector3, b: Vector3): number {
  return a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
}

export function crossVectors(a: Vector3, b: Vector3): Vector3 {
  return [a[1] * b[2] - a[2] * b[1], a[2] * b[0] - a[0] * b[2], a[0] * b[1] - a[1] * b[0]];
}

export function getLength(vector: Vector3): number {
  return Math.sqrt(dotVectors(vector, vector));
}

/** In radians, 0..pi. */
export function measureAngle(a: Vector3, b: Vector3): number {
  return Math.atan2(getLength(crossVectors(a, b)), dotVectors(a, b));
}

/** Returns the zero vector for the zero vector. */
export function normalizeVector(vector: Vector3): Vector3 {
  return scaleVector(vector, 1 / (getLength(vector) || 1));
}

/** Reads element `index` of a packed x, y, z array. */
export function readVector(array: ArrayLike<number>, index: number): Vector3 {
  return [array[3 * index], array[3 * index + 1], array[3 * index + 2]];
}

/** Writes element `index` of a packed x, y, z array. */
export function writeVector(array: Float32Array, index: number, vector: Vector3): void {
  array[3 * index] = vector[0];
  array[3 * index + 1] = vector[1];
  array[3 * index + 2] = vector[2];
}
