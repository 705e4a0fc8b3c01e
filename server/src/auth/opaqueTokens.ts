import { createHash, randomBytes } from 'node:crypto';

export function generateToken(byteCount = 32): string {
  return randomBytes(byteCount).toString('base64url');
}

/** A generated token is unguessable, so its stored hash needs no salt or key stretching. */
export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}
