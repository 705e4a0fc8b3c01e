import { describe, expect, it } from 'vitest';

import { deleteExpiredDrafts } from '../../src/builds/drafts.service.js';
import { MS_PER_DAY, MS_PER_MINUTE } from '../../src/shared/time.js';
import {
  createDraft,
  createQueuedBuild,
  createReadyBuild,
  createUploadedBuild,
  fetchBuild,
  sendDraft,
} from '../support/buildFactories.js';
import { createCollection, createUser } from '../support/factories.js';
import { listMediaKindsAfterCleanup } from '../support/media.js';
import { createUserWithUsage } from '../support/planFactories.js';
import { fetchJson } from '../support/responses.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

describe('POST /builds', () => {
  it('creates an uploading build with an empty slot for each angle, in capture order', async () => {
    const owner = await createUser(server);

    const draft = await createDraft(server, owner, { angles: ['back', 'front'] });

    expect(draft.status).toBe('uploading');
    expect(draft.uploads).toEqual([
      { angle: 'front', uploadId: null, receivedBytes: 0, totalBytes: 0, isComplete: false },
      { angle: 'back', uploadId: null, receivedBytes: 0, totalBytes: 0, isComplete: false },
    ]);
  });

  it('replaces the details when it is repeated during the upload', async () => {
    const owner = await createUser(server);
    const draft = await createDraft(server, owner, { pieceCount: 260 });

    await sendDraft(server, owner, { id: draft.id, title: 'Lighthouse' });

    expect((await fetchJson(server, owner, '/builds')).items).toMatchObject([
      { title: 'Lighthouse', pieceCount: null },
    ]);
  });

  it('keeps the listed photos and drops the others when it is repeated', async () => {
    const owner = await createUser(server, { plan: 'builder' });
    const { id } = await createUploadedBuild(server, owner, { angles: ['front', 'back', 'top'] });

    const draft = await createDraft(server, owner, { id });

    expect(draft.uploads).toMatchObject([
      { angle: 'front', isComplete: true },
      { angle: 'back', isComplete: true },
    ]);
  });

  it('changes nothing when it is repeated after the job took the last model', async () => {
    const owner = await createUserWithUsage(server, 'free', 2);
    const build = await createQueuedBuild(server, owner);

    const response = await sendDraft(server, owner, { id: build.id, title: 'Lighthouse' });

    expect(response.json().status).toBe('queued');
    expect((await fetchBuild(server, owner, build)).title).toBe('Small Cottage');
  });

  it('returns 404 for the id of a deleted build that was published', async () => {
    const owner = await createUser(server);
    const { id } = await createReadyBuild(server, owner);
    const publication = { showPhotos: true, allowExport: true };
    await server.sendRequest(owner, 'PUT', `/builds/${id}/publication`, publication);
    await server.sendRequest(owner, 'DELETE', `/builds/${id}`);

    const response = await sendDraft(server, await createUser(server), { id });

    expect(response.statusCode).toBe(404);
  });

  it("returns 404 for the id of another user's build", async () => {
    const { id } = await createDraft(server, await createUser(server));

    const response = await sendDraft(server, await createUser(server), { id });

    expect(response.statusCode).toBe(404);
  });

  it('returns 402 and creates nothing when the quota is used up', async () => {
    const owner = await createUserWithUsage(server, 'free', 3);

    const response = await sendDraft(server, owner);

    expect(response.statusCode).toBe(402);
    expect((await fetchJson(server, owner, '/builds')).items).toEqual([]);
  });

  it.each([
    ['free', ['front', 'back', 'left']],
    ['builder', ['front', 'back', 'left', 'top']],
  ])('returns too_many_photos on plan %s for angles %j', async (plan, angles) => {
    const response = await sendDraft(server, await createUser(server, { plan }), { angles });

    expect(response.json().code).toBe('too_many_photos');
  });

  it("returns collection_not_found for another user's collection", async () => {
    const collection = await createCollection(server, await createUser(server));

    const response = await sendDraft(server, await createUser(server), {
      collectionId: collection.id,
    });

    expect(response.json().code).toBe('collection_not_found');
  });

  it('refuses only the 21st of 21 concurrent uploads', async () => {
    const owner = await createUser(server);

    const drafts = await Promise.all(Array.from({ length: 21 }, () => createDraft(server, owner)));

    expect(drafts.flatMap(({ code }) => code ?? [])).toEqual(['upload_limit_reached']);
  });

  it.each([
    ['title', 'is blank', ' \n '],
    ['title', 'has 61 characters', 'x'.repeat(61)],
    ['description', 'has 501 characters', 'x'.repeat(501)],
    ['theme', 'is not in the catalogue', 'pirates'],
    ['pieceCount', 'is 0', 0],
    ['pieceCount', 'is 100001', 100_001],
    ['angles', 'lacks back', ['front', 'top']],
    ['angles', 'repeats an angle', ['front', 'back', 'back']],
  ])('names the field when %s %s', async (field, _condition, value) => {
    const response = await sendDraft(server, await createUser(server), { [field]: value });

    expect(Object.keys(response.json().fields)).toEqual([field]);
  });

  it('counts an emoji sequence as one character of the title', async () => {
    const response = await sendDraft(server, await createUser(server), { title: '👩‍👩‍👧'.repeat(60) });

    expect(response.statusCode).toBe(200);
  });
});

describe('deleteExpiredDrafts', () => {
  it('deletes an uploading build and its files after 7 days', async () => {
    const owner = await createUser(server);
    const draft = await createUploadedBuild(server, owner);
    server.advanceTime(7 * MS_PER_DAY + MS_PER_MINUTE);

    await deleteExpiredDrafts(server.context);

    expect((await fetchBuild(server, owner, draft)).code).toBe('not_found');
    expect(await listMediaKindsAfterCleanup(server)).toEqual([]);
  });

  it.each([
    ['uploading', 6, createDraft],
    ['queued', 8, createQueuedBuild],
  ])('keeps a build that is %s after %i days', async (status, dayCount, createBuild) => {
    const owner = await createUser(server);
    const build = await createBuild(server, owner);
    server.advanceTime(dayCount * MS_PER_DAY);

    await deleteExpiredDrafts(server.context);

    expect((await fetchBuild(server, owner, build)).status).toBe(status);
  });
});
