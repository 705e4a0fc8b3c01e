import { beforeEach, describe, expect, it } from 'vitest';

import {
  createPublishedBuild,
  createQueuedBuild,
  createReadyBuild,
  fetchBuild,
  sendDeleteRequest,
  sendPublishRequest,
  sendUnpublishRequest,
} from '../support/buildFactories.js';
import { createListedBuilds, reportBuild } from '../support/communityFactories.js';
import { findTablesContaining } from '../support/databaseSearch.js';
import { createCollection, createUser } from '../support/factories.js';
import { listMediaKindsAfterCleanup } from '../support/media.js';
import { fetchAllPages, fetchJson, getIds } from '../support/responses.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

let owner;
let otherUser;

beforeEach(async () => {
  owner = await createUser(server);
  otherUser = await createUser(server, { plan: 'master' });
});

describe('GET /builds', () => {
  it("lists only the user's builds, newest first", async () => {
    const older = await createReadyBuild(server, owner, { createdAt: new Date('2026-01-01') });
    const newer = await createReadyBuild(server, owner, { createdAt: new Date('2026-02-01') });
    await createPublishedBuild(server, otherUser);

    const { items } = await fetchJson(server, owner, '/builds');

    expect(getIds(items)).toEqual([newer.id, older.id]);
  });

  it('pages by 30 without repeats when builds share a creation time', async () => {
    await createListedBuilds(server, owner, 31);

    const pages = await fetchAllPages(server, owner, '/builds');

    expect(pages.map(({ items }) => items.length)).toEqual([30, 1]);
    expect(new Set(pages.flatMap(({ items }) => getIds(items))).size).toBe(31);
  });

  it('gives a queued build its progress and its front photo as cover', async () => {
    const build = await createQueuedBuild(server, owner);

    const { items } = await fetchJson(server, owner, '/builds');

    expect(items).toMatchObject([
      { progress: { stage: 'queued' }, coverPhotoUrl: build.photos[0].smallUrl },
    ]);
  });
});

describe('GET /builds/:id', () => {
  it("returns not_found for another user's unpublished build", async () => {
    const build = await createReadyBuild(server, owner);

    expect((await fetchBuild(server, otherUser, build)).code).toBe('not_found');
  });

  it('withholds a private collection from other users', async () => {
    const collection = await createCollection(server, owner);
    const build = await createPublishedBuild(server, owner, { collectionId: collection.id });

    expect(await fetchBuild(server, otherUser, build)).toMatchObject({
      collectionId: null,
      collection: null,
    });
  });

  it('names a public collection to other users', async () => {
    const collection = await createCollection(server, owner, { visibility: 'public' });
    const build = await createPublishedBuild(server, owner, { collectionId: collection.id });

    expect((await fetchBuild(server, otherUser, build)).collection.name).toBe('Shelf');
  });

  it('withholds the photos from other users when showPhotos is off', async () => {
    const build = await createPublishedBuild(server, owner, { showPhotos: false });

    expect(await fetchBuild(server, otherUser, build)).toMatchObject({
      photos: [],
      coverPhotoUrl: null,
    });
  });

  it('returns an unpublished build without its photos to the holder of its link token', async () => {
    const build = await createReadyBuild(server, owner, { linkToken: 'token', showPhotos: true });

    const linkedBuild = await fetchJson(server, otherUser, `/builds/${build.id}`, {
      linkToken: 'token',
    });

    expect(linkedBuild).toMatchObject({ isOwn: false, photos: [], coverPhotoUrl: null });
  });
});

describe('PATCH /builds/:id', () => {
  it.each([
    [
      'keeps omitted fields',
      { title: 'Boat' },
      { title: 'Boat', description: 'Red', pieceCount: 9 },
    ],
    ['clears a field that is null', { pieceCount: null }, { pieceCount: null }],
    ['clears a blank description', { description: '  ' }, { description: null }],
    ['accepts an empty object', {}, { title: 'Small Cottage' }],
    ['ignores fields that are not details', { isPublished: true }, { isPublished: false }],
  ])('%s', async (_behavior, changes, expectedBuild) => {
    const build = await createReadyBuild(server, owner, { description: 'Red', pieceCount: 9 });

    const response = await server.sendRequest(owner, 'PATCH', `/builds/${build.id}`, changes);

    expect(response.json()).toMatchObject(expectedBuild);
  });
});

describe("routes that change another user's published build", () => {
  it.each([
    ['PATCH', '', { title: 'Boat' }],
    ['DELETE', '', undefined],
    ['PUT', '/publication', { showPhotos: true, allowExport: true }],
    ['DELETE', '/publication', undefined],
    ['PUT', '/size', { axis: 'width', centimeters: 10 }],
    ['POST', '/jobs', undefined],
    ['POST', '/retry', undefined],
  ])('%s /builds/:id%s returns 404', async (method, suffix, body) => {
    const build = await createPublishedBuild(server, owner);

    const response = await server.sendRequest(
      otherUser,
      method,
      `/builds/${build.id}${suffix}`,
      body
    );

    expect(response.statusCode).toBe(404);
  });
});

describe('POST /builds/move', () => {
  it("moves the user's builds and ignores those of others", async () => {
    const collection = await createCollection(server, owner);
    const ownBuild = await createReadyBuild(server, owner);
    const otherBuild = await createReadyBuild(server, otherUser);

    await server.sendRequest(owner, 'POST', '/builds/move', {
      buildIds: [ownBuild.id, otherBuild.id],
      collectionId: collection.id,
    });

    expect((await fetchBuild(server, owner, ownBuild)).collectionId).toBe(collection.id);
    expect((await fetchBuild(server, otherUser, otherBuild)).collectionId).toBeNull();
  });

  it("returns collection_not_found for another user's collection", async () => {
    const collection = await createCollection(server, otherUser, { visibility: 'public' });
    const build = await createReadyBuild(server, owner);

    const response = await server.sendRequest(owner, 'POST', '/builds/move', {
      buildIds: [build.id],
      collectionId: collection.id,
    });

    expect(response.json().code).toBe('collection_not_found');
  });
});

describe('build deletion', () => {
  it('leaves no file and no row of a reported build', async () => {
    const build = await createPublishedBuild(server, owner);
    await reportBuild(server, otherUser, build);

    await sendDeleteRequest(server, owner, build);

    expect(await listMediaKindsAfterCleanup(server)).toEqual([]);
    expect(await findTablesContaining(server, [build.id])).toEqual([]);
  });

  it("deletes the user's builds of a selection and ignores those of others", async () => {
    const ownBuild = await createReadyBuild(server, owner);
    const otherBuild = await createQueuedBuild(server, otherUser);

    await server.sendRequest(owner, 'POST', '/builds/delete', {
      buildIds: [ownBuild.id, otherBuild.id],
    });

    expect((await fetchBuild(server, owner, ownBuild)).code).toBe('not_found');
    expect((await fetchBuild(server, otherUser, otherBuild)).progress.stage).toBe('queued');
  });
});

describe('publication', () => {
  it('returns build_not_ready for a queued build', async () => {
    const build = await createQueuedBuild(server, owner);

    const response = await sendPublishRequest(server, owner, build);

    expect(response.json().code).toBe('build_not_ready');
  });

  it('keeps the first publication time when a build is republished', async () => {
    const build = await createPublishedBuild(server, owner, {
      publishedAt: new Date('2026-03-01'),
    });
    await sendUnpublishRequest(server, owner, build);

    const response = await sendPublishRequest(server, owner, build);

    expect(response.json()).toMatchObject({
      isPublished: true,
      publishedAt: '2026-03-01T00:00:00.000Z',
    });
  });

  it('keeps a hidden build hidden when it is republished', async () => {
    const build = await createReadyBuild(server, owner, { hidden: true });

    await sendPublishRequest(server, owner, build);

    expect((await fetchBuild(server, otherUser, build)).code).toBe('not_found');
  });

  it("stores the switches as the user's defaults", async () => {
    const build = await createReadyBuild(server, owner);

    await sendPublishRequest(server, owner, build, { showPhotos: false });

    expect((await fetchJson(server, owner, '/me')).publishDefaults).toEqual({
      showPhotos: false,
      allowExport: true,
    });
  });
});
