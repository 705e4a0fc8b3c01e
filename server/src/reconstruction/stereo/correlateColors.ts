/** A patch whose variance, summed over its channels (0..255), is below this shows only noise. */
const NOISE_VARIANCE = 60;

/**
 * Returns 1 for two lists of packed RGB colours that vary alike around their own means, and about 0 if
 * they are unrelated or uniform. This is the contrast and structure term of SSIM.
 */
export function correlateColors(a: Float32Array, b: Float32Array): number {
  const colorCount = a.length / 3;
  let covarianceSum = 0;
  let varianceSum = colorCount * NOISE_VARIANCE;
  for (let channel = 0; channel < 3; channel++) {
    let sumA = 0;
    let sumB = 0;
    for (let index = channel; index < a.length; index += 3) {
      sumA += a[index];
      sumB += b[index];
      covarianceSum += a[index] * b[index];
      varianceSum += a[index] * a[index] + b[index] * b[index];
    }
    covarianceSum -= (sumA * sumB) / colorCount;
    varianceSum -= (sumA * sumA + sumB * sumB) / colorCount;
  }
  return (2 * covarianceSum) / varianceSum;
}
