import { describe, expect, it } from 'vitest';

import { jobs } from '../../src/shared/database/tables/jobs.js';
import { MS_PER_DAY } from '../../src/shared/time.js';
import {
  createDraft,
  createQueuedBuild,
  createUploadedBuild,
  fetchBuild,
  PHOTOS_BY_ANGLE,
  sendChunk,
  sendDeleteRequest,
  sendJobRequest,
} from '../support/buildFactories.js';
import { createUser } from '../support/factories.js';
import {
  createFailedBuild,
  failInternally,
  fetchRemainingModels,
  runQueuedJobs,
  sendRetryRequest,
} from '../support/jobFactories.js';
import { changePlan, createUserWithUsage } from '../support/planFactories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

function insertFailedJobs(user, jobCount) {
  const job = {
    userId: user.id,
    state: 'failed',
    meshQuality: 'standard',
    priority: 'normal',
    isRetry: true,
    etaSeconds: 20,
    createdAt: new Date(),
  };
  return server.context.database.insert(jobs).values(Array(jobCount).fill(job));
}

describe('POST /builds/:id/jobs', () => {
  it.each([
    ['standard', 'free'],
    ['high', 'builder'],
    ['max', 'master'],
  ])('queues the build at %s quality on plan %s', async (meshQuality, plan) => {
    const build = await createQueuedBuild(server, await createUser(server, { plan }));

    expect(build).toMatchObject({ status: 'queued', meshQuality });
  });

  it('charges once for concurrent requests for one build', async () => {
    const user = await createUser(server);
    const build = await createUploadedBuild(server, user);

    const responses = await Promise.all([1, 2, 3].map(() => sendJobRequest(server, user, build)));

    expect(responses.map(({ statusCode }) => statusCode)).toEqual([200, 200, 200]);
    expect(await fetchRemainingModels(server, user)).toBe(2);
  });

  it('does not restart a failed build', async () => {
    const user = await createUser(server);
    const build = await createFailedBuild(server, user);

    const response = await sendJobRequest(server, user, build);

    expect(response.json().status).toBe('failed');
  });

  it('returns photos_incomplete when a slot is empty', async () => {
    const user = await createUser(server);
    const draft = await createDraft(server, user);
    await sendChunk(server, user, draft, PHOTOS_BY_ANGLE.front);

    const response = await sendJobRequest(server, user, draft);

    expect(response.json().code).toBe('photos_incomplete');
  });

  it('returns photo_duplicate with the angle when two slots hold the same photo', async () => {
    const user = await createUser(server);
    const draft = await createUploadedBuild(server, user);
    await sendChunk(server, user, draft, PHOTOS_BY_ANGLE.front, { angle: 'back' });

    const response = await sendJobRequest(server, user, draft);

    expect(response.json()).toMatchObject({
      code: 'photo_duplicate',
      fields: { back: 'duplicates front' },
    });
  });

  it('queues a build whose two photos were swapped after their upload', async () => {
    const user = await createUser(server);
    const draft = await createUploadedBuild(server, user);
    await sendChunk(server, user, draft, PHOTOS_BY_ANGLE.back, { angle: 'front' });
    await sendChunk(server, user, draft, PHOTOS_BY_ANGLE.front, { angle: 'back' });

    const response = await sendJobRequest(server, user, draft);

    expect(response.json().status).toBe('queued');
  });

  it('returns too_many_photos when the plan was downgraded during the upload', async () => {
    const user = await createUser(server, { plan: 'builder' });
    const draft = await createUploadedBuild(server, user, { angles: ['front', 'back', 'left'] });
    await changePlan(server, user, 'free');

    const response = await sendJobRequest(server, user, draft);

    expect(response.json().code).toBe('too_many_photos');
  });

  it('refuses the 31st job of a day without a charge, counting those of deleted builds', async () => {
    const user = await createUser(server);
    await insertFailedJobs(user, 29);
    await sendDeleteRequest(server, user, await createQueuedBuild(server, user));

    const response = await sendJobRequest(server, user, await createUploadedBuild(server, user));

    expect(response.json().code).toBe('daily_job_limit_reached');
    expect(await fetchRemainingModels(server, user)).toBe(3);
  });

  it('accepts a job 24 hours after the daily limit was reached', async () => {
    const user = await createUser(server);
    await insertFailedJobs(user, 30);
    server.advanceTime(MS_PER_DAY);

    const build = await createQueuedBuild(server, user);

    expect(build.status).toBe('queued');
  });
});

describe('POST /builds/:id/retry', () => {
  it('generates the model without a charge', async () => {
    const user = await createUser(server);
    const build = await createFailedBuild(server, user);

    await sendRetryRequest(server, user, build);
    await runQueuedJobs(server);

    expect(await fetchBuild(server, user, build)).toMatchObject({ status: 'ready', failure: null });
    expect(await fetchRemainingModels(server, user)).toBe(3);
  });

  it("keeps the first job's quality after a downgrade to a used-up plan", async () => {
    const user = await createUserWithUsage(server, 'master', 5);
    const build = await createFailedBuild(server, user);
    await changePlan(server, user, 'free');

    const response = await sendRetryRequest(server, user, build);

    expect(response.json()).toMatchObject({ status: 'queued', meshQuality: 'max' });
  });

  it('refunds nothing when the retry fails', async () => {
    const user = await createUserWithUsage(server, 'free', 2);
    await sendRetryRequest(server, user, await createFailedBuild(server, user));

    await runQueuedJobs(server, failInternally);

    expect(await fetchRemainingModels(server, user)).toBe(1);
  });

  it('refuses a second retry', async () => {
    const user = await createUser(server);
    const build = await createFailedBuild(server, user);
    await sendRetryRequest(server, user, build);
    await runQueuedJobs(server, failInternally);

    const response = await sendRetryRequest(server, user, build);

    expect(response.json().code).toBe('retry_unavailable');
    expect((await fetchBuild(server, user, build)).failure.canRetry).toBe(false);
  });

  it('returns the queued build to each of two concurrent requests', async () => {
    const user = await createUser(server);
    const build = await createFailedBuild(server, user);

    const responses = await Promise.all([1, 2].map(() => sendRetryRequest(server, user, build)));

    expect(responses.map((response) => response.json().status)).toEqual(['queued', 'queued']);
  });

  it.each([
    ['uploading', createUploadedBuild],
    ['queued', createQueuedBuild],
  ])('returns retry_unavailable for a build that is %s', async (_status, createBuild) => {
    const user = await createUser(server);

    const response = await sendRetryRequest(server, user, await createBuild(server, user));

    expect(response.json().code).toBe('retry_unavailable');
  });
});
