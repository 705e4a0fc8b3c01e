import { randomUUID } from 'node:crypto';

import sharp from 'sharp';

import { getFakeModel } from '../../dev/fakeModel.js';
import { insertReadyBuild } from '../../dev/insertReadyBuild.js';

export function createJpeg({ width = 1024, height = 1024, color = 'red' } = {}) {
  return sharp({ create: { width, height, channels: 3, background: color } })
    .jpeg()
    .toBuffer();
}

export const PHOTOS_BY_ANGLE = {
  front: await createJpeg({ color: 'red' }),
  back: await createJpeg({ color: 'green' }),
  left: await createJpeg({ color: 'blue' }),
  top: await createJpeg({ color: 'yellow' }),
};

/** Inserts a ready, unpublished build with two photos and valid model files. */
export async function createReadyBuild(server, owner, overrides = {}) {
  const photos = [PHOTOS_BY_ANGLE.front, PHOTOS_BY_ANGLE.back].map((image) => ({
    image,
    smallImage: image,
  }));
  const values = { ownerId: owner.id, title: 'Small Cottage', theme: 'creator', ...overrides };
  return insertReadyBuild(server.context, { model: await getFakeModel(), photos }, values);
}

export function createPublishedBuild(server, owner, overrides = {}) {
  return createReadyBuild(server, owner, { isPublished: true, ...overrides });
}

export function sendDraft(server, owner, overrides = {}) {
  const draft = {
    id: randomUUID(),
    title: 'Small Cottage',
    theme: 'creator',
    angles: ['front', 'back'],
  };
  return server.sendRequest(owner, 'POST', '/builds', { ...draft, ...overrides });
}

/** Creates a build with status `uploading` and empty slots. */
export async function createDraft(server, owner, overrides = {}) {
  return (await sendDraft(server, owner, overrides)).json();
}

/** Sends `data` as one chunk, by default as the whole front photo. */
export function sendChunk(server, owner, build, data, overrides = {}) {
  const query = new URLSearchParams({
    angle: 'front',
    uploadId: randomUUID(),
    offset: 0,
    totalBytes: data.length,
    ...overrides,
  });
  return server.sendRequest(owner, 'POST', `/builds/${build.id}/photos?${query}`, data);
}

/** Creates a build with status `uploading` and all its photos. */
export async function createUploadedBuild(server, owner, overrides = {}) {
  const draft = await createDraft(server, owner, overrides);
  for (const { angle } of draft.uploads)
    await sendChunk(server, owner, draft, PHOTOS_BY_ANGLE[angle], { angle });
  return draft;
}

export function sendJobRequest(server, owner, build) {
  return server.sendRequest(owner, 'POST', `/builds/${build.id}/jobs`);
}

export async function createQueuedBuild(server, owner, overrides = {}) {
  const build = await createUploadedBuild(server, owner, overrides);
  return (await sendJobRequest(server, owner, build)).json();
}

export async function fetchBuild(server, viewer, build) {
  return (await server.sendRequest(viewer, 'GET', `/builds/${build.id}`)).json();
}

export function sendDeleteRequest(server, owner, build) {
  return server.sendRequest(owner, 'DELETE', `/builds/${build.id}`);
}

export function sendPublishRequest(server, owner, build, overrides = {}) {
  const publication = { showPhotos: true, allowExport: true, ...overrides };
  return server.sendRequest(owner, 'PUT', `/builds/${build.id}/publication`, publication);
}

export function sendUnpublishRequest(server, owner, build) {
  return server.sendRequest(owner, 'DELETE', `/builds/${build.id}/publication`);
}
