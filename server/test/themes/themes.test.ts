import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { beforeEach, describe, expect, it } from 'vitest';

import { builds } from '../../src/shared/database/tables/builds.js';
import {
  blockUser,
  createListedBuild,
  createListedBuilds,
  createUsers,
} from '../support/communityFactories.js';
import { fetchJson, getIds } from '../support/responses.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

let viewer;
let firstBuilder;
let secondBuilder;

beforeEach(async () => {
  [viewer, firstBuilder, secondBuilder] = await createUsers(server, 3);
});

describe('GET /themes', () => {
  it('lists all 13 themes when nothing is published', async () => {
    const { items } = await fetchJson(server, viewer, '/themes');

    expect(items).toHaveLength(13);
    expect(items[0]).toEqual({
      slug: 'star-wars',
      name: 'Star Wars',
      buildCount: 0,
      builderCount: 0,
      cover: null,
    });
  });

  it('gives each theme its counts and its newest build as the cover', async () => {
    await createListedBuilds(server, firstBuilder, 2, { theme: 'star-wars' });
    const starWarsBuild = await createListedBuild(server, secondBuilder, { theme: 'star-wars' });
    const technicBuild = await createListedBuild(server, firstBuilder, { theme: 'technic' });

    const { items } = await fetchJson(server, viewer, '/themes');

    expect(items.slice(0, 2)).toMatchObject([
      { buildCount: 3, builderCount: 2, cover: { id: starWarsBuild.id } },
      { buildCount: 1, builderCount: 1, cover: { id: technicBuild.id } },
    ]);
  });
});

describe('GET /themes/:slug', () => {
  it('ranks top builders by their builds in this theme', async () => {
    await createListedBuilds(server, firstBuilder, 1, { theme: 'city' });
    await createListedBuilds(server, firstBuilder, 3, { theme: 'technic' });
    await createListedBuilds(server, secondBuilder, 2, { theme: 'city' });

    const { topBuilders } = await fetchJson(server, viewer, '/themes/city');

    expect(getIds(topBuilders)).toEqual([secondBuilder.id, firstBuilder.id]);
  });

  it('subtracts a builder once who is both blocked and deleted', async () => {
    const visibleBuild = await createListedBuild(server, firstBuilder, { theme: 'city' });
    await createListedBuilds(server, secondBuilder, 2, { theme: 'city' });
    await blockUser(server, viewer, secondBuilder);
    await server.sendRequest(secondBuilder, 'DELETE', '/me');

    expect(await fetchJson(server, viewer, '/themes/city')).toMatchObject({
      buildCount: 1,
      builderCount: 1,
      cover: { id: visibleBuild.id },
    });
  });

  it('returns 400 for an unknown slug', async () => {
    expect((await server.sendRequest(viewer, 'GET', '/themes/pirates')).statusCode).toBe(400);
  });

  it('keeps exact counts while builds move between two themes in both directions at once', async () => {
    const cityBuilds = await createListedBuilds(server, firstBuilder, 4, { theme: 'city' });
    const ideasBuilds = await createListedBuilds(server, secondBuilder, 5, { theme: 'ideas' });

    await Promise.all([
      ...cityBuilds.map(({ id }) =>
        server.sendRequest(firstBuilder, 'PATCH', `/builds/${id}`, { theme: 'ideas' })
      ),
      ...ideasBuilds.map(({ id }) =>
        server.sendRequest(secondBuilder, 'PATCH', `/builds/${id}`, { theme: 'city' })
      ),
    ]);

    expect(await fetchJson(server, viewer, '/themes/city')).toMatchObject({
      buildCount: 5,
      builderCount: 1,
    });
  });

  it('counts what the feed lists after any sequence of changes', async () => {
    const { database } = server.context;
    const change = fc.record({
      buildIndex: fc.nat(3),
      // Null deletes the build.
      values: fc.constantFrom(
        { theme: 'city' },
        { theme: 'ideas' },
        { isPublished: true },
        { isPublished: false },
        { hidden: true },
        { hidden: false },
        null
      ),
    });

    await fc.assert(
      fc.asyncProperty(fc.array(change), async (changes) => {
        await database.delete(builds);
        const buildIds = getIds([
          ...(await createListedBuilds(server, firstBuilder, 2, { theme: 'city' })),
          ...(await createListedBuilds(server, secondBuilder, 2, { theme: 'city' })),
        ]);

        for (const { buildIndex, values } of changes) {
          const statement = values ? database.update(builds).set(values) : database.delete(builds);
          await statement.where(eq(builds.id, buildIds[buildIndex]));
        }

        const { items } = await fetchJson(server, viewer, '/feed', { theme: 'city' });
        expect(await fetchJson(server, viewer, '/themes/city')).toMatchObject({
          buildCount: items.length,
          builderCount: new Set(items.map((build) => build.owner.id)).size,
        });
      }),
      { seed: 5, numRuns: 30 }
    );
  });
});
