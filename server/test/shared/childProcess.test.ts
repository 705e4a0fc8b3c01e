import { describe, expect, it, vi } from 'vitest';

import { callChildProcess } from '../../src/shared/childProcess.js';

function callFixture(fileName, options) {
  return callChildProcess(new URL(`fixtures/${fileName}`, import.meta.url), {}, options);
}

describe('callChildProcess', () => {
  it('rejects with the signal when the process is killed', async () => {
    const result = callFixture('crashingProcess.js', { signal: new AbortController().signal });

    await expect(result).rejects.toThrow('The child process ended with SIGKILL');
  });

  it('kills a process with a blocked event loop when the signal aborts', async () => {
    const controller = new AbortController();
    const onProgress = vi.fn(() => controller.abort());

    const result = callFixture('blockingProcess.js', { onProgress, signal: controller.signal });

    await expect(result).rejects.toMatchObject({ name: 'AbortError' });
    const [processId] = onProgress.mock.lastCall;
    await vi.waitFor(() => expect(() => process.kill(processId, 0)).toThrow('ESRCH'), 10_000);
  });
});
