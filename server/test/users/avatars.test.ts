import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { deleteUnreferencedMedia } from '../../src/media/media.service.js';
import { createJpeg } from '../support/buildFactories.js';
import { blockUser, createUsers } from '../support/communityFactories.js';
import { createUser } from '../support/factories.js';
import { fetchJson } from '../support/responses.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

const LANDSCAPE_JPEG = await createJpeg({ width: 1200, height: 800 });

async function uploadAvatar(user, data = LANDSCAPE_JPEG) {
  return (await server.sendRequest(user, 'PUT', '/me/avatar', data)).json();
}

async function readAvatarMetadata(account) {
  const response = await server.sendRequest(null, 'GET', account.profile.avatarUrl);
  return sharp(response.rawPayload).metadata();
}

describe('avatars', () => {
  it('crops a landscape photo to a square of 512 pixels', async () => {
    const account = await uploadAvatar(await createUser(server));

    expect(await readAvatarMetadata(account)).toMatchObject({ width: 512, height: 512 });
  });

  it('strips EXIF metadata', async () => {
    const jpeg = await sharp(LANDSCAPE_JPEG)
      .withExif({ IFD3: { GPSLatitudeRef: 'N' } })
      .toBuffer();

    const account = await uploadAvatar(await createUser(server), jpeg);

    expect((await readAvatarMetadata(account)).exif).toBeUndefined();
  });

  it.each([
    ['photo_format_unsupported', 'an SVG file', Buffer.from('<svg/>')],
    ['photo_unreadable', 'a truncated JPEG', LANDSCAPE_JPEG.subarray(0, 1000)],
    ['payload_too_large', 'a file above 5 MiB', Buffer.alloc(5 * 1024 * 1024 + 1)],
  ])('returns %s for %s', async (expectedCode, _description, data) => {
    const error = await uploadAvatar(await createUser(server), data);

    expect(error.code).toBe(expectedCode);
  });

  it('leaves no file after an avatar is replaced and then removed', async () => {
    const user = await createUser(server);
    await uploadAvatar(user);
    await uploadAvatar(user);

    await server.sendRequest(user, 'DELETE', '/me/avatar');
    await deleteUnreferencedMedia(server.context);

    expect(await server.listMediaKeys()).toEqual([]);
  });

  it('refuses a copied avatar URL once its holder is blocked', async () => {
    const [owner, viewer] = await createUsers(server, 2);
    await uploadAvatar(owner);
    const { avatarUrl } = await fetchJson(server, viewer, `/users/${owner.handle}`);

    await blockUser(server, owner, viewer);

    expect((await server.sendRequest(null, 'GET', avatarUrl)).statusCode).toBe(404);
  });
});
