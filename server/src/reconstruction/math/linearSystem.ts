/**
 * Solves `matrix * x = rightSide` by Cholesky decomposition. `matrix` is row-major, symmetric and
 * positive definite; only its lower triangle is read.
 */
export function solveSymmetricSystem(matrix: Float64Array, rightSide: Float64Array): Float64Array {
  const size = rightSide.length;
  const lower = new Float64Array(size * size);
  for (let row = 0; row < size; row++) {
    for (let column = 0; column <= row; column++) {
      let sum = matrix[row * size + column];
      for (let k = 0; k < column; k++) sum -= lower[row * size + k] * lower[column * size + k];
      lower[row * size + column] =
        row === column ? Math.sqrt(sum) : sum / lower[column * size + column];
    }
  }
  const solution = rightSide.slice();
  for (let row = 0; row < size; row++) {
    for (let k = 0; k < row; k++) solution[row] -= lower[row * size + k] * solution[k];
    solution[row] /= lower[row * size + row];
  }
  for (let row = size - 1; row >= 0; row--) {
    for (let k = row + 1; k < size; k++) solution[row] -= lower[k * size + row] * solution[k];
    solution[row] /= lower[row * size + row];
  }
  return solution;
}
