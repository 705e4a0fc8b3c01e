import { beforeEach, describe, expect, it } from 'vitest';

import { blockUser, createUsers } from '../support/communityFactories.js';
import { createUser } from '../support/factories.js';
import { fetchAllPages, getIds } from '../support/responses.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

let viewer;
let builder;

beforeEach(async () => {
  viewer = await createUser(server, { handle: 'viewer' });
  builder = await createUser(server, { handle: 'mira_builds', displayName: 'Zoë Okafor' });
});

async function searchBuilderIds(q, query = {}) {
  const pages = await fetchAllPages(server, viewer, '/search', { q, type: 'builders', ...query });
  return pages.flatMap((page) => getIds(page.builders));
}

describe('GET /search?type=builders', () => {
  it.each(['m', '@Mira_B', 'mira_builds', 'builds', 'zoe oka'])(
    'finds a builder with %j',
    async (text) => {
      expect(await searchBuilderIds(text)).toEqual([builder.id]);
    }
  );

  it.each(['ira', 'm_ra', '_', '%', ''])('finds nobody with %j', async (text) => {
    expect(await searchBuilderIds(text)).toEqual([]);
  });

  it('finds a display name without its hyphen and apostrophe', async () => {
    const { id } = await createUser(server, { displayName: 'Anne-Marie O’Brien' });

    expect(await searchBuilderIds('annemarie obrien')).toEqual([id]);
  });

  it('ignores the theme chip', async () => {
    expect(await searchBuilderIds('mira', { theme: 'technic' })).toEqual([builder.id]);
  });

  it('lists an exact handle first and only once', async () => {
    const newerBuilders = await createUsers(server, 25, { displayName: 'Fan of mira_builds' });

    const [firstId, ...otherIds] = await searchBuilderIds('@mira_builds');

    expect(firstId).toBe(builder.id);
    expect(otherIds.sort()).toEqual(getIds(newerBuilders).sort());
  });

  it('follows a changed profile', async () => {
    await server.sendRequest(builder, 'PUT', '/me/profile', {
      handle: 'studio',
      displayName: 'Ines',
    });

    expect(await searchBuilderIds('stu ines')).toEqual([builder.id]);
    expect(await searchBuilderIds('mira')).toEqual([]);
  });

  it('omits a builder who blocks the viewer', async () => {
    await blockUser(server, builder, viewer);

    expect(await searchBuilderIds('mira_builds')).toEqual([]);
  });

  it('omits a deleted account', async () => {
    await server.sendRequest(builder, 'DELETE', '/me');

    expect(await searchBuilderIds('mira_builds')).toEqual([]);
  });
});
