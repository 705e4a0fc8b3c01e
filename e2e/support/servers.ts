import { once } from 'node:events';
import type { AddressInfo, Server } from 'node:net';
import path from 'node:path';

export const REPOSITORY_DIRECTORY = path.join(__dirname, '../..');

export interface RunningServer {
  url: string;
  stop(): Promise<void>;
}

/** Resolves to the loopback port that the operating system chose. */
export async function listenOnFreePort(server: Server): Promise<number> {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return (server.address() as AddressInfo).port;
}
