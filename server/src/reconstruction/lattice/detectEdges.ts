import type { Vector2 } from '../math/vector.js';
import { createFloatRaster, type FloatRaster } from '../raster/raster.js';

/** Weakest edge, as the change of the grey value (0..1) per pixel. */
const MIN_GRADIENT = 0.012;

export interface EdgePoint {
  /** Index of the pixel that holds the point. */
  pixel: number;
  /** Subpixel position. */
  position: Vector2;
  /** Unit vector from dark to light. */
  direction: Vector2;
  magnitude: number;
}

/** Returns the local maxima of the gradient magnitude of a grey `image`. */
export function detectEdges(image: FloatRaster): EdgePoint[] {
  const { width, height } = image;
  const { data: gradients } = computeGradients(image);
  const points: EdgePoint[] = [];
  for (let row = 2; row < height - 2; row++) {
    for (let column = 2; column < width - 2; column++) {
      const pixel = row * width + column;
      const magnitude = gradients[3 * pixel + 2];
      if (magnitude < MIN_GRADIENT) continue;
      const isVerticalEdge = Math.abs(gradients[3 * pixel]) > Math.abs(gradients[3 * pixel + 1]);
      const stride = isVerticalEdge ? 1 : width;
      const previous = gradients[3 * (pixel - stride) + 2];
      const next = gradients[3 * (pixel + stride) + 2];
      if (magnitude <= previous || magnitude < next) continue;
      // The vertex of the parabola through the three magnitudes.
      const offset = (previous - next) / (2 * (previous + next - 2 * magnitude));
      points.push({
        pixel,
        position: isVerticalEdge
          ? [column + 0.5 + offset, row + 0.5]
          : [column + 0.5, row + 0.5 + offset],
        direction: [gradients[3 * pixel] / magnitude, gradients[3 * pixel + 1] / magnitude],
        magnitude,
      });
    }
  }
  return points;
}

/** Sobel operator. The channels are the gradient in x, the gradient in y and their magnitude. */
function computeGradients({ width, height, data }: FloatRaster): FloatRaster {
  const gradients = createFloatRaster(width, height, 3);
  const getDifference = (pixel: number, across: number, along: number): number =>
    (2 * (data[pixel + across] - data[pixel - across]) +
      (data[pixel + across + along] - data[pixel - across + along]) +
      (data[pixel + across - along] - data[pixel - across - along])) /
    8;
  for (let row = 1; row < height - 1; row++) {
    for (let pixel = row * width + 1; pixel < (row + 1) * width - 1; pixel++) {
      const x = getDifference(pixel, 1, width);
      const y = getDifference(pixel, width, 1);
      gradients.data[3 * pixel] = x;
      gradients.data[3 * pixel + 1] = y;
      gradients.data[3 * pixel + 2] = Math.sqrt(x * x + y * y);
    }
  }
  return gradients;
}
