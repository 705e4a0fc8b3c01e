import { generateFakeModel } from '../../dev/fakeGenerator.js';
import { startNextAttempt } from '../../src/jobs/worker/attempts.js';
import { runAttempt } from '../../src/jobs/worker/runAttempt.js';
import { createQueuedBuild } from './buildFactories.js';
import { fetchJson } from './responses.js';

export function failInternally(request) {
  return generateFakeModel(request, { mode: 'fail' });
}

export function rejectBackPhoto(request) {
  return generateFakeModel(request, {
    mode: 'fail',
    failure: { code: 'photo_too_dark', angle: 'back' },
  });
}

export function finishAttempt(server, attempt, generateModel = generateFakeModel) {
  return runAttempt(server.context, attempt, generateModel, new AbortController().signal);
}

/** Runs attempts, second ones included, until the queue is empty. */
export async function runQueuedJobs(server, generateModel = generateFakeModel) {
  const attempt = await startNextAttempt(server.context);
  if (!attempt) return;
  await finishAttempt(server, attempt, generateModel);
  await runQueuedJobs(server, generateModel);
}

export async function createFailedBuild(server, owner) {
  const build = await createQueuedBuild(server, owner);
  await runQueuedJobs(server, rejectBackPhoto);
  return build;
}

export function sendRetryRequest(server, owner, build) {
  return server.sendRequest(owner, 'POST', `/builds/${build.id}/retry`);
}

export async function fetchRemainingModels(server, user) {
  return (await fetchJson(server, user, '/me')).quota.remaining;
}
