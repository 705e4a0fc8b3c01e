import { afterEach, describe, expect, it, vi } from 'vitest';

import { reconstructInChildProcess } from '../../src/jobs/worker/reconstructInChildProcess.js';
import { ReconstructionError } from '../../src/reconstruction/ReconstructionError.js';
import { PHOTOS_BY_ANGLE } from '../support/buildFactories.js';

function createRequest(overrides = {}) {
  const photos = ['front', 'back'].map((angle) => ({ angle, image: PHOTOS_BY_ANGLE[angle] }));
  return { photos, quality: 'standard', signal: new AbortController().signal, ...overrides };
}

afterEach(() => vi.unstubAllEnvs());

describe('reconstructInChildProcess', () => {
  it("rejects with the pipeline's ReconstructionError for photos without a build", async () => {
    vi.stubEnv('NODE_OPTIONS', '--import tsx');

    const result = reconstructInChildProcess(createRequest());

    await expect(result).rejects.toBeInstanceOf(ReconstructionError);
  });

  it('rejects with the signal when the process is killed', async () => {
    const result = reconstructInChildProcess(
      createRequest(),
      new URL('fixtures/crashingProcess.js', import.meta.url)
    );

    await expect(result).rejects.toThrow('The reconstruction process ended with SIGKILL');
  });

  it('kills a process with a blocked event loop when the signal aborts', async () => {
    const controller = new AbortController();
    const onStage = vi.fn(() => controller.abort());
    const request = createRequest({ onStage, signal: controller.signal });

    const result = reconstructInChildProcess(
      request,
      new URL('fixtures/blockingProcess.js', import.meta.url)
    );

    await expect(result).rejects.toMatchObject({ name: 'AbortError' });
    const [processId] = onStage.mock.lastCall;
    await vi.waitFor(() => expect(() => process.kill(processId, 0)).toThrow('ESRCH'), 10_000);
  });
});
