import { spawnSync } from 'node:child_process';
import { copyFile, mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import sharp from 'sharp';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';

const SERVER_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
const SAMPLE_PATH = path.join(SERVER_DIRECTORY, 'dev/samples/small-cottage/front.jpg');

describe('the reconstruct command', () => {
  let directory: string;

  beforeEach(async () => {
    directory = await mkdtemp(path.join(tmpdir(), 'brickorbit-command-'));
  });

  afterEach(() => rm(directory, { recursive: true }));

  function runCommand(options: string) {
    const command = [
      '--prefix',
      SERVER_DIRECTORY,
      'run',
      '--silent',
      'reconstruct',
      '--',
      ...options.split(' '),
    ];
    return spawnSync('npm', command, { cwd: directory, encoding: 'utf8' });
  }

  it('prints the code and the angle, writes nothing and exits with 1 when a photo is too dark', async () => {
    await copyFile(SAMPLE_PATH, path.join(directory, 'a.jpg'));
    await sharp(SAMPLE_PATH).linear(0.08).toFile(path.join(directory, 'b.jpg'));

    const { status, stderr } = runCommand(
      '--front a.jpg --back b.jpg --quality max --output model.glb'
    );

    expect(stderr).toContain('photo_too_dark (back photo)');
    expect(status).toBe(1);
    expect(await readdir(directory)).toEqual(['a.jpg', 'b.jpg']);
  });

  it('names the option and exits with 1 when a photo file is missing', async () => {
    await copyFile(SAMPLE_PATH, path.join(directory, 'a.jpg'));

    const { status, stderr } = runCommand(
      '--front a.jpg --back b.jpg --quality max --output model.glb'
    );

    expect(stderr).toContain('Cannot read the --back file: ENOENT');
    expect(status).toBe(1);
  });

  it('prints the usage and exits with 1 when the quality is unknown', () => {
    const { status, stderr } = runCommand(
      '--front a.jpg --back b.jpg --quality best --output model.glb'
    );

    expect(stderr).toContain('Unknown --quality "best"\nUsage:');
    expect(status).toBe(1);
  });
});
