import type { BuildProgress } from '~/store/api';

/** An estimate covers at most this fraction of the remaining work, so it never reaches 100 %. */
const MAX_ELAPSED_FRACTION = 0.8;
const ETA_STEP_SECONDS = 5;

/** Estimates the progress `elapsedSeconds` after the server reported it. */
export function extrapolateProgress(
  { stage, percent, etaSeconds }: BuildProgress,
  elapsedSeconds: number
): BuildProgress {
  const elapsedFraction = Math.min(elapsedSeconds / Math.max(1, etaSeconds), MAX_ELAPSED_FRACTION);
  const etaStepCount = Math.ceil((etaSeconds - elapsedSeconds) / ETA_STEP_SECONDS);
  return {
    stage,
    percent: stage === 'queued' ? 0 : Math.floor(percent + (100 - percent) * elapsedFraction),
    etaSeconds: ETA_STEP_SECONDS * Math.max(1, etaStepCount),
  };
}
