/** Standard deviation of the distance between aligned surfaces, in world units. */
export const SURFACE_DEVIATION = 0.004;

/** Square of the residual, in standard deviations, at which the Cauchy loss halves the weight. */
const CAUCHY_SQUARED_SCALE = 4;

export function getCauchyWeight(squaredError: number): number {
  return 1 / (1 + squaredError / CAUCHY_SQUARED_SCALE);
}

export function getCauchyCost(squaredError: number): number {
  return (CAUCHY_SQUARED_SCALE / 2) * Math.log1p(squaredError / CAUCHY_SQUARED_SCALE);
}
