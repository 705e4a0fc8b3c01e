import { getBounds, NodeIO } from '@gltf-transform/core';
import { beforeEach, describe, expect, it } from 'vitest';

import { getFakeModel } from '../../dev/fakeModel.js';
import { createExportFileName } from '../../src/builds/exportFileName.js';
import {
  MAX_QUEUE_LENGTH,
  resizeInChildProcess,
} from '../../src/builds/resizing/resizeInChildProcess.js';
import { createPublishedBuild, createReadyBuild } from '../support/buildFactories.js';
import { createUser } from '../support/factories.js';
import { listMediaKindsAfterCleanup, requestMedia } from '../support/media.js';
import { fetchJson } from '../support/responses.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

function sendSize(owner, build, size) {
  return server.sendRequest(owner, 'PUT', `/builds/${build.id}/size`, size);
}

describe.each(['export', 'ar'])('GET /builds/:id/%s', (feature) => {
  it.each([
    ['the free plan', {}],
    ['an expired plan', { plan: 'master', planExpiresAt: new Date('2020-01-01') }],
  ])('returns plan_required on %s', async (_plan, overrides) => {
    const owner = await createUser(server, overrides);
    const build = await createReadyBuild(server, owner);

    const response = await server.sendRequest(owner, 'GET', `/builds/${build.id}/${feature}`);

    expect(response.json().code).toBe('plan_required');
  });

  it("returns 404 for another user's unpublished build", async () => {
    const build = await createReadyBuild(server, await createUser(server));
    const viewer = await createUser(server, { plan: 'builder' });

    const response = await server.sendRequest(viewer, 'GET', `/builds/${build.id}/${feature}`);

    expect(response.statusCode).toBe(404);
  });
});

describe('export', () => {
  it('gives a subscriber a GLB named after the title', async () => {
    const owner = await createUser(server, { plan: 'builder' });
    const build = await createReadyBuild(server, owner);

    const { url, fileName } = await fetchJson(server, owner, `/builds/${build.id}/export`);

    expect(fileName).toBe('Small Cottage.glb');
    expect((await requestMedia(server, url)).body.slice(0, 4)).toBe('glTF');
  });

  it.each([
    [200, { isPublished: true, allowExport: true }],
    [403, { isPublished: true, allowExport: false }],
    [403, { isPublished: false, allowExport: true }],
  ])('returns %i to a subscriber with the link of a build with %j', async (status, overrides) => {
    const build = await createReadyBuild(server, await createUser(server), {
      ...overrides,
      linkToken: 'token',
    });
    const viewer = await createUser(server, { plan: 'builder' });

    const response = await server.sendRequest(
      viewer,
      'GET',
      `/builds/${build.id}/export?linkToken=token`
    );

    expect(response.statusCode).toBe(status);
  });
});

describe('createExportFileName', () => {
  it.each([
    ["Poe's X-Wing", 'Poes X-Wing.glb'],
    ['../Town: north/south?', 'Town north south.glb'],
    ['姫路城', '姫路城.glb'],
    ['🚀🚀', 'Brickorbit model.glb'],
    ['CON', 'Brickorbit model.glb'],
  ])('converts %s to %s', (title, expectedFileName) => {
    expect(createExportFileName(title)).toBe(expectedFileName);
  });

  it('stays within 255 bytes for 60 characters of several code points each', () => {
    expect(Buffer.byteLength(createExportFileName('क्षि'.repeat(60)))).toBe(184);
  });
});

describe('AR', () => {
  it("gives a subscriber the USDZ of a free user's published build", async () => {
    const build = await createPublishedBuild(server, await createUser(server));
    const viewer = await createUser(server, { plan: 'builder' });

    const { usdzUrl } = await fetchJson(server, viewer, `/builds/${build.id}/ar`);

    expect((await requestMedia(server, usdzUrl)).headers['content-type']).toBe(
      'model/vnd.usdz+zip'
    );
  });
});

describe('PUT /builds/:id/size', () => {
  let owner;
  let build;

  beforeEach(async () => {
    owner = await createUser(server);
    build = await createReadyBuild(server, owner);
  });

  it('scales every dimension and marks the size as measured', async () => {
    const response = await sendSize(owner, build, { axis: 'width', centimeters: 32 });

    expect(response.json().dimensions).toEqual({
      widthCm: 32,
      heightCm: expect.closeTo(11.2),
      depthCm: 16,
      isEstimated: false,
    });
  });

  it('scales the served GLB', async () => {
    const { modelUrl } = (await sendSize(owner, build, { axis: 'height', centimeters: 20 })).json();

    const { rawPayload } = await requestMedia(server, modelUrl);
    const [scene] = (await new NodeIO().readBinary(rawPayload)).getRoot().listScenes();
    expect(getBounds(scene).max[1]).toBeCloseTo(0.2, 5);
  });

  it('keeps one GLB and one USDZ after concurrent requests', async () => {
    await Promise.all(
      [10, 20].map((centimeters) => sendSize(owner, build, { axis: 'width', centimeters }))
    );

    const kinds = await listMediaKindsAfterCleanup(server);
    expect(kinds.filter((kind) => kind === 'model' || kind === 'usdz')).toEqual(['model', 'usdz']);
  });

  it.each([0, -5, 501])('returns 400 for %i centimetres', async (centimeters) => {
    const response = await sendSize(owner, build, { axis: 'width', centimeters });

    expect(response.statusCode).toBe(400);
  });
});

describe('resizeInChildProcess', () => {
  it("rejects a call with the child's error and still runs the next one", async () => {
    const { glb } = await getFakeModel();

    const results = await Promise.allSettled(
      [0, 1].map((scaleFactor) => resizeInChildProcess({ glb, scaleFactor }))
    );

    expect(results).toEqual([
      { status: 'rejected', reason: expect.any(RangeError) },
      { status: 'fulfilled', value: { glb, usdz: expect.any(Buffer) } },
    ]);
  });

  it('rejects a call with service_unavailable when its queue is full', async () => {
    // An invalid scaleFactor ends each child process early.
    const input = { glb: Buffer.alloc(0), scaleFactor: 0 };

    const results = await Promise.allSettled(
      Array.from({ length: MAX_QUEUE_LENGTH + 2 }, () => resizeInChildProcess(input))
    );

    expect(results.slice(-2)).toMatchObject([
      { reason: expect.any(RangeError) },
      { reason: { code: 'service_unavailable' } },
    ]);
  });
});
