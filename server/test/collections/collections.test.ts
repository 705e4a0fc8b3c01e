import { beforeEach, describe, expect, it } from 'vitest';

import {
  createDraft,
  createPublishedBuild,
  createReadyBuild,
  fetchBuild,
} from '../support/buildFactories.js';
import { blockUser } from '../support/communityFactories.js';
import { createCollection, createUser } from '../support/factories.js';
import { fetchJson, getIds } from '../support/responses.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

let owner;
let viewer;

beforeEach(async () => {
  owner = await createUser(server);
  viewer = await createUser(server);
});

describe('own collections', () => {
  it('creates a private collection by default', async () => {
    const response = await server.sendRequest(owner, 'POST', '/collections', { name: ' Castles ' });

    expect(response.json()).toMatchObject({
      name: 'Castles',
      visibility: 'private',
      buildCount: 0,
      covers: [],
    });
  });

  it.each([0, 41])('refuses a name of %i characters', async (length) => {
    const response = await server.sendRequest(owner, 'POST', '/collections', {
      name: 'x'.repeat(length),
    });

    expect(response.json().fields).toEqual({ name: 'must have 1 to 40 characters' });
  });

  it('refuses the 101st collection', async () => {
    await Promise.all(Array.from({ length: 100 }, () => createCollection(server, owner)));

    const response = await server.sendRequest(owner, 'POST', '/collections', { name: 'Castles' });

    expect(response.json().code).toBe('collection_limit_reached');
  });

  it('counts every build and takes the three newest with a thumbnail as covers', async () => {
    const { id: collectionId } = await createCollection(server, owner);
    for (const [month, theme] of ['city', 'ideas', 'technic', 'friends'].entries()) {
      await createReadyBuild(server, owner, {
        collectionId,
        theme,
        createdAt: new Date(2026, month),
      });
    }
    await createDraft(server, owner, { collectionId });

    const { items } = await fetchJson(server, owner, '/collections');

    expect(items).toMatchObject([
      { buildCount: 5, covers: [{ theme: 'friends' }, { theme: 'technic' }, { theme: 'ideas' }] },
    ]);
  });

  it('keeps the name when only the visibility changes', async () => {
    const { id } = await createCollection(server, owner);

    const response = await server.sendRequest(owner, 'PATCH', `/collections/${id}`, {
      visibility: 'public',
    });

    expect(response.json()).toMatchObject({ name: 'Shelf', visibility: 'public' });
  });

  it('moves the builds of a deleted collection to Unsorted', async () => {
    const { id } = await createCollection(server, owner);
    const build = await createReadyBuild(server, owner, { collectionId: id });

    await server.sendRequest(owner, 'DELETE', `/collections/${id}`);

    expect(await fetchBuild(server, owner, build)).toMatchObject({
      status: 'ready',
      collectionId: null,
    });
  });

  it('gives the owner a private collection without a share URL', async () => {
    const { id } = await createCollection(server, owner);

    expect(await fetchJson(server, owner, `/collections/${id}`)).toMatchObject({
      isOwn: true,
      shareUrl: null,
    });
  });
});

describe("another user's collections", () => {
  it.each([
    ['GET', '', 'private', undefined],
    ['GET', '/builds', 'private', undefined],
    ['PATCH', '', 'public', { name: 'Castles' }],
    ['DELETE', '', 'public', undefined],
  ])(
    '%s /collections/:id%s returns 404 for a %s collection',
    async (method, suffix, visibility, body) => {
      const { id } = await createCollection(server, owner, { visibility });

      const response = await server.sendRequest(
        viewer,
        method,
        `/collections/${id}${suffix}`,
        body
      );

      expect(response.statusCode).toBe(404);
    }
  );

  it('returns 404 for a public collection when its owner blocks the viewer', async () => {
    const { id } = await createCollection(server, owner, { visibility: 'public' });
    await blockUser(server, owner, viewer);

    const response = await server.sendRequest(viewer, 'GET', `/collections/${id}`);

    expect(response.statusCode).toBe(404);
  });

  it('omits a private collection from the profile although it has a published build', async () => {
    const { id: collectionId } = await createCollection(server, owner);
    await createPublishedBuild(server, owner, { collectionId });

    expect(await fetchJson(server, viewer, `/users/${owner.handle}/collections`)).toEqual({
      items: [],
    });
  });

  describe('with a published, an unpublished and a hidden build', () => {
    let collectionId;
    let publishedBuild;

    beforeEach(async () => {
      collectionId = (await createCollection(server, owner, { visibility: 'public' })).id;
      publishedBuild = await createPublishedBuild(server, owner, { collectionId });
      await createReadyBuild(server, owner, { collectionId });
      await createPublishedBuild(server, owner, { collectionId, hidden: true });
    });

    it('lists only the published build', async () => {
      const { items } = await fetchJson(server, viewer, `/collections/${collectionId}/builds`);

      expect(getIds(items)).toEqual([publishedBuild.id]);
    });

    it('summarizes only the published build in the collection', async () => {
      const collection = await fetchJson(server, viewer, `/collections/${collectionId}`);

      expect(collection).toMatchObject({ buildCount: 1, covers: [{ buildId: publishedBuild.id }] });
    });

    it('summarizes only the published build on the profile', async () => {
      const { items } = await fetchJson(server, viewer, `/users/${owner.handle}/collections`);

      expect(items).toMatchObject([{ buildCount: 1, covers: [{ buildId: publishedBuild.id }] }]);
    });
  });
});
