import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { closeContext } from '../src/context.js';
import { getDatabaseAdvice } from './databaseAdvice.js';
import {
  createDatabaseIfMissing,
  DEV_DATABASE_URL,
  dropDatabase,
  getDatabaseUrl,
} from './databases.js';
import { createDevContext } from './devContext.js';
import { runDevServer } from './runDevServer.js';

function exitWithAdvice(error: Error): never {
  const advice = getDatabaseAdvice(error, DEV_DATABASE_URL);
  if (advice === null) throw error;
  console.error(advice);
  process.exit(1);
}

async function runPersistentServer(): Promise<void> {
  const databaseName = decodeURIComponent(new URL(DEV_DATABASE_URL).pathname.slice(1));
  await createDatabaseIfMissing(databaseName).catch(exitWithAdvice);
  const context = createDevContext();
  await runDevServer(context, { hasSamples: true });
  await closeContext(context);
}

/** For end-to-end tests: the database and the media directory last only as long as the process. */
async function runTemporaryServer(): Promise<void> {
  const databaseName = `brickorbit_temporary_${randomUUID()}`;
  const mediaDirectory = join(tmpdir(), databaseName);
  await createDatabaseIfMissing(databaseName).catch(exitWithAdvice);
  const context = createDevContext({
    DATABASE_URL: getDatabaseUrl(databaseName),
    MEDIA_DIRECTORY: mediaDirectory,
    RATE_LIMIT_MULTIPLIER: '1000',
    // A job that one test holds must not delay the jobs of other tests.
    WORKER_CONCURRENCY: '100',
  });
  try {
    await runDevServer(context, { hasSamples: false });
  } finally {
    await closeContext(context);
    await dropDatabase(databaseName);
    await rm(mediaDirectory, { recursive: true, force: true });
  }
}

const { values: options } = parseArgs({ options: { temporary: { type: 'boolean' } } });
await (options.temporary ? runTemporaryServer() : runPersistentServer());
