import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, it } from 'vitest';

import { follows } from '../../src/shared/database/tables/relationships.js';
import { blockUser, createUsers, followUser } from '../support/communityFactories.js';
import { fetchJson, getIds } from '../support/responses.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

let blocker;
let blocked;

beforeEach(async () => {
  [blocker, blocked] = await createUsers(server, 2);
});

async function getProfileStatus(viewer, user) {
  return (await server.sendRequest(viewer, 'GET', `/users/${user.handle}`)).statusCode;
}

describe('POST /blocks', () => {
  it('hides each profile from the other user', async () => {
    await blockUser(server, blocker, blocked);

    expect(await getProfileStatus(blocker, blocked)).toBe(404);
    expect(await getProfileStatus(blocked, blocker)).toBe(404);
  });

  it('ends the follows in both directions', async () => {
    await followUser(server, blocker, blocked);
    await followUser(server, blocked, blocker);

    await blockUser(server, blocker, blocked);

    expect(await server.context.database.$count(follows)).toBe(0);
  });

  it('answers a later follow with 404', async () => {
    await blockUser(server, blocker, blocked);

    expect((await followUser(server, blocked, blocker)).statusCode).toBe(404);
  });

  it('leaves no follow that was requested at the same time', async () => {
    for (const user of await createUsers(server, 10)) {
      await Promise.all([blockUser(server, blocker, user), followUser(server, user, blocker)]);
    }

    expect(await server.context.database.$count(follows)).toBe(0);
  });

  it('returns 204 for a repeated block', async () => {
    await blockUser(server, blocker, blocked);

    expect((await blockUser(server, blocker, blocked)).statusCode).toBe(204);
  });

  it("returns 400 for the user's own id", async () => {
    expect((await blockUser(server, blocker, blocker)).statusCode).toBe(400);
  });

  it('returns 404 for an unknown user', async () => {
    expect((await blockUser(server, blocker, { id: randomUUID() })).statusCode).toBe(404);
  });
});

describe('GET /blocks', () => {
  it('lists a block to the blocker only', async () => {
    await blockUser(server, blocker, blocked);

    expect(getIds((await fetchJson(server, blocker, '/blocks')).items)).toEqual([blocked.id]);
    expect((await fetchJson(server, blocked, '/blocks')).items).toEqual([]);
  });
});

describe('DELETE /blocks/:userId', () => {
  it('makes the profile visible again', async () => {
    await blockUser(server, blocker, blocked);

    await server.sendRequest(blocker, 'DELETE', `/blocks/${blocked.id}`);

    expect(await getProfileStatus(blocked, blocker)).toBe(200);
  });

  it('does not let the blocked user remove the block', async () => {
    await blockUser(server, blocker, blocked);

    await server.sendRequest(blocked, 'DELETE', `/blocks/${blocker.id}`);

    expect(await getProfileStatus(blocked, blocker)).toBe(404);
  });
});
