import { describe, expect, it, vi } from 'vitest';

import { reconstructInChildProcess } from '../../src/jobs/worker/reconstructInChildProcess.js';
import { ReconstructionError } from '../../src/reconstruction/ReconstructionError.js';
import { PHOTOS_BY_ANGLE } from '../support/buildFactories.js';

describe('reconstructInChildProcess', () => {
  it("passes on the pipeline's stage and ReconstructionError for photos without a build", async () => {
    const onStage = vi.fn();

    const result = reconstructInChildProcess({
      photos: ['front', 'back'].map((angle) => ({ angle, image: PHOTOS_BY_ANGLE[angle] })),
      quality: 'standard',
      onStage,
      signal: new AbortController().signal,
    });

    await expect(result).rejects.toBeInstanceOf(ReconstructionError);
    expect(onStage).toHaveBeenCalledWith('locating');
  });
});
