import { randomUUID } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, beforeAll, beforeEach } from 'vitest';

import { createAppStoreVerifier } from '../../src/billing/appStore/appStoreVerifier.js';
import { setUpTestServer } from '../support/testServer.js';

/** A test server on 15 January 2027 with the production verifier, which trusts `root`. */
export function setUpAppStoreServer(root) {
  const rootPath = join(tmpdir(), `brickorbit-test-root-${randomUUID()}.cer`);
  const server = setUpTestServer({ APP_STORE_ROOT_CERTIFICATE_PATH: rootPath });
  beforeAll(() => writeFile(rootPath, Buffer.from(root.certificate.rawData)));
  beforeEach(() => {
    server.context.receiptVerifier = createAppStoreVerifier(server.context.config);
    server.currentTime = new Date('2027-01-15');
  });
  afterAll(() => rm(rootPath));
  return server;
}

export function sendReceipt(server, user, receipt) {
  return server.sendRequest(user, 'POST', '/billing/purchases', { receipt });
}
