import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import sirv from 'sirv';

import { listenOnFreePort, REPOSITORY_DIRECTORY, type RunningServer } from './servers';

/** Exports the browser preview of mobile/dev, and serves it. */
export async function startPreviewServer(): Promise<RunningServer> {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'brickorbit-preview-'));
  await promisify(execFile)(
    'npm',
    ['--workspace', 'mobile', 'run', 'export:preview', '--', '--output-dir', outputDirectory],
    { cwd: REPOSITORY_DIRECTORY }
  );

  // `single` answers a deep link's path with index.html.
  const server = createServer(sirv(outputDirectory, { single: true }));
  return {
    url: `http://localhost:${await listenOnFreePort(server)}`,
    async stop() {
      server.close();
      await rm(outputDirectory, { recursive: true });
    },
  };
}
