import { createHmac } from 'node:crypto';

import type { Config } from './config.js';

/** Returns an independent 32-byte key for each `purpose`, so that one setting serves all signatures. */
export function deriveKey(config: Config, purpose: string): Buffer {
  return createHmac('sha256', config.SECRET_KEY).update(purpose).digest();
}
