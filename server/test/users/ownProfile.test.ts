import { describe, expect, it } from 'vitest';

import {
  createListedBuild,
  createListedBuilds,
  createUsers,
} from '../support/communityFactories.js';
import { createUser } from '../support/factories.js';
import { fetchJson, getIds } from '../support/responses.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

const NO_PROFILE = { handle: null, displayName: null };

function saveProfile(user, overrides = {}) {
  return server.sendRequest(user, 'PUT', '/me/profile', {
    handle: 'mira',
    displayName: 'Mira',
    ...overrides,
  });
}

describe('PUT /me/profile', () => {
  it('opens the feed to a user who completes Profile setup', async () => {
    const user = await createUser(server, NO_PROFILE);

    await saveProfile(user);

    expect((await server.sendRequest(user, 'GET', '/feed')).statusCode).toBe(200);
  });

  it.each([' @Mira_Builds ', '＠Ｍｉｒａ＿Ｂｕｉｌｄｓ'])(
    'stores the handle %j as mira_builds',
    async (handle) => {
      const response = await saveProfile(await createUser(server, NO_PROFILE), { handle });

      expect(response.json().profile.handle).toBe('mira_builds');
    }
  );

  it('gives a handle to exactly one of two concurrent requests', async () => {
    const users = await createUsers(server, 2, NO_PROFILE);

    const responses = await Promise.all(users.map((user) => saveProfile(user)));

    expect(responses.map((response) => response.json().code).sort()).toEqual([
      'handle_taken',
      undefined,
    ]);
  });

  it.each(['admin', '@Admin', '_admin1', 'support', 'brickorbit_help'])(
    'returns handle_reserved for %j',
    async (handle) => {
      const response = await saveProfile(await createUser(server), { handle });

      expect(response.json().code).toBe('handle_reserved');
    }
  );

  it('lets a user keep a handle that became reserved', async () => {
    const user = await createUser(server, { handle: 'staff' });

    const response = await saveProfile(user, { handle: 'staff' });

    expect(response.statusCode).toBe(200);
  });

  it.each([
    ['handle', 'ab'],
    ['handle', 'a'.repeat(21)],
    ['handle', 'mira builds'],
    ['handle', 'míra'],
    ['displayName', '   '],
    ['displayName', 'a'.repeat(41)],
    ['bio', 'a'.repeat(161)],
    ['profileColor', 'black'],
    ['favoriteThemes', ['city', 'technic', 'ideas', 'batman']],
  ])('names the field %s when it is %j', async (field, value) => {
    const response = await saveProfile(await createUser(server), { [field]: value });

    expect(Object.keys(response.json().fields)).toEqual([field]);
  });

  it('saves the colour, banner pattern and favourite themes', async () => {
    const appearance = {
      profileColor: 'teal',
      bannerPattern: 'wall',
      favoriteThemes: ['technic', 'star-wars'],
    };

    const response = await saveProfile(await createUser(server), appearance);

    expect(response.json().profile).toMatchObject(appearance);
  });

  it('keeps the stored value of an omitted field', async () => {
    const user = await createUser(server, { bio: 'Castles', profileColor: 'red' });

    const response = await saveProfile(user);

    expect(response.json().profile).toMatchObject({ bio: 'Castles', profileColor: 'red' });
  });

  it('stores a blank bio as null', async () => {
    const response = await saveProfile(await createUser(server, { bio: 'Castles' }), {
      bio: ' \n',
    });

    expect(response.json().profile.bio).toBeNull();
  });

  it('ignores fields that are not part of a profile', async () => {
    const response = await saveProfile(await createUser(server), { isModerator: true });

    expect(response.json().isModerator).toBe(false);
  });

  it("pins only the user's own published builds", async () => {
    const [user, otherUser] = await createUsers(server, 2);
    const foreignBuild = await createListedBuild(server, otherUser);
    const unpublishedBuild = await createListedBuild(server, user, { isPublished: false });
    const publishedBuild = await createListedBuild(server, user);

    const response = await saveProfile(user, {
      pinnedBuildIds: getIds([foreignBuild, unpublishedBuild, publishedBuild]),
    });

    expect(response.json().profile.pinnedBuildIds).toEqual([publishedBuild.id]);
  });

  it('drops the pin of a deleted build', async () => {
    const user = await createUser(server);
    const [deletedId, keptId] = getIds(await createListedBuilds(server, user, 2));
    await saveProfile(user, { pinnedBuildIds: [deletedId, keptId] });

    await server.sendRequest(user, 'DELETE', `/builds/${deletedId}`);

    expect((await fetchJson(server, user, '/me')).profile.pinnedBuildIds).toEqual([keptId]);
  });
});

describe('GET /handles/availability', () => {
  it.each([
    [' @Mira_Builds ', { handle: 'mira_builds', status: 'available' }],
    ['badminton', { handle: 'badminton', status: 'available' }],
    ['own_handle', { handle: 'own_handle', status: 'available' }],
    ['Tomek', { handle: 'tomek', status: 'taken' }],
    ['admin', { handle: 'admin', status: 'reserved' }],
    ['a-b', { handle: 'a-b', status: 'invalid' }],
  ])('reports %j as %j', async (handle, expected) => {
    const user = await createUser(server, { handle: 'own_handle' });
    await createUser(server, { handle: 'tomek' });

    expect(await fetchJson(server, user, '/handles/availability', { handle })).toEqual(expected);
  });
});
