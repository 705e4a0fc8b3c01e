import { createHash, randomBytes } from 'node:crypto';

const TOKEN_BYTES = 16;

/** Hexadecimal, because mail and chat apps cut a trailing `-` or `_` off a link. */
export function generateToken(): string {
  return randomBytes(TOKEN_BYTES).toString('hex');
}

/** A generated token is unguessable, so its stored hash needs no salt or key stretching. */
export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}
