import { useEffect, useState } from 'react';

import type { BuildProgress } from '~/store/api';
import { BUILD_POLLING_INTERVAL_MS } from '~/utils/build/buildStatus';
import { extrapolateProgress } from '~/utils/build/extrapolateProgress';

const TICK_INTERVAL_MS = 1000;

/** Advances the reported progress every second, and stops when the next poll is overdue. */
export function useEstimatedProgress(progress: BuildProgress): BuildProgress {
  const [estimate, setEstimate] = useState(() => extrapolateProgress(progress, 0));

  useEffect(() => {
    function updateEstimate(elapsedMs: number): void {
      const next = extrapolateProgress(progress, elapsedMs / 1000);
      // The percentage falls only when the job returns to the queue for its second attempt.
      setEstimate(({ percent }) =>
        next.stage === 'queued' ? next : { ...next, percent: Math.max(percent, next.percent) }
      );
    }

    let elapsedMs = 0;
    updateEstimate(elapsedMs);
    const interval = setInterval(() => {
      elapsedMs += TICK_INTERVAL_MS;
      updateEstimate(elapsedMs);
      if (elapsedMs >= BUILD_POLLING_INTERVAL_MS) {
        clearInterval(interval);
      }
    }, TICK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [progress]);

  return estimate;
}
