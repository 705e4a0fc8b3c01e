import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request as createRequest } from 'node:http';

import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { buildApp } from '../../src/app.js';
import { signAccessToken } from '../../src/auth/accessTokens.js';
import {
  createDraft,
  PHOTOS_BY_ANGLE,
  sendChunk,
  sendDeleteRequest,
} from '../support/buildFactories.js';
import { createUser } from '../support/factories.js';
import { listMediaKindsAfterCleanup } from '../support/media.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer({ LOG_LEVEL: 'silent' });

const PHOTO = PHOTOS_BY_ANGLE.front;
const FILE = { angle: 'front', uploadId: randomUUID(), totalBytes: PHOTO.length };

function createHeaders({ authSubject }, contentType) {
  return {
    authorization: `Bearer ${signAccessToken(server.context, authSubject)}`,
    'content-type': contentType,
  };
}

/** Starts a chunk on a second API instance, which drops its connections before the body is whole. */
async function sendInterruptedChunk(user, draft, offset) {
  const app = await buildApp(server.context);
  onTestFinished(() => app.close());
  app.addHook('preParsing', async () => {
    setImmediate(() => app.server.closeAllConnections());
  });
  const origin = await app.listen({ host: '127.0.0.1', port: 0 });
  const query = new URLSearchParams({ ...FILE, offset });
  const request = createRequest(`${origin}/builds/${draft.id}/photos?${query}`, {
    method: 'POST',
    headers: {
      ...createHeaders(user, 'application/octet-stream'),
      'content-length': PHOTO.length - offset,
    },
  });
  request.write(PHOTO.subarray(offset, offset + 100));
  await once(request, 'error');
}

/** Runs `callback` once the next file has been written. */
function interceptNextWrite(callback) {
  const { mediaStore } = server.context;
  const { writeFile } = mediaStore;
  vi.spyOn(mediaStore, 'writeFile').mockImplementationOnce(async (key, data) => {
    await writeFile(key, data);
    await callback();
  });
}

describe('an upload', () => {
  it('resumes on another API instance when the first one died during a chunk', async () => {
    const user = await createUser(server);
    const draft = await createDraft(server, user);
    await sendChunk(server, user, draft, PHOTO.subarray(0, 1000), FILE);
    await sendInterruptedChunk(user, draft, 1000);

    const response = await sendChunk(server, user, draft, PHOTO.subarray(1000), {
      ...FILE,
      offset: 1000,
    });

    expect(response.json()).toEqual({ receivedBytes: PHOTO.length, isComplete: true });
  });

  it('leaves no orphaned file when it is repeated after a failure that followed a write', async () => {
    const user = await createUser(server);
    const draft = await createDraft(server, user);
    interceptNextWrite(() => Promise.reject(new Error('ECONNRESET')));
    await sendChunk(server, user, draft, PHOTO, FILE);

    await sendChunk(server, user, draft, PHOTO, FILE);

    expect(await listMediaKindsAfterCleanup(server)).toEqual(['photo', 'photo']);
  });

  it('returns 404 and leaves no file when the build is deleted while the photo is stored', async () => {
    const user = await createUser(server);
    const draft = await createDraft(server, user);
    interceptNextWrite(() => sendDeleteRequest(server, user, draft));

    const response = await sendChunk(server, user, draft, PHOTO);

    expect(response.statusCode).toBe(404);
    expect(await listMediaKindsAfterCleanup(server)).toEqual([]);
  });

  it.each([
    [415, 'image/jpeg', PHOTO],
    [400, 'application/json', PHOTO],
    [400, 'text/plain', 'front.jpg'],
  ])('returns %i when its Content-Type is %s', async (expectedStatus, contentType, payload) => {
    const user = await createUser(server);
    const draft = await createDraft(server, user);

    const response = await server.app.inject({
      method: 'POST',
      url: `/builds/${draft.id}/photos`,
      query: { ...FILE, offset: 0 },
      headers: createHeaders(user, contentType),
      payload,
    });

    expect(response.statusCode).toBe(expectedStatus);
  });
});
