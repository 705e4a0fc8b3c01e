import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { type Context, createContext } from '../src/context.js';
import { parseConfig } from '../src/shared/config/config.js';
import { DEV_DATABASE_URL } from './databases.js';
import { createFakeMailer, printMail } from './fakeMailer.js';
import { createFakeReceiptVerifier } from './fakeReceiptVerifier.js';
import { DEV_OPERATOR_SETTINGS } from './operatorSettings.js';

const DATA_DIRECTORY =
  process.env.DATA_DIRECTORY || fileURLToPath(new URL('../.data', import.meta.url));

export const PREVIEW_URL = process.env.PREVIEW_URL || 'http://localhost:8081';

/** The environment overrides the dev defaults, and `settings` override the environment. */
export function createDevContext(settings: NodeJS.ProcessEnv = {}): Context {
  const { PORT, PUBLIC_URL } = process.env;
  const config = parseConfig({
    ...DEV_OPERATOR_SETTINGS,
    // The test logins and dev routes are reachable from the network only when PUBLIC_URL is set.
    HOST: PUBLIC_URL ? '0.0.0.0' : 'localhost',
    SECRET_KEY: 'brickorbit-development-only-secret-key',
    LOG_LEVEL: 'warn',
    MEDIA_DIRECTORY: join(DATA_DIRECTORY, 'media'),
    WEB_CLIENT_ORIGINS: `${PREVIEW_URL},${PREVIEW_URL.replace('localhost', '127.0.0.1')}`,
    ...process.env,
    DATABASE_URL: DEV_DATABASE_URL,
    PUBLIC_URL: PUBLIC_URL || `http://localhost:${PORT || 3000}`,
    ...settings,
  });
  return createContext(config, {
    mailer: createFakeMailer(printMail),
    receiptVerifier: createFakeReceiptVerifier(),
  });
}
