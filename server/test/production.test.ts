import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { copyFile, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { build } from 'esbuild';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { loadEnvironmentFile } from '../src/shared/config/loadEnvironmentFile.js';

/** As in a Node process that is exiting, a second SIGTERM finds no handler. */
function createFakeEntry(shutdownMs) {
  return `process.once('SIGTERM', () => setTimeout(() => process.exit(0), ${shutdownMs}));
    setTimeout(() => process.exit(1), 120_000);
    console.log('started');`;
}

let directory;

beforeEach(async () => {
  directory = await mkdtemp(join(tmpdir(), 'brickorbit-production-'));
});

afterEach(async () => {
  vi.unstubAllEnvs();
  await rm(directory, { recursive: true });
});

/** Runs the real script and start.ts with fake entries for the API and the worker. */
async function runStartScript(apiSource, workerSource) {
  await copyFile('package.json', join(directory, 'package.json'));
  await build({
    entryPoints: ['src/start.ts'],
    outdir: join(directory, 'dist'),
    bundle: true,
    platform: 'node',
    format: 'esm',
  });
  await writeFile(join(directory, 'dist/main.js'), apiSource);
  await writeFile(join(directory, 'dist/worker.js'), workerSource);
  return spawn('npm', ['start', '--silent', '--no-update-notifier'], { cwd: directory });
}

describe('npm start', () => {
  it('exits with status 0 after SIGTERM when the worker stops later than the API', async () => {
    const npm = await runStartScript(createFakeEntry(0), createFakeEntry(500));
    let output = '';
    npm.stdout.on('data', (data) => (output += data));
    await vi.waitUntil(() => output === 'started\nstarted\n', 30_000);

    npm.kill('SIGTERM');

    expect(await once(npm, 'exit')).toEqual([0, null]);
  });

  it('stops the API and exits with status 1 when the worker crashes', async () => {
    const npm = await runStartScript(createFakeEntry(0), 'process.exit(70)');

    expect(await once(npm, 'exit')).toEqual([1, null]);
  });
});

describe('loadEnvironmentFile', () => {
  it.each([
    ['sets a variable that is missing', undefined, 'file'],
    ['keeps a variable that is set', 'environment', 'environment'],
  ])('%s', async (_name, initialValue, expectedValue) => {
    const fileUrl = pathToFileURL(join(directory, '.env'));
    await writeFile(fileUrl, 'OPERATOR_NAME=file');
    vi.stubEnv('OPERATOR_NAME', initialValue);

    loadEnvironmentFile(fileUrl);

    expect(process.env.OPERATOR_NAME).toBe(expectedValue);
  });

  it('ignores a missing file', () => {
    expect(() => loadEnvironmentFile(pathToFileURL(join(directory, '.env')))).not.toThrow();
  });
});
