import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { createSwitchableGenerator, generateFakeModel } from '../../dev/fakeGenerator.js';
import { startNextAttempt } from '../../src/jobs/worker/attempts.js';
import { startWorker } from '../../src/jobs/worker/startWorker.js';
import { createQueuedBuild, fetchBuild, sendDeleteRequest } from '../support/buildFactories.js';
import { createUser } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer({ LOG_LEVEL: 'silent' });

const WAIT_OPTIONS = { timeout: 30_000, interval: 100 };

function startTestWorker(generateModel) {
  const worker = startWorker(server.context, generateModel);
  onTestFinished(() => worker.stop());
  return worker;
}

function waitForStatus(user, build, status) {
  return vi.waitUntil(
    async () => (await fetchBuild(server, user, build)).status === status,
    WAIT_OPTIONS
  );
}

/** Returns once a heartbeat has reported the held job's stage. */
async function startHeldJob() {
  const user = await createUser(server);
  const generator = createSwitchableGenerator(generateFakeModel);
  generator.configureUser(user.id, { mode: 'hold', stage: 'texturing' });
  const build = await createQueuedBuild(server, user);
  const worker = startTestWorker(generator.generateModel);
  await vi.waitUntil(
    async () => (await fetchBuild(server, user, build)).progress.stage === 'texturing',
    WAIT_OPTIONS
  );
  return { user, build, generator, worker };
}

describe('worker', () => {
  it('runs each job once when two workers share the queue', async () => {
    const user = await createUser(server, { plan: 'builder' });
    const builds = await Promise.all([1, 2, 3, 4].map(() => createQueuedBuild(server, user)));
    const generateModel = vi.fn(generateFakeModel);

    startTestWorker(generateModel);
    startTestWorker(generateModel);
    for (const build of builds) await waitForStatus(user, build, 'ready');

    expect(generateModel).toHaveBeenCalledTimes(4);
  });

  it('aborts the job of a deleted build and takes the next job', async () => {
    const { user, build } = await startHeldJob();
    const nextUser = await createUser(server);
    const nextBuild = await createQueuedBuild(server, nextUser);

    await sendDeleteRequest(server, user, build);

    await expect(waitForStatus(nextUser, nextBuild, 'ready')).resolves.toBe(true);
  });

  it('requeues its job without counting the attempt when it stops', async () => {
    const { build, worker } = await startHeldJob();

    await worker.stop();

    expect(await startNextAttempt(server.context)).toMatchObject({
      buildId: build.id,
      attempts: 1,
    });
  });

  it('finishes its job after PostgreSQL terminated its connections', async () => {
    const { user, build, generator } = await startHeldJob();

    await server.context.database.$client
      .query(`select pg_terminate_backend(pid, 5000) from pg_stat_activity
      where datname = current_database() and pid <> pg_backend_pid()`);
    generator.configureUser(user.id, { mode: 'fake' });

    await expect(waitForStatus(user, build, 'ready')).resolves.toBe(true);
  });
});
