import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';

import { listenOnFreePort, REPOSITORY_DIRECTORY, type RunningServer } from './servers';

const START_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 200;

async function findFreePort(): Promise<number> {
  const server = createServer();
  const port = await listenOnFreePort(server);
  await once(server.close(), 'close');
  return port;
}

function isServerReady(url: string): Promise<boolean> {
  // The connection is refused until the server listens.
  return fetch(`${url}/health/ready`).then(
    (response) => response.ok,
    () => false
  );
}

/** Starts the server's dev entry on a database and a media directory that it deletes on exit. */
export async function startApiServer(previewUrl: string): Promise<RunningServer> {
  const port = await findFreePort();
  const url = `http://localhost:${port}`;
  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts', '--temporary'], {
    cwd: path.join(REPOSITORY_DIRECTORY, 'server'),
    env: { ...process.env, PORT: String(port), PUBLIC_URL: url, PREVIEW_URL: previewUrl },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  const exitEvent = once(child, 'exit');

  async function stop(): Promise<void> {
    child.kill('SIGTERM');
    await exitEvent;
  }

  const deadline = Date.now() + START_TIMEOUT_MS;
  while (!(await isServerReady(url))) {
    if (child.exitCode !== null || Date.now() > deadline) {
      await stop();
      throw new Error(`The server at ${url} did not become ready (exit code ${child.exitCode})`);
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
  return { url, stop };
}
