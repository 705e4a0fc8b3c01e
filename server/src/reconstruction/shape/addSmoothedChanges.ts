import type { Volume } from './volume.js';

/** Adds `changes[i]` to the logit of `voxels[i]`, spread over 3 x 3 x 3 voxels so that it leaves no specks. */
export function addSmoothedChanges(
  { side, logits }: Volume,
  voxels: number[],
  changes: Float32Array
): Volume {
  let field = new Float32Array(logits.length);
  let blurred = new Float32Array(logits.length);
  voxels.forEach((voxel, index) => (field[voxel] = changes[index]));
  for (const stride of [1, side, side * side]) {
    blurAlongAxis(field, blurred, side, stride);
    [field, blurred] = [blurred, field];
  }
  for (let voxel = 0; voxel < field.length; voxel++) field[voxel] += logits[voxel];
  return { side, logits: field };
}

/** Convolves with (1, 2, 1) / 4. */
function blurAlongAxis(
  input: Float32Array,
  output: Float32Array,
  side: number,
  stride: number
): void {
  for (let start = 0; start < input.length; start += side * stride) {
    const end = start + side * stride;
    for (let voxel = start; voxel < end; voxel++) {
      const previous = input[voxel - stride >= start ? voxel - stride : voxel];
      const next = input[voxel + stride < end ? voxel + stride : voxel];
      output[voxel] = (previous + 2 * input[voxel] + next) / 4;
    }
  }
}
