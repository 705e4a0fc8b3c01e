import { beforeEach, describe, expect, it, vi } from 'vitest';

import { generateFakeModel } from '../../dev/fakeGenerator.js';
import {
  failAbandonedAttempts,
  failTimedOutJobs,
  recordHeartbeat,
  startNextAttempt,
} from '../../src/jobs/worker/attempts.js';
import { MS_PER_MINUTE } from '../../src/shared/time.js';
import {
  createQueuedBuild,
  createUploadedBuild,
  fetchBuild,
  sendDeleteRequest,
  sendJobRequest,
} from '../support/buildFactories.js';
import { createUser } from '../support/factories.js';
import {
  failInternally,
  fetchRemainingModels,
  finishAttempt,
  rejectBackPhoto,
  runQueuedJobs,
} from '../support/jobFactories.js';
import { listMediaKindsAfterCleanup } from '../support/media.js';
import { changePlan, createUserWithUsage } from '../support/planFactories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer({ LOG_LEVEL: 'silent' });

const PHOTO_FILES = ['photo', 'photo', 'photo', 'photo'];
const READY_BUILD_FILES = ['model', ...PHOTO_FILES, 'thumbnail', 'thumbnail', 'usdz'];

let user;
let build;

beforeEach(async () => {
  server.currentTime = new Date('2027-01-15T12:00:00Z');
  user = await createUserWithUsage(server, 'builder', 2);
  build = await createQueuedBuild(server, user);
});

/** Starts an attempt whose worker then sends no heartbeat, and runs the recovery task. */
async function abandonAttempt() {
  const attempt = await startNextAttempt(server.context);
  server.advanceTime(31_000);
  await failAbandonedAttempts(server.context);
  return attempt;
}

describe('an attempt', () => {
  it('makes the build ready with its files and dimensions when it succeeds', async () => {
    await runQueuedJobs(server);

    expect(await fetchBuild(server, user, build)).toMatchObject({
      status: 'ready',
      progress: null,
      dimensions: { widthCm: 16, depthCm: 8, isEstimated: true },
    });
    expect(await listMediaKindsAfterCleanup(server)).toEqual(READY_BUILD_FILES);
  });

  it('uses the quality of the plan at job creation', async () => {
    const generateModel = vi.fn(generateFakeModel);
    await changePlan(server, user, 'free');

    await runQueuedJobs(server, generateModel);

    expect(generateModel.mock.calls[0][0].quality).toBe('high');
  });

  it('is started by only one of three concurrent workers', async () => {
    const attempts = await Promise.all([1, 2, 3].map(() => startNextAttempt(server.context)));

    expect(attempts.filter(Boolean)).toHaveLength(1);
  });

  it('is started for a Master job before an older job', async () => {
    const masterBuild = await createQueuedBuild(
      server,
      await createUser(server, { plan: 'master' })
    );

    const attempt = await startNextAttempt(server.context);

    expect(attempt.buildId).toBe(masterBuild.id);
  });

  it('is started for the next job when the oldest was cancelled', async () => {
    const nextBuild = await createQueuedBuild(server, user);
    await sendDeleteRequest(server, user, build);

    const attempt = await startNextAttempt(server.context);

    expect(attempt.buildId).toBe(nextBuild.id);
  });
});

describe('a failure', () => {
  it('is followed by a second attempt without a second charge when it is internal', async () => {
    await runQueuedJobs(server, vi.fn(generateFakeModel).mockImplementationOnce(failInternally));

    expect((await fetchBuild(server, user, build)).status).toBe('ready');
    expect(await fetchRemainingModels(server, user)).toBe(5);
  });

  it.each([
    [2, 'internal', failInternally, { code: 'reconstruction_failed', angle: null, canRetry: true }],
    [
      1,
      'caused by a photo',
      rejectBackPhoto,
      { code: 'photo_too_dark', angle: 'back', canRetry: true },
    ],
  ])(
    'fails and refunds the build at attempt %i when it is %s',
    async (attemptCount, _cause, failGeneration, expectedFailure) => {
      const generateModel = vi.fn(failGeneration);

      await runQueuedJobs(server, generateModel);

      expect(generateModel).toHaveBeenCalledTimes(attemptCount);
      expect((await fetchBuild(server, user, build)).failure).toEqual(expectedFailure);
      expect(await fetchRemainingModels(server, user)).toBe(6);
    }
  );

  it('refunds the build and leaves no model file when the store rejects some writes', async () => {
    const { writeFile } = server.context.mediaStore;
    vi.spyOn(server.context.mediaStore, 'writeFile').mockImplementation((key, data) =>
      key.startsWith('thumbnail') ? Promise.reject(new Error('ENOSPC')) : writeFile(key, data)
    );

    await runQueuedJobs(server);

    expect((await fetchBuild(server, user, build)).status).toBe('failed');
    expect(await fetchRemainingModels(server, user)).toBe(6);
    expect(await listMediaKindsAfterCleanup(server)).toEqual(PHOTO_FILES);
  });

  it('charges nothing when the job cannot be enqueued', async () => {
    const draft = await createUploadedBuild(server, user);
    vi.spyOn(server.context.queue, 'enqueueJob').mockRejectedValue(new Error('Connection lost'));

    await sendJobRequest(server, user, draft);

    expect((await fetchBuild(server, user, draft)).status).toBe('uploading');
    expect(await fetchRemainingModels(server, user)).toBe(5);
  });
});

describe('a job without heartbeats', () => {
  it('is attempted again after 30 seconds, before a Master job', async () => {
    await abandonAttempt();
    await createQueuedBuild(server, await createUser(server, { plan: 'master' }));

    const attempt = await startNextAttempt(server.context);

    expect(attempt).toMatchObject({ buildId: build.id, attempts: 2 });
  });

  it('keeps running when its last heartbeat is 29 seconds old', async () => {
    const attempt = await startNextAttempt(server.context);
    server.advanceTime(29_000);

    await failAbandonedAttempts(server.context);

    expect(await recordHeartbeat(server.context, attempt, 'shaping')).toBe(true);
  });

  it('is refunded once when two workers find its second attempt', async () => {
    await abandonAttempt();
    await startNextAttempt(server.context);
    server.advanceTime(31_000);

    await Promise.all([1, 2].map(() => failAbandonedAttempts(server.context)));

    expect((await fetchBuild(server, user, build)).status).toBe('failed');
    expect(await fetchRemainingModels(server, user)).toBe(6);
  });
});

describe('the timeout', () => {
  it('fails and refunds a job 15 minutes after its first pickup', async () => {
    await abandonAttempt();
    await startNextAttempt(server.context);
    server.advanceTime(14.5 * MS_PER_MINUTE);

    await failTimedOutJobs(server.context);

    expect((await fetchBuild(server, user, build)).failure.code).toBe('timeout');
    expect(await fetchRemainingModels(server, user)).toBe(6);
  });

  it('does not count the time before the first pickup', async () => {
    server.advanceTime(60 * MS_PER_MINUTE);

    await failTimedOutJobs(server.context);

    expect((await fetchBuild(server, user, build)).status).toBe('queued');
  });
});

describe('a result', () => {
  it('is discarded with its files when it arrives after the timeout', async () => {
    const attempt = await startNextAttempt(server.context);
    server.advanceTime(16 * MS_PER_MINUTE);

    await finishAttempt(server, attempt);

    expect((await fetchBuild(server, user, build)).failure.code).toBe('timeout');
    expect(await listMediaKindsAfterCleanup(server)).toEqual(PHOTO_FILES);
  });

  it('is discarded with its files when a second attempt has started', async () => {
    const supersededAttempt = await abandonAttempt();
    await startNextAttempt(server.context);

    await finishAttempt(server, supersededAttempt);

    expect((await fetchBuild(server, user, build)).status).toBe('processing');
    expect(await listMediaKindsAfterCleanup(server)).toEqual(PHOTO_FILES);
  });

  it('is discarded with its files and refunded when the build was deleted while processing', async () => {
    await runQueuedJobs(server, async (request) => {
      const model = await generateFakeModel(request);
      await sendDeleteRequest(server, user, build);
      return model;
    });

    expect(await fetchRemainingModels(server, user)).toBe(6);
    expect(await listMediaKindsAfterCleanup(server)).toEqual([]);
  });
});

describe('progress', () => {
  it.each([
    [0, 'locating', { percent: 1, etaSeconds: 20 }],
    [10, 'shaping', { percent: 50, etaSeconds: 10 }],
    [60, 'shaping', { percent: 60, etaSeconds: 40 }],
  ])(
    'after %i of 20 expected seconds in stage %s is %j',
    async (elapsedSeconds, stage, expectedProgress) => {
      const attempt = await startNextAttempt(server.context);
      server.advanceTime(elapsedSeconds * 1000);

      await recordHeartbeat(server.context, attempt, stage);

      expect((await fetchBuild(server, user, build)).progress).toEqual({
        stage,
        ...expectedProgress,
      });
    }
  );

  it.each([
    [40, 'builder'],
    [20, 'master'],
  ])(
    'estimates %i seconds for a job of plan %s when a normal job is queued',
    async (expectedSeconds, plan) => {
      const nextBuild = await createQueuedBuild(server, await createUser(server, { plan }));

      expect(nextBuild.progress.etaSeconds).toBe(expectedSeconds);
    }
  );

  it('estimates from the run time of recent jobs', async () => {
    const attempt = await startNextAttempt(server.context);
    server.advanceTime(7000);
    await finishAttempt(server, attempt);

    const nextBuild = await createQueuedBuild(server, user);

    expect(nextBuild.progress.etaSeconds).toBe(7);
  });
});
