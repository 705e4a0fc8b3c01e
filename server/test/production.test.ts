import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { copyFile, mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { loadEnvironmentFile } from '../src/shared/config/loadEnvironmentFile.js';

const FAKE_ENTRY = `process.on('SIGTERM', () => process.exit(0));
  setTimeout(() => process.exit(1), 30_000);
  console.log('started');`;

let directory;

beforeEach(async () => {
  directory = await mkdtemp(join(tmpdir(), 'brickorbit-production-'));
});

afterEach(async () => {
  vi.unstubAllEnvs();
  await rm(directory, { recursive: true });
});

describe('npm start', () => {
  it("passes a supervisor's SIGTERM on to the server", async () => {
    await copyFile(new URL('../package.json', import.meta.url), join(directory, 'package.json'));
    await mkdir(join(directory, 'dist'));
    await writeFile(join(directory, 'dist/start.js'), FAKE_ENTRY);
    const npm = spawn('npm', ['start', '--silent'], { cwd: directory });
    await once(npm.stdout, 'data');

    npm.kill('SIGTERM');

    const [exitCode] = await once(npm, 'exit');
    expect(exitCode).toBe(0);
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
