import { randomBytes, scrypt, type ScryptOptions, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';

/** OWASP's minimum for scrypt with r = 8 and p = 1. One hash takes 128 MiB. */
const SCRYPT_COST = 2 ** 17;
const SCRYPT_MAX_MEMORY_BYTES = 256 * 1024 * 1024;
const SALT_BYTES = 16;
const KEY_BYTES = 32;

const computeScrypt = promisify<string, string, number, ScryptOptions, Buffer>(scrypt);

/** NFKC gives a password the same bytes on every keyboard. */
function derivePasswordKey(password: string, salt: string, cost: number): Promise<Buffer> {
  return computeScrypt(password.normalize('NFKC'), salt, KEY_BYTES, {
    cost,
    maxmem: SCRYPT_MAX_MEMORY_BYTES,
  });
}

/** Returns `scrypt:COST:SALT:KEY`, so that stored hashes stay valid when `SCRYPT_COST` changes. */
export async function hashPassword(password: string): Promise<string> {
  const salt = randomBytes(SALT_BYTES).toString('base64url');
  const key = await derivePasswordKey(password, salt, SCRYPT_COST);
  return `scrypt:${SCRYPT_COST}:${salt}:${key.toString('base64url')}`;
}

export async function verifyPassword(password: string, passwordHash: string): Promise<boolean> {
  const [, cost, salt, expectedKey] = passwordHash.split(':');
  const key = await derivePasswordKey(password, salt, Number(cost));
  return timingSafeEqual(key, Buffer.from(expectedKey, 'base64url'));
}
