import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buffer, text } from 'node:stream/consumers';

import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';

import { createDirectoryStore } from '../../src/shared/storage/directoryStore.js';
import { createS3Store } from '../../src/shared/storage/s3Store.js';

const KEY = 'model/ab/file.glb';

async function setUpDirectoryStore() {
  const directory = await mkdtemp(join(tmpdir(), 'brickorbit-store-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  return createDirectoryStore(directory);
}

/** Serves the four S3 operations that the driver uses. It does not verify signatures. */
async function setUpS3Store() {
  const objects = new Map();
  const fakeS3 = createServer(async (request, response) => {
    const { method, url, headers } = request;
    if (method === 'PUT') objects.set(url, await buffer(request));
    if (method === 'DELETE') objects.delete(url);
    if (method === 'PUT' || method === 'DELETE') return response.end();
    if (!objects.has(url)) return response.writeHead(404).end();
    const [start = 0, end = Infinity] = headers.range?.match(/\d+/g).map(Number) ?? [];
    const body = objects.get(url).subarray(start, end + 1);
    response.writeHead(headers.range ? 206 : 200, { 'content-length': body.length }).end(body);
  });
  await once(fakeS3.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => fakeS3.close());
  const bucketUrl = `http://127.0.0.1:${fakeS3.address().port}/media`;
  return createS3Store({
    bucketUrl,
    region: 'us-east-1',
    accessKeyId: 'id',
    secretAccessKey: 'secret',
  });
}

describe.each([
  ['directory store', setUpDirectoryStore],
  ['S3 store', setUpS3Store],
])('%s', (_name, setUpStore) => {
  let store;

  beforeEach(async () => {
    store = await setUpStore();
    await store.writeFile(KEY, Buffer.from('0123456789'));
  });

  it('reads a written file', async () => {
    expect(await text(await store.openFile(KEY))).toBe('0123456789');
  });

  it('reads a range with an inclusive end', async () => {
    expect(await text(await store.openFile(KEY, { start: 2, end: 4 }))).toBe('234');
  });

  it('returns the size of a file', async () => {
    expect(await store.getFileSize(KEY)).toBe(10);
  });

  it('rejects a read of a deleted file', async () => {
    await store.deleteFile(KEY);

    await expect(store.openFile(KEY)).rejects.toThrow(KEY);
  });

  it('accepts the deletion of a missing file', async () => {
    await expect(store.deleteFile('model/cd/missing.glb')).resolves.toBeUndefined();
  });
});
