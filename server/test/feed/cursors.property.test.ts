import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { builds } from '../../src/shared/database/tables/builds.js';
import { decodeCursor, encodeCursor } from '../../src/shared/http/pagination.js';
import { createListedBuilds, createUsers, followUser } from '../support/communityFactories.js';
import { fetchAllPages, getIds } from '../support/responses.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

describe('cursors', () => {
  it('decodes to the encoded position', () => {
    const time = fc.date({ min: new Date(0), max: new Date('2200-01-01'), noInvalidDate: true });

    fc.assert(
      fc.property(fc.record({ time, id: fc.uuid({ version: 4 }) }), (position) => {
        expect(decodeCursor(encodeCursor(position))).toEqual(position);
      }),
      { seed: 1 }
    );
  });

  it.each([
    ['/feed', {}],
    ['/feed', { following: true }],
    ['/search', { q: 'cottage' }],
    ['/users/:handle/builds', {}],
  ])('pages %s %j by time, then id, however many builds share a time', async (route, query) => {
    const [owner, viewer] = await createUsers(server, 2);
    await followUser(server, viewer, owner);
    const buildCountsPerTime = fc.array(fc.integer({ min: 1, max: 25 }), {
      minLength: 1,
      maxLength: 4,
    });

    await fc.assert(
      fc.asyncProperty(buildCountsPerTime, async (buildCounts) => {
        await server.context.database.delete(builds);
        const ascendingIds = [];
        for (const [epochMs, buildCount] of buildCounts.entries()) {
          const rows = await createListedBuilds(server, owner, buildCount, {
            publishedAt: new Date(epochMs),
          });
          ascendingIds.push(...getIds(rows).sort());
        }

        const pages = await fetchAllPages(
          server,
          viewer,
          route.replace(':handle', owner.handle),
          query
        );

        expect(pages.flatMap((page) => getIds(page.items ?? page.builds))).toEqual(
          ascendingIds.reverse()
        );
      }),
      { seed: 2, numRuns: 8 }
    );
  });
});
