import type { ModelQuality } from './types.js';

export interface QualitySettings {
  maxTriangleCount: number;
  /** Side of the square texture, in pixels. */
  textureSize: number;
  /** The `amount` of `sharpenPhoto`. */
  sharpeningAmount: number;
  hasNormalMap: boolean;
}

export const QUALITY_SETTINGS: Record<ModelQuality, QualitySettings> = {
  standard: {
    maxTriangleCount: 15_000,
    textureSize: 1024,
    sharpeningAmount: 0,
    hasNormalMap: false,
  },
  high: { maxTriangleCount: 40_000, textureSize: 2048, sharpeningAmount: 0.6, hasNormalMap: false },
  max: { maxTriangleCount: 100_000, textureSize: 2048, sharpeningAmount: 2, hasNormalMap: true },
};
