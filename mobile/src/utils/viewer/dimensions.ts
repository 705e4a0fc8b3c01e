import type { Build } from '~/store/api';
import type { DimensionAxis } from '~/viewer/DimensionGuides';

const STUD_PITCH_CM = 0.8;
const CENTIMETERS_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)\s*(?:cm)?$/i;

export type BuildDimensions = NonNullable<Build['dimensions']>;

export function getCentimeters(dimensions: BuildDimensions, axis: DimensionAxis): number {
  return dimensions[`${axis}Cm`];
}

export function countStuds(centimeters: number): number {
  return Math.max(1, Math.round(centimeters / STUD_PITCH_CM));
}

/** Accepts a comma too, because the decimal keypad offers only the separator of the phone's region. */
export function parseCentimeters(text: string): number | null {
  const digits = CENTIMETERS_PATTERN.exec(text.trim())?.[1];
  return digits === undefined ? null : Number(digits.replace(',', '.'));
}

/** Returns the greatest length of `axis`, to one decimal, at which no side exceeds `maxSideCm`. */
export function getMaxCentimeters(
  dimensions: BuildDimensions,
  axis: DimensionAxis,
  maxSideCm: number
): number {
  const longestSideCm = Math.max(dimensions.widthCm, dimensions.heightCm, dimensions.depthCm);
  return Math.floor(10 * maxSideCm * (getCentimeters(dimensions, axis) / longestSideCm)) / 10;
}
