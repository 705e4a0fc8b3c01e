import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, it } from 'vitest';

import { MANY_FOLLOWEES_THRESHOLD } from '../../src/feed/feed.service.js';
import { follows } from '../../src/shared/database/tables/relationships.js';
import { users } from '../../src/shared/database/tables/users.js';
import {
  createListedBuild,
  createListedBuilds,
  createUsers,
  followUser,
} from '../support/communityFactories.js';
import { fetchAllPages, fetchJson, getIds } from '../support/responses.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

let viewer;
let followee;
let otherBuilder;

beforeEach(async () => {
  [viewer, followee, otherBuilder] = await createUsers(server, 3);
  await followUser(server, viewer, followee);
});

async function fetchFeedIds(query = {}) {
  const pages = await fetchAllPages(server, viewer, '/feed', query);
  return pages.flatMap((page) => getIds(page.items));
}

describe('GET /feed', () => {
  it('lists builds newest first across pages', async () => {
    const builds = await createListedBuilds(server, otherBuilder, 45);

    expect(await fetchFeedIds()).toEqual(getIds(builds).reverse());
  });

  it('has no next page after exactly 20 builds', async () => {
    await createListedBuilds(server, otherBuilder, 20);

    expect((await fetchJson(server, viewer, '/feed')).nextCursor).toBeNull();
  });

  it('repeats no build when another is published between two pages', async () => {
    const [oldestBuild] = await createListedBuilds(server, otherBuilder, 21);
    const { nextCursor } = await fetchJson(server, viewer, '/feed');

    await createListedBuild(server, otherBuilder);

    expect(await fetchFeedIds({ cursor: nextCursor })).toEqual([oldestBuild.id]);
  });

  it('does not move a republished build up', async () => {
    const [olderId, newerId] = getIds(await createListedBuilds(server, otherBuilder, 2));
    const path = `/builds/${olderId}/publication`;

    await server.sendRequest(otherBuilder, 'DELETE', path);
    await server.sendRequest(otherBuilder, 'PUT', path, { showPhotos: true, allowExport: true });

    expect(await fetchFeedIds()).toEqual([newerId, olderId]);
  });

  it('lists only the selected theme', async () => {
    const cityBuild = await createListedBuild(server, otherBuilder, { theme: 'city' });
    await createListedBuild(server, otherBuilder, { theme: 'technic' });

    expect(await fetchFeedIds({ theme: 'city' })).toEqual([cityBuild.id]);
  });

  it.each([{ following: 'false' }, { following: '', cursor: '', theme: '' }])(
    "lists everyone's builds for the query %j",
    async (query) => {
      const build = await createListedBuild(server, otherBuilder);

      expect(await fetchFeedIds(query)).toEqual([build.id]);
    }
  );

  it('returns invalid_cursor for a cursor that the server did not issue', async () => {
    const response = await server.sendRequest(viewer, 'GET', '/feed?cursor=abc');

    expect(response.json().code).toBe('invalid_cursor');
  });
});

describe.each([1, MANY_FOLLOWEES_THRESHOLD])('Following with %i more followees', (userCount) => {
  beforeEach(async () => {
    const { database } = server.context;
    const followees = await database
      .insert(users)
      .values(Array.from({ length: userCount }, () => ({ authSubject: randomUUID() })))
      .returning();
    await database
      .insert(follows)
      .values(followees.map(({ id }) => ({ followerId: viewer.id, followeeId: id })));
  });

  it("lists only the followees' builds", async () => {
    const builds = await createListedBuilds(server, followee, 25);
    await createListedBuild(server, otherBuilder);
    await createListedBuild(server, viewer);

    expect(await fetchFeedIds({ following: true })).toEqual(getIds(builds).reverse());
  });

  it('finds builds that are older than 1,100 builds of other builders', async () => {
    const oldBuilds = await createListedBuilds(server, followee, 25);
    await createListedBuilds(server, otherBuilder, 1100);
    const newBuild = await createListedBuild(server, followee);

    expect(await fetchFeedIds({ following: true })).toEqual(
      getIds([...oldBuilds, newBuild]).reverse()
    );
  });

  it('combines with a theme', async () => {
    const cityBuild = await createListedBuild(server, followee, { theme: 'city' });
    await createListedBuilds(server, followee, 25, { theme: 'technic' });

    expect(await fetchFeedIds({ following: true, theme: 'city' })).toEqual([cityBuild.id]);
  });
});
