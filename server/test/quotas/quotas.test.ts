import fc from 'fast-check';
import { beforeEach, describe, expect, it } from 'vitest';

import { getUser } from '../../dev/devUsers.js';
import { startNextAttempt } from '../../src/jobs/worker/attempts.js';
import {
  assertModelAllowed,
  chargeQuota,
  getQuota,
  refundQuota,
} from '../../src/quotas/quotas.service.js';
import { runUserTransaction } from '../../src/shared/database/transaction.js';
import { MS_PER_DAY } from '../../src/shared/time.js';
import {
  createQueuedBuild,
  createUploadedBuild,
  sendDeleteRequest,
  sendJobRequest,
} from '../support/buildFactories.js';
import { createUser } from '../support/factories.js';
import {
  createFailedBuild,
  fetchRemainingModels,
  finishAttempt,
  rejectBackPhoto,
  runQueuedJobs,
} from '../support/jobFactories.js';
import { changePlan, createUserWithUsage } from '../support/planFactories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

const END_OF_DECEMBER = new Date('2026-12-31T23:59:59.999Z');
const START_OF_JANUARY = new Date('2027-01-01T00:00:00.000Z');

beforeEach(() => {
  server.currentTime = END_OF_DECEMBER;
});

describe('quota', () => {
  it.each([
    ['free', { limit: 3, remaining: 2, period: 'lifetime', resetsAt: null }],
    ['builder', { limit: 8, remaining: 7, period: 'month', resetsAt: '2027-01-01T00:00:00.000Z' }],
    ['master', { limit: 15, remaining: 14, period: 'month', resetsAt: '2027-01-01T00:00:00.000Z' }],
  ])('counts a model on plan %s once its job is created', async (plan, expectedQuota) => {
    const user = await createUser(server, { plan });

    await createQueuedBuild(server, user);

    expect(await getQuota(server.context, user)).toEqual(expectedQuota);
  });

  it('gives the last model to one of four concurrent requests', async () => {
    const user = await createUserWithUsage(server, 'builder', 7);
    const builds = await Promise.all([1, 2, 3, 4].map(() => createUploadedBuild(server, user)));

    const responses = await Promise.all(builds.map((build) => sendJobRequest(server, user, build)));

    expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([200, 402, 402, 402]);
  });

  it.each([
    [8, 'builder'],
    [0, 'free'],
  ])(
    'has %i models at 00:00 UTC on the 1st when plan %s was used up',
    async (expectedCount, plan) => {
      const user = await createUserWithUsage(server, plan, 8);

      server.currentTime = START_OF_JANUARY;

      expect(await fetchRemainingModels(server, user)).toBe(expectedCount);
    }
  );

  it('gives the full monthly allowance after an upgrade from the free plan', async () => {
    const user = await createUser(server);
    await createQueuedBuild(server, user);

    await changePlan(server, user, 'builder');

    expect(await fetchRemainingModels(server, user)).toBe(8);
  });

  it('counts the models of a paid plan against the free allowance after a downgrade', async () => {
    const user = await createUser(server, { plan: 'builder' });
    await createQueuedBuild(server, user);

    await changePlan(server, user, 'free');

    expect(await fetchRemainingModels(server, user)).toBe(2);
  });
});

describe('refund', () => {
  it("adds nothing to January when December's job fails in January", async () => {
    const user = await createUser(server, { plan: 'builder' });
    await createQueuedBuild(server, user);
    server.currentTime = START_OF_JANUARY;
    await createQueuedBuild(server, user);

    await finishAttempt(server, await startNextAttempt(server.context), rejectBackPhoto);

    expect(await fetchRemainingModels(server, user)).toBe(7);
  });

  it('adds nothing to a paid allowance for a job that the free allowance paid for', async () => {
    const user = await createUser(server);
    const freeBuild = await createQueuedBuild(server, user);
    await changePlan(server, user, 'builder');
    await createQueuedBuild(server, user);

    await sendDeleteRequest(server, user, freeBuild);

    expect(await fetchRemainingModels(server, user)).toBe(7);
  });

  it('is made once when a queued build is deleted by concurrent requests', async () => {
    const user = await createUserWithUsage(server, 'free', 2);
    const build = await createQueuedBuild(server, user);

    await Promise.all([1, 2, 3].map(() => sendDeleteRequest(server, user, build)));

    expect(await fetchRemainingModels(server, user)).toBe(1);
  });

  it('is not repeated when a failed build is deleted', async () => {
    const user = await createUserWithUsage(server, 'free', 2);
    const build = await createFailedBuild(server, user);

    await sendDeleteRequest(server, user, build);

    expect(await fetchRemainingModels(server, user)).toBe(1);
  });

  it('is not made when a ready build is deleted', async () => {
    const user = await createUser(server);
    const build = await createQueuedBuild(server, user);
    await runQueuedJobs(server);

    await sendDeleteRequest(server, user, build);

    expect(await fetchRemainingModels(server, user)).toBe(2);
  });
});

describe('ledger', () => {
  const MODEL_LIMITS = { free: 3, builder: 8, master: 15 };
  const operationArbitrary = fc.oneof(
    { weight: 8, arbitrary: fc.constant({ type: 'charge' }) },
    { weight: 2, arbitrary: fc.record({ type: fc.constant('refund'), index: fc.nat() }) },
    { weight: 1, arbitrary: fc.constant({ type: 'startMonth' }) },
    {
      weight: 2,
      arbitrary: fc.record({
        type: fc.constant('changePlan'),
        plan: fc.constantFrom('free', 'builder', 'master'),
      }),
    }
  );

  /** Recounts from the list of unrefunded charges, which the server does not keep. */
  function countExpectedModels({ plan }, entries) {
    const countedEntries = entries.filter(
      (entry) => plan === 'free' || (entry.plan !== 'free' && entry.time === server.currentTime)
    );
    return Math.max(0, MODEL_LIMITS[plan] - countedEntries.length);
  }

  async function applyOperation(user, entries, operation) {
    const time = server.currentTime;
    const runLocked = (run) => runUserTransaction(server.context.database, user.id, run);
    if (operation.type === 'startMonth') server.advanceTime(31 * MS_PER_DAY);
    if (operation.type === 'changePlan') await changePlan(server, user, operation.plan);
    if (operation.type === 'refund' && entries.length > 0) {
      const [{ charge }] = entries.splice(operation.index % entries.length, 1);
      await runLocked((transaction) => refundQuota(transaction, charge));
    }
    if (operation.type === 'charge') {
      const pendingCharge = runLocked(async (transaction) => {
        await assertModelAllowed(transaction, user, 2, time);
        return chargeQuota(transaction, user, time);
      });
      if (countExpectedModels(user, entries) > 0)
        entries.push({ plan: user.plan, time, charge: await pendingCharge });
      else await expect(pendingCharge).rejects.toMatchObject({ code: 'quota_exceeded' });
    }
  }

  it('equals a recount after any sequence of charges, refunds, plan changes and months', async () => {
    const operationsArbitrary = fc.array(operationArbitrary, { minLength: 20, maxLength: 40 });
    const property = fc.asyncProperty(operationsArbitrary, async (operations) => {
      let user = await createUser(server, { plan: 'builder' });
      const entries = [];
      server.currentTime = START_OF_JANUARY;
      for (const operation of operations) {
        await applyOperation(user, entries, operation);
        user = await getUser(server.context, user.id);
        expect((await getQuota(server.context, user)).remaining).toBe(
          countExpectedModels(user, entries)
        );
      }
    });

    await fc.assert(property, { seed: 1, numRuns: 20 });
  });
});
