import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it, vi } from 'vitest';

import { deleteUnreferencedMedia, storeMedia } from '../../src/media/media.service.js';
import { builds } from '../../src/shared/database/tables/builds.js';
import { unreferencedMedia } from '../../src/shared/database/tables/media.js';
import { MS_PER_DAY, MS_PER_MINUTE } from '../../src/shared/time.js';
import { saveAvatar } from '../../src/users/avatars.service.js';
import {
  createPublishedBuild,
  fetchBuild,
  PHOTOS_BY_ANGLE,
  sendDeleteRequest,
  sendPublishRequest,
  sendUnpublishRequest,
} from '../support/buildFactories.js';
import { blockUser } from '../support/communityFactories.js';
import { createUser } from '../support/factories.js';
import { requestMedia } from '../support/media.js';
import { fetchJson } from '../support/responses.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

let owner;
let viewer;
let build;

beforeEach(async () => {
  server.currentTime = new Date('2027-01-15T08:00:00Z');
  owner = await createUser(server);
  viewer = await createUser(server);
  build = await fetchBuild(
    server,
    viewer,
    await createPublishedBuild(server, owner, { linkToken: 'token' })
  );
});

function updateBuildRow(changes) {
  return server.context.database.update(builds).set(changes).where(eq(builds.id, build.id));
}

describe('GET /media/*', () => {
  it('serves a file without a token, to other origins, and to no shared cache', async () => {
    const response = await requestMedia(server, build.modelUrl);

    expect(response.headers).toMatchObject({
      'content-type': 'model/gltf-binary',
      'content-length': String(response.rawPayload.length),
      'cache-control': 'private, no-cache',
      'cross-origin-resource-policy': 'cross-origin',
    });
  });

  it('serves a byte range', async () => {
    const response = await requestMedia(server, build.modelUrl, { range: 'bytes=1-3' });

    expect(response).toMatchObject({ statusCode: 206, body: 'lTF' });
    expect(response.headers['content-range']).toMatch(/^bytes 1-3\/\d+$/);
  });

  it.each([
    [416, 'bytes=99999999-'],
    [200, 'bytes=0-1,10-11'],
    [200, 'malformed'],
  ])('returns %i for the range %s', async (expectedStatus, range) => {
    const response = await requestMedia(server, build.modelUrl, { range });

    expect(response.statusCode).toBe(expectedStatus);
  });

  it.each([
    [304, true],
    [404, false],
  ])('returns %i for a cached copy when isPublished is %s', async (expectedStatus, isPublished) => {
    const { etag } = (await requestMedia(server, build.modelUrl)).headers;
    await updateBuildRow({ isPublished });

    const response = await requestMedia(server, build.modelUrl, { 'if-none-match': etag });

    expect(response.statusCode).toBe(expectedStatus);
  });
});

describe('a media URL', () => {
  it('stays the same throughout a UTC day', async () => {
    server.currentTime = new Date('2027-01-15T23:00:00Z');

    expect((await fetchBuild(server, viewer, build)).modelUrl).toBe(build.modelUrl);
  });

  it.each(['thumbnailUrl', 'smallThumbnailUrl'])('returns 200 for %s', async (fieldName) => {
    expect((await requestMedia(server, build[fieldName])).statusCode).toBe(200);
  });

  it("returns 404 for a thumbnail with the grant of another build's thumbnail", async () => {
    const otherBuild = await fetchBuild(server, viewer, await createPublishedBuild(server, owner));
    const url = build.thumbnailUrl.split('?')[0] + new URL(otherBuild.thumbnailUrl).search;

    expect((await requestMedia(server, url)).statusCode).toBe(404);
  });

  it.each([
    ['has no grant', () => build.modelUrl.split('?')[0]],
    [
      "has another file's grant",
      () => build.modelUrl.split('?')[0] + new URL(build.thumbnailUrl).search,
    ],
    ['names another viewer', () => build.modelUrl.replace(viewer.id, owner.id)],
    ['is truncated', () => build.modelUrl.slice(0, -1)],
  ])('returns 404 when it %s', async (_condition, createUrl) => {
    const response = await requestMedia(server, createUrl());

    expect(response.statusCode).toBe(404);
  });

  it.each([
    [200, '7 days pass', () => server.advanceTime(7 * MS_PER_DAY)],
    [404, '8 days pass', () => server.advanceTime(8 * MS_PER_DAY)],
    [404, 'the build is unpublished', () => sendUnpublishRequest(server, owner, build)],
    [404, 'the build is hidden', () => updateBuildRow({ hidden: true })],
    [404, 'the build is deleted', () => sendDeleteRequest(server, owner, build)],
    [404, 'the owner blocks the viewer', () => blockUser(server, owner, viewer)],
    [404, "the owner's account is deleted", () => server.sendRequest(owner, 'DELETE', '/me')],
    [404, "the viewer's account is deleted", () => server.sendRequest(viewer, 'DELETE', '/me')],
  ])('returns %i after %s', async (expectedStatus, _event, applyEvent) => {
    await applyEvent();

    for (const url of [build.modelUrl, build.thumbnailUrl, build.photos[0].url]) {
      expect((await requestMedia(server, url)).statusCode).toBe(expectedStatus);
    }
  });

  it('returns 404 for a photo but not the model after showPhotos is turned off', async () => {
    await sendPublishRequest(server, owner, build, { showPhotos: false });

    expect((await requestMedia(server, build.photos[0].smallUrl)).statusCode).toBe(404);
    expect((await requestMedia(server, build.modelUrl)).statusCode).toBe(200);
  });

  it.each([
    [200, 'token'],
    [404, null],
  ])(
    "from an unlisted link returns %i when the build's link token is %s",
    async (expectedStatus, linkToken) => {
      const { modelUrl } = await fetchJson(server, viewer, `/builds/${build.id}`, {
        linkToken: 'token',
      });
      await updateBuildRow({ isPublished: false, linkToken });

      const response = await requestMedia(server, modelUrl);

      expect(response.statusCode).toBe(expectedStatus);
    }
  );
});

describe('deleteUnreferencedMedia', () => {
  it.each([
    ['keeps', 29, true],
    ['deletes', 31, false],
  ])('%s a file that no row references after %i minutes', async (_action, minuteCount, isKept) => {
    const key = await storeMedia(server.context, 'model', build.id, Buffer.from('glTF'));
    server.advanceTime(minuteCount * MS_PER_MINUTE);

    await deleteUnreferencedMedia(server.context);

    expect((await server.listMediaKeys()).includes(key)).toBe(isKept);
  });

  it('keeps the files that rows hold after a restore without triggers left them listed', async () => {
    await saveAvatar(server.context, owner.id, PHOTOS_BY_ANGLE.front);
    const keys = await server.listMediaKeys();
    await server.context.database.insert(unreferencedMedia).values(keys.map((key) => ({ key })));

    await deleteUnreferencedMedia(server.context);

    expect(await server.listMediaKeys()).toHaveLength(9);
  });

  it('deletes a file in the next run when the store rejected its deletion', async () => {
    await sendDeleteRequest(server, owner, build);
    vi.spyOn(server.context.mediaStore, 'deleteFile').mockRejectedValueOnce(new Error('EIO'));
    await expect(deleteUnreferencedMedia(server.context)).rejects.toThrow('EIO');

    await deleteUnreferencedMedia(server.context);

    expect(await server.listMediaKeys()).toEqual([]);
  });
});
