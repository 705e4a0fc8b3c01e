import { beforeEach, describe, expect, it } from 'vitest';

import {
  blockUser,
  createListedBuild,
  createListedBuilds,
  createUsers,
  followUser,
} from '../support/communityFactories.js';
import { createCollection, createUser } from '../support/factories.js';
import { fetchJson, getIds } from '../support/responses.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

let owner;
let viewer;

beforeEach(async () => {
  owner = await createUser(server, { handle: 'mira', displayName: 'Mira', plan: 'master' });
  viewer = await createUser(server);
});

describe('GET /users/:handle', () => {
  it('returns the public fields only', async () => {
    await createListedBuild(server, owner, { theme: 'technic' });
    await createListedBuilds(server, owner, 2, { theme: 'city' });

    expect(await fetchJson(server, viewer, '/users/mira')).toEqual({
      id: owner.id,
      handle: 'mira',
      displayName: 'Mira',
      avatarUrl: null,
      badge: 'master',
      profileColor: 'violet',
      bio: null,
      bannerPattern: 'dots',
      favoriteThemes: [],
      pinnedBuilds: [],
      buildCount: 3,
      followerCount: 0,
      followingCount: 0,
      themes: ['city', 'technic'],
      isFollowing: false,
      isOwn: false,
      shareUrl: 'http://localhost:3000/u/mira',
    });
  });

  it('finds a handle written with @ and capitals', async () => {
    expect((await fetchJson(server, viewer, '/users/@Mira')).id).toBe(owner.id);
  });

  it.each(['nobody', 'x', 'mi%00ra'])('returns 404 for the handle %s', async (handle) => {
    expect((await server.sendRequest(viewer, 'GET', `/users/${handle}`)).statusCode).toBe(404);
  });

  it('removes the Master badge when the plan expires', async () => {
    server.currentTime = owner.planExpiresAt;

    expect((await fetchJson(server, viewer, '/users/mira')).badge).toBe('none');
  });

  it('lists pinned builds in the saved order', async () => {
    const [firstId, secondId, thirdId] = getIds(await createListedBuilds(server, owner, 3));
    const pinnedBuildIds = [secondId, thirdId, firstId];

    await server.sendRequest(owner, 'PUT', '/me/profile', {
      handle: 'mira',
      displayName: 'Mira',
      pinnedBuildIds,
    });

    expect(getIds((await fetchJson(server, viewer, '/users/mira')).pinnedBuilds)).toEqual(
      pinnedBuildIds
    );
  });
});

describe('GET /users/:handle/builds', () => {
  it("lists only this builder's builds of the selected theme", async () => {
    const cityBuild = await createListedBuild(server, owner, { theme: 'city' });
    await createListedBuild(server, owner, { theme: 'technic' });
    await createListedBuild(server, viewer, { theme: 'city' });

    const page = await fetchJson(server, viewer, '/users/mira/builds', { theme: 'city' });

    expect(getIds(page.items)).toEqual([cityBuild.id]);
  });
});

describe('a published build in a private collection', () => {
  it('is in the feed while its collection is absent from the profile', async () => {
    const collection = await createCollection(server, owner, { visibility: 'private' });
    const build = await createListedBuild(server, owner, { collectionId: collection.id });

    expect(getIds((await fetchJson(server, viewer, '/feed')).items)).toEqual([build.id]);
    expect((await fetchJson(server, viewer, '/users/mira/collections')).items).toEqual([]);
  });
});

describe('GET /builders/suggested', () => {
  it('ranks builders with published builds by their followers', async () => {
    const [popularBuilder, follower] = await createUsers(server, 2);
    await createListedBuild(server, popularBuilder);
    await createListedBuilds(server, owner, 2);
    await followUser(server, follower, popularBuilder);

    const { items } = await fetchJson(server, viewer, '/builders/suggested');

    expect(getIds(items)).toEqual([popularBuilder.id, owner.id]);
  });

  it('omits the viewer, followees and blocked builders', async () => {
    const blockedBuilder = await createUser(server);
    for (const builder of [viewer, owner, blockedBuilder]) await createListedBuild(server, builder);
    await followUser(server, viewer, owner);
    await blockUser(server, viewer, blockedBuilder);

    expect((await fetchJson(server, viewer, '/builders/suggested')).items).toEqual([]);
  });
});
