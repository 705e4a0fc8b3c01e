import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { deserialize, serialize } from 'node:v8';

import { reconstructInChildProcess } from '../src/jobs/worker/reconstructInChildProcess.js';
import { type NormalizedPhoto, normalizePhoto } from '../src/photos/normalizePhoto.js';
import { PHOTO_ANGLES, type ReconstructionResult } from '../src/reconstruction/types.js';
import { readSamplePhoto, type SampleName } from './sampleCatalog.js';

const SERVER_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
const CACHE_DIRECTORY = join(SERVER_DIRECTORY, '.cache', 'sample-models');

interface CacheEntry {
  sourceHash: string;
  model: ReconstructionResult;
}

const photosBySample = new Map<SampleName, Promise<NormalizedPhoto[]>>();

/** Returns the photos as an upload would store them, in the order of `PHOTO_ANGLES`. */
export function getSamplePhotos(name: SampleName): Promise<NormalizedPhoto[]> {
  const photos =
    photosBySample.get(name) ??
    Promise.all(
      PHOTO_ANGLES.map(async (angle) => normalizePhoto(await readSamplePhoto(name, angle)))
    );
  photosBySample.set(name, photos);
  return photos;
}

/** Hashes everything that determines the model: the pipeline, its networks and the photos. */
async function hashSources(name: SampleName): Promise<string> {
  const hash = createHash('sha256');
  for (const directory of ['src/reconstruction', 'models', `dev/samples/${name}`]) {
    const entries = await readdir(join(SERVER_DIRECTORY, directory), {
      recursive: true,
      withFileTypes: true,
    });
    const paths = entries
      .filter((entry) => entry.isFile())
      .map((entry) => join(entry.parentPath, entry.name));
    for (const path of paths.sort()) hash.update(await readFile(path));
  }
  return hash.digest('hex');
}

/** The rename keeps another server from reading a partly written entry. */
async function writeCacheEntry(path: string, entry: CacheEntry): Promise<void> {
  const temporaryPath = `${path}.${randomUUID()}`;
  await mkdir(CACHE_DIRECTORY, { recursive: true });
  await writeFile(temporaryPath, serialize(entry));
  await rename(temporaryPath, path);
}

/** Returns the pipeline's max-quality model of a sample, from the cache unless a source changed. */
export async function getSampleModel(
  name: SampleName,
  signal: AbortSignal
): Promise<ReconstructionResult> {
  const cachePath = join(CACHE_DIRECTORY, `${name}.bin`);
  const sourceHash = await hashSources(name);
  if (existsSync(cachePath)) {
    const entry: CacheEntry = deserialize(await readFile(cachePath));
    if (entry.sourceHash === sourceHash || process.env.REUSE_STALE_MODELS) return entry.model;
  }
  const photos = (await getSamplePhotos(name)).map(({ image }, index) => ({
    angle: PHOTO_ANGLES[index],
    image,
  }));
  const model = await reconstructInChildProcess({ photos, quality: 'max', signal });
  await writeCacheEntry(cachePath, { sourceHash, model });
  return model;
}
