import { describe, expect, it } from 'vitest';

import { reports } from '../../src/shared/database/tables/reports.js';
import {
  createDraft,
  createPublishedBuild,
  createReadyBuild,
  fetchBuild,
} from '../support/buildFactories.js';
import { createUser } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

function requestLink(user, build, query = '') {
  return server.sendRequest(user, 'POST', `/builds/${build.id}/share-link${query}`);
}

function revokeLink(user, build) {
  return server.sendRequest(user, 'DELETE', `/builds/${build.id}/share-link`);
}

async function createLinkedBuild(overrides = {}) {
  const owner = await createUser(server);
  return {
    owner,
    build: await createReadyBuild(server, owner, { linkToken: 'token1', ...overrides }),
  };
}

describe('POST /builds/:id/share-link', () => {
  it('returns the public link of a published build to any user', async () => {
    const build = await createPublishedBuild(server, await createUser(server));

    const response = await requestLink(await createUser(server), build);

    expect(response.json()).toEqual({
      url: `http://localhost:3000/b/${build.id}`,
      isUnlisted: false,
      canRevoke: false,
    });
  });

  it('gives the owner of an unpublished build an unlisted link without publishing it', async () => {
    const owner = await createUser(server);
    const build = await createReadyBuild(server, owner);

    const response = await requestLink(owner, build);

    expect(response.json()).toEqual({
      url: expect.stringMatching(/^http:\/\/localhost:3000\/s\/[\da-f]{32}$/),
      isUnlisted: true,
      canRevoke: true,
    });
    expect((await fetchBuild(server, owner, build)).isPublished).toBe(false);
  });

  it('returns one link to concurrent requests', async () => {
    const owner = await createUser(server);
    const build = await createReadyBuild(server, owner);

    const responses = await Promise.all([1, 2, 3, 4].map(() => requestLink(owner, build)));

    expect([...new Set(responses.map((response) => response.json().url))]).toEqual([
      expect.stringContaining('/s/'),
    ]);
  });

  it('lets a link holder forward the link but not revoke it', async () => {
    const { build } = await createLinkedBuild();

    const response = await requestLink(await createUser(server), build, '?linkToken=token1');

    expect(response.json()).toEqual({
      url: 'http://localhost:3000/s/token1',
      isUnlisted: true,
      canRevoke: false,
    });
  });

  it("returns 404 for another user's unpublished build", async () => {
    const { build } = await createLinkedBuild();

    expect((await requestLink(await createUser(server), build)).statusCode).toBe(404);
  });

  it('returns 404 to a moderator who can view the reported build but does not hold its link', async () => {
    const { build } = await createLinkedBuild();
    const moderator = await createUser(server, { isModerator: true });
    await server.context.database
      .insert(reports)
      .values({ buildId: build.id, reporterId: moderator.id, reason: 'spam' });

    expect((await requestLink(moderator, build)).statusCode).toBe(404);
  });

  it('returns build_not_ready for a build without a model', async () => {
    const owner = await createUser(server);

    const response = await requestLink(owner, await createDraft(server, owner));

    expect(response.json().code).toBe('build_not_ready');
  });

  it('returns build_hidden for a hidden build', async () => {
    const { owner, build } = await createLinkedBuild({ hidden: true });

    expect((await requestLink(owner, build)).json().code).toBe('build_hidden');
  });
});

describe('DELETE /builds/:id/share-link', () => {
  it('keeps the revoked link invalid after a new link is created', async () => {
    const { owner, build } = await createLinkedBuild();

    await revokeLink(owner, build);
    await requestLink(owner, build);

    const response = await server.sendRequest(
      await createUser(server),
      'GET',
      '/share-links/token1'
    );
    expect(response.statusCode).toBe(404);
  });

  it('returns 404 to a user who does not own the build', async () => {
    const { build } = await createLinkedBuild();

    expect((await revokeLink(await createUser(server), build)).statusCode).toBe(404);
  });
});

describe('GET /share-links/:token', () => {
  it('returns the build without its source photos', async () => {
    const { build } = await createLinkedBuild({ showPhotos: true });

    const response = await server.sendRequest(
      await createUser(server),
      'GET',
      '/share-links/token1'
    );

    expect(response.json()).toMatchObject({ id: build.id, photos: [], coverPhotoUrl: null });
  });

  it.each(['unknown', '%00'])('returns 404 for the token %s', async (token) => {
    const response = await server.sendRequest(
      await createUser(server),
      'GET',
      `/share-links/${token}`
    );

    expect(response.statusCode).toBe(404);
  });
});
