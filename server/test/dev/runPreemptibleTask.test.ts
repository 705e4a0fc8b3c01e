import { once } from 'node:events';

import { describe, expect, it, vi } from 'vitest';

import { runPreemptibleTask } from '../../dev/seed/runPreemptibleTask.js';
import { createQueuedBuild, fetchBuild } from '../support/buildFactories.js';
import { createUser } from '../support/factories.js';
import { runQueuedJobs } from '../support/jobFactories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

const { signal: shutdownSignal } = new AbortController();

async function waitUntilAborted(signal) {
  await once(signal, 'abort');
  signal.throwIfAborted();
}

describe('runPreemptibleTask', () => {
  it("aborts for a user's job and starts again once that job has finished", async () => {
    const user = await createUser(server);
    const run = vi.fn(waitUntilAborted);
    const result = runPreemptibleTask(server.context, run, shutdownSignal);
    await vi.waitUntil(() => run.mock.lastCall, 30_000);

    const build = await createQueuedBuild(server, user);
    run.mockImplementation(() => fetchBuild(server, user, build));
    await vi.waitUntil(() => run.mock.lastCall[0].aborted, 30_000);
    await runQueuedJobs(server);

    expect((await result).status).toBe('ready');
  });

  it('rejects with an error that no job caused', async () => {
    const run = () => Promise.reject(new Error('EIO'));

    await expect(runPreemptibleTask(server.context, run, shutdownSignal)).rejects.toThrow('EIO');
  });
});
