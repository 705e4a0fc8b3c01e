import { beforeEach, describe, expect, it } from 'vitest';

import {
  blockUser,
  createListedBuild,
  createListedBuilds,
  createUsers,
  reportBuild,
} from '../support/communityFactories.js';
import { createUser } from '../support/factories.js';
import { fetchAllPages, fetchJson, getIds } from '../support/responses.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

let owner;
let reporter;
let moderator;
let build;

beforeEach(async () => {
  [owner, reporter] = await createUsers(server, 2);
  moderator = await createUser(server, { isModerator: true });
  build = await createListedBuild(server, owner);
});

function fetchQueue(status = 'open') {
  return fetchJson(server, moderator, '/moderation/reports', { status });
}

function sendAction(action, buildId = build.id) {
  return server.sendRequest(moderator, 'POST', `/moderation/builds/${buildId}/${action}`);
}

async function fetchFeedIds() {
  return getIds((await fetchJson(server, reporter, '/feed')).items);
}

describe('POST /reports', () => {
  it('keeps one open report per user, with the latest reason', async () => {
    await reportBuild(server, reporter, build, { reason: 'spam' });

    await reportBuild(server, reporter, build, { reason: 'other' });

    expect((await fetchQueue()).items).toMatchObject([{ reportCount: 1, reasons: ['other'] }]);
  });

  it('accepts a new report after the previous one was dismissed', async () => {
    await reportBuild(server, reporter, build);
    await sendAction('dismiss');

    await reportBuild(server, reporter, build);

    expect((await fetchQueue()).items).toMatchObject([{ reportCount: 1 }]);
  });

  it("returns 400 for the user's own build", async () => {
    expect((await reportBuild(server, owner, build)).statusCode).toBe(400);
  });
});

describe('moderator routes', () => {
  it.each([
    ['GET', '/moderation/reports'],
    ['POST', '/moderation/builds/:id/hide'],
    ['POST', '/moderation/builds/:id/unhide'],
    ['POST', '/moderation/builds/:id/dismiss'],
  ])('answers %s %s with 403 for other users', async (method, route) => {
    const response = await server.sendRequest(owner, method, route.replace(':id', build.id));

    expect(response.statusCode).toBe(403);
  });
});

describe('GET /moderation/reports', () => {
  it('groups the reports of one build', async () => {
    server.currentTime = new Date('2026-05-01T10:00:00Z');
    await reportBuild(server, reporter, build, { reason: 'spam' });
    server.currentTime = new Date('2026-05-02T10:00:00Z');
    await reportBuild(server, moderator, build, { reason: 'inappropriate' });

    expect(await fetchQueue()).toMatchObject({
      openCount: 1,
      items: [
        {
          build: { id: build.id },
          reportCount: 2,
          reasons: ['inappropriate', 'spam'],
          lastReportedAt: '2026-05-02T10:00:00.000Z',
        },
      ],
    });
  });

  it('lists the most recently reported build first across pages', async () => {
    const builds = await createListedBuilds(server, owner, 22);
    for (const reportedBuild of builds.toReversed()) {
      server.advanceTime(1000);
      await reportBuild(server, reporter, reportedBuild);
    }

    const pages = await fetchAllPages(server, moderator, '/moderation/reports');

    expect(pages.flatMap((page) => page.items.map((item) => item.build.id))).toEqual(
      getIds(builds)
    );
  });

  it('omits the builds of a deleted account', async () => {
    await reportBuild(server, reporter, build);

    await server.sendRequest(owner, 'DELETE', '/me');

    expect(await fetchQueue()).toEqual({ items: [], nextCursor: null, openCount: 0 });
  });

  it('lists a build that was hidden without a report', async () => {
    await sendAction('hide');

    expect((await fetchQueue('hidden')).items).toMatchObject([
      { build: { id: build.id }, reportCount: 0, reasons: [], lastReportedAt: null },
    ]);
  });
});

describe('actions on a reported build', () => {
  beforeEach(async () => {
    await reportBuild(server, reporter, build);
  });

  it('removes a hidden build from the feed', async () => {
    await sendAction('hide');

    expect(await fetchFeedIds()).toEqual([]);
  });

  it("marks a hidden build on its owner's profile", async () => {
    await sendAction('hide');

    const { items } = await fetchJson(server, owner, `/users/${owner.handle}/builds`);
    expect(items).toMatchObject([{ id: build.id, hidden: true }]);
  });

  it('closes every open report when the build is hidden', async () => {
    await reportBuild(server, await createUser(server), build);

    await sendAction('hide');

    expect(await fetchQueue('hidden')).toMatchObject({ openCount: 0, items: [{ reportCount: 2 }] });
  });

  it('keeps a build hidden when its owner republishes it', async () => {
    await sendAction('hide');
    const path = `/builds/${build.id}/publication`;

    await server.sendRequest(owner, 'DELETE', path);
    await server.sendRequest(owner, 'PUT', path, { showPhotos: true, allowExport: true });

    expect(await fetchFeedIds()).toEqual([]);
  });

  it('hides a build whose owner blocks the moderator', async () => {
    await blockUser(server, owner, moderator);

    await sendAction('hide');

    expect(await fetchFeedIds()).toEqual([]);
  });

  it('returns an unhidden build to the feed', async () => {
    await sendAction('hide');

    await sendAction('unhide');

    expect(await fetchFeedIds()).toEqual([build.id]);
  });

  it('leaves a dismissed build in the feed and out of the queue', async () => {
    await sendAction('dismiss');

    expect(await fetchFeedIds()).toEqual([build.id]);
    expect((await fetchQueue()).items).toEqual([]);
  });

  it('returns 404 for hiding a private build that nobody reported', async () => {
    const privateBuild = await createListedBuild(server, owner, { isPublished: false });

    expect((await sendAction('hide', privateBuild.id)).statusCode).toBe(404);
  });
});
