import { dotVectors, getLength, normalizeVector, type Vector3 } from './vector.js';

/** Three rows. */
export type Matrix3 = readonly [Vector3, Vector3, Vector3];

export const IDENTITY_MATRIX: Matrix3 = [
  [1, 0, 0],
  [0, 1, 0],
  [0, 0, 1],
];

export function transformVector(matrix: Matrix3, vector: Vector3): Vector3 {
  return [
    dotVectors(matrix[0], vector),
    dotVectors(matrix[1], vector),
    dotVectors(matrix[2], vector),
  ];
}

export function transposeMatrix([a, b, c]: Matrix3): Matrix3 {
  return [
    [a[0], b[0], c[0]],
    [a[1], b[1], c[1]],
    [a[2], b[2], c[2]],
  ];
}

export function multiplyMatrices(a: Matrix3, b: Matrix3): Matrix3 {
  const columns = transposeMatrix(b);
  return [
    transformVector(columns, a[0]),
    transformVector(columns, a[1]),
    transformVector(columns, a[2]),
  ];
}

/** Returns the right-handed rotation about `rotationVector` by its length in radians. */
export function createRotation(rotationVector: Vector3): Matrix3 {
  const angle = getLength(rotationVector);
  const [x, y, z] = normalizeVector(rotationVector);
  const sine = Math.sin(angle);
  const cosine = Math.cos(angle);
  const versine = 1 - cosine;
  return [
    [versine * x * x + cosine, versine * x * y - sine * z, versine * x * z + sine * y],
    [versine * x * y + sine * z, versine * y * y + cosine, versine * y * z - sine * x],
    [versine * x * z - sine * y, versine * y * z + sine * x, versine * z * z + cosine],
  ];
}

export function createScaling([x, y, z]: Vector3): Matrix3 {
  return [
    [x, 0, 0],
    [0, y, 0],
    [0, 0, z],
  ];
}
