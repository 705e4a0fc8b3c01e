import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { readSamplePhoto } from '../../dev/sampleCatalog.js';
import {
  createDraft,
  createJpeg,
  fetchBuild,
  PHOTOS_BY_ANGLE,
  sendChunk,
} from '../support/buildFactories.js';
import { createUser } from '../support/factories.js';
import { requestMedia } from '../support/media.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

const SAMPLE_PHOTO = await readSamplePhoto('small-cottage', 'front');

/** Returns the full-size and the small file that are served for the upload. */
async function uploadPhoto(data) {
  const owner = await createUser(server);
  const draft = await createDraft(server, owner);
  await sendChunk(server, owner, draft, data);
  const [{ url, smallUrl }] = (await fetchBuild(server, owner, draft)).photos;
  return Promise.all(
    [url, smallUrl].map(async (fileUrl) => (await requestMedia(server, fileUrl)).rawPayload)
  );
}

/** Rounds each channel to a multiple of 10, which absorbs compression errors. */
async function getPixel(image, left, top) {
  const pixel = await sharp(image).extract({ left, top, width: 1, height: 1 }).raw().toBuffer();
  return [...pixel].map((value) => Math.round(value / 10) * 10);
}

describe('an uploaded photo', () => {
  it('is served without EXIF or GPS data in both sizes', async () => {
    const exif = {
      IFD0: { Make: 'SampleCamera' },
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' },
    };
    const photo = await sharp(PHOTOS_BY_ANGLE.front).withExif(exif).toBuffer();

    const files = await uploadPhoto(photo);

    expect(files.map((file) => file.includes('Exif') || file.includes('SampleCamera'))).toEqual([
      false,
      false,
    ]);
  });

  it('is served without the data that follows the image, such as a motion clip', async () => {
    const [image] = await uploadPhoto(
      Buffer.concat([SAMPLE_PHOTO, Buffer.from('MotionPhoto_Data')])
    );

    expect(image.includes('MotionPhoto_Data')).toBe(false);
  });

  it('is rotated clockwise when its EXIF orientation is 6', async () => {
    const topLeftMarker = {
      input: await createJpeg({ width: 64, height: 64, color: 'black' }),
      left: 0,
      top: 0,
    };
    const photo = await sharp(await createJpeg({ width: 1400 }))
      .composite([topLeftMarker])
      .withMetadata({ orientation: 6 })
      .toBuffer();

    const [image] = await uploadPhoto(photo);

    expect(await sharp(image).metadata()).toMatchObject({ width: 1024, height: 1400 });
    expect(await getPixel(image, 1000, 20)).toEqual([0, 0, 0]);
  });

  it('is converted from Display P3 to sRGB', async () => {
    const photo = await sharp(await createJpeg({ color: 'rgb(200, 60, 30)' }))
      .withIccProfile('p3')
      .toBuffer();

    const [image] = await uploadPhoto(photo);

    expect(await getPixel(image, 0, 0)).toEqual([200, 60, 30]);
  });

  it.each(['cmyk', 'b-w'])('is converted from colour space %s to sRGB', async (colorspace) => {
    const [image] = await uploadPhoto(
      await sharp(PHOTOS_BY_ANGLE.front).toColorspace(colorspace).toBuffer()
    );

    expect(await sharp(image).metadata()).toMatchObject({ space: 'srgb', channels: 3 });
  });

  it('is reduced to 2048 px on its long side', async () => {
    const [image] = await uploadPhoto(await createJpeg({ width: 4000, height: 3000 }));

    expect(await sharp(image).metadata()).toMatchObject({ width: 2048, height: 1536 });
  });

  it('is accepted at exactly 2:1 and 1024 px', async () => {
    const [image] = await uploadPhoto(await createJpeg({ width: 2048, height: 1024 }));

    expect(await sharp(image).metadata()).toMatchObject({ width: 2048, height: 1024 });
  });

  it.each([
    ['photo_too_small', 'has a side of 1023 px', () => createJpeg({ height: 1023 })],
    ['photo_too_wide', 'is wider than 2:1', () => createJpeg({ width: 2049 })],
    ['photo_too_large', 'exceeds 25 megapixels', () => createJpeg({ width: 5001, height: 5000 })],
    ['photo_unreadable', 'is truncated', () => SAMPLE_PHOTO.subarray(0, 70_000)],
    ['photo_unreadable', 'ends within its header', () => SAMPLE_PHOTO.subarray(0, 20)],
    ['photo_format_unsupported', 'is a PNG', () => sharp(PHOTOS_BY_ANGLE.front).png().toBuffer()],
    [
      'photo_format_unsupported',
      'is an SVG',
      () => Buffer.from('<svg width="2000" height="2000"/>'),
    ],
  ])('is refused with %s when it %s', async (expectedCode, _condition, createFile) => {
    const owner = await createUser(server);
    const draft = await createDraft(server, owner);

    const response = await sendChunk(server, owner, draft, await createFile());

    expect(response.json().code).toBe(expectedCode);
    expect(await server.listMediaKeys()).toEqual([]);
  });
});
