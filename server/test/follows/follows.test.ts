import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';

import { users } from '../../src/shared/database/tables/users.js';
import {
  blockUser,
  createListedBuild,
  createUsers,
  followUser,
} from '../support/communityFactories.js';
import { createUser } from '../support/factories.js';
import { fetchAllPages, fetchJson, getIds } from '../support/responses.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

let follower;
let followee;

beforeEach(async () => {
  follower = await createUser(server, { handle: 'follower' });
  followee = await createUser(server, { handle: 'followee' });
});

describe('POST /follows', () => {
  it('counts concurrent repeats of a follow once', async () => {
    await Promise.all([1, 2, 3].map(() => followUser(server, follower, followee)));

    expect(await fetchJson(server, follower, '/users/followee')).toMatchObject({
      isFollowing: true,
      followerCount: 1,
      followingCount: 0,
    });
  });

  it("returns 400 for the user's own id", async () => {
    expect((await followUser(server, follower, follower)).statusCode).toBe(400);
  });

  it('returns 404 for an unknown user', async () => {
    expect((await followUser(server, follower, { id: randomUUID() })).statusCode).toBe(404);
  });

  it.each([
    ['a deleted account', { deletedAt: new Date() }],
    ['an account without a profile', { handle: null, displayName: null }],
  ])('returns 404 for %s', async (_description, overrides) => {
    const response = await followUser(server, follower, await createUser(server, overrides));

    expect(response.statusCode).toBe(404);
  });
});

describe('DELETE /follows/:userId', () => {
  it('undoes a follow', async () => {
    await followUser(server, follower, followee);

    await server.sendRequest(follower, 'DELETE', `/follows/${followee.id}`);

    expect(await fetchJson(server, follower, '/users/followee')).toMatchObject({
      isFollowing: false,
      followerCount: 0,
    });
  });

  it('returns 204 when there is no follow', async () => {
    const response = await server.sendRequest(follower, 'DELETE', `/follows/${followee.id}`);

    expect(response.statusCode).toBe(204);
  });
});

describe('follow lists', () => {
  it("gives each row its build count and the viewer's follow state", async () => {
    await createListedBuild(server, followee, { theme: 'city' });
    await createListedBuild(server, followee, { theme: 'ideas' });
    await followUser(server, follower, followee);

    const { items } = await fetchJson(server, follower, '/users/follower/following');

    expect(items).toMatchObject([{ handle: 'followee', buildCount: 2, isFollowing: true }]);
  });

  it('lists each follower once across pages', async () => {
    const followers = await createUsers(server, 23);
    await Promise.all(followers.map((user) => followUser(server, user, followee)));

    const pages = await fetchAllPages(server, follower, '/users/followee/followers');

    expect(pages.flatMap((page) => getIds(page.items)).sort()).toEqual(getIds(followers).sort());
  });

  it.each([
    ['is blocked by the viewer', (user) => blockUser(server, follower, user)],
    ['blocks the viewer', (user) => blockUser(server, user, follower)],
    [
      'shares a mutual block with the viewer',
      (user) => Promise.all([blockUser(server, user, follower), blockUser(server, follower, user)]),
    ],
    ['deleted the account', (user) => server.sendRequest(user, 'DELETE', '/me')],
    ['was purged', (user) => server.context.database.delete(users).where(eq(users.id, user.id))],
  ])('omits from counts and lists a user who %s', async (_description, excludeUser) => {
    const user = await createUser(server);
    await followUser(server, user, followee);
    await followUser(server, followee, user);

    await excludeUser(user);

    expect(await fetchJson(server, follower, '/users/followee')).toMatchObject({
      followerCount: 0,
      followingCount: 0,
    });
    expect((await fetchJson(server, follower, '/users/followee/followers')).items).toEqual([]);
    expect((await fetchJson(server, follower, '/users/followee/following')).items).toEqual([]);
  });
});
