export const LIFE_SIZE_PERCENT = 100;
export const SCALE_PRESET_PERCENTS = [50, LIFE_SIZE_PERCENT, 200, 500, 1000];

const MIN_SCALE_PERCENT = 10;
const MAX_SCALE_PERCENT = 1000;
const SNAP_RANGE_PERCENT = 8;

export function clampScalePercent(percent: number): number {
  return Math.round(Math.min(MAX_SCALE_PERCENT, Math.max(MIN_SCALE_PERCENT, percent)));
}

/** A pinch that comes close to life size lands on it exactly. */
export function snapScalePercent(percent: number): number {
  const isNearLifeSize = Math.abs(percent - LIFE_SIZE_PERCENT) <= SNAP_RANGE_PERCENT;
  return isNearLifeSize ? LIFE_SIZE_PERCENT : clampScalePercent(percent);
}
