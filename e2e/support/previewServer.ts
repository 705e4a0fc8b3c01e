import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { availableParallelism, tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import sirv from 'sirv';

import { listenOnFreePort, REPOSITORY_DIRECTORY, type RunningServer } from './servers';

interface PreviewServer extends RunningServer {
  /** Exports the browser preview of mobile/dev. Requests get no response until it resolves. */
  publishPreview: () => Promise<void>;
}

async function exportPreview(outputDirectory: string): Promise<void> {
  const exportOptions = [
    `--output-dir=${outputDirectory}`,
    // Metro's default is a single worker on two cores.
    `--max-workers=${Math.min(availableParallelism(), 4)}`,
    // Saves build time, and keeps the stack traces of failed tests readable.
    '--no-minify',
  ];
  await promisify(execFile)(
    'npm',
    ['--workspace', 'mobile', 'run', 'export:preview', '--', ...exportOptions],
    { cwd: REPOSITORY_DIRECTORY }
  );
}

export async function startPreviewServer(): Promise<PreviewServer> {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'brickorbit-preview-'));
  const server = createServer();
  return {
    url: `http://localhost:${await listenOnFreePort(server)}`,
    async publishPreview() {
      await exportPreview(outputDirectory);
      // `single` answers a deep link's path with index.html.
      server.on('request', sirv(outputDirectory, { single: true }));
    },
    async stop() {
      server.close();
      await rm(outputDirectory, { recursive: true });
    },
  };
}
