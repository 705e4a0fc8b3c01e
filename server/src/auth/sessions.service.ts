import { createHmac, randomUUID } from 'node:crypto';

import { and, eq, gt, inArray, isNull } from 'drizzle-orm';
import { z } from 'zod';

import type { Context } from '../context.js';
import { deriveKey } from '../shared/config/deriveKey.js';
import type { Queryable } from '../shared/database/database.js';
import { sessions } from '../shared/database/tables/auth.js';
import { type UserRow, users } from '../shared/database/tables/users.js';
import { runTransaction } from '../shared/database/transaction.js';
import { ApiError } from '../shared/errors/ApiError.js';
import { addMilliseconds, MS_PER_DAY } from '../shared/time.js';
import { signAccessToken } from './accessTokens.js';
import type { SessionTokens } from './auth.schemas.js';
import { generateToken, hashToken } from './opaqueTokens.js';

// A refresh token is `SESSION_ID.SECRET`. Only the hash of the newest one is stored.

const SESSION_IDLE_TIMEOUT_MS = 180 * MS_PER_DAY;
/** Below the 30 days within which every record of a deleted account is erased. */
const DETACHED_SESSION_LIFETIME_MS = 28 * MS_PER_DAY;

function getSessionExpiry({ getCurrentTime }: Context): Date {
  return addMilliseconds(getCurrentTime(), SESSION_IDLE_TIMEOUT_MS);
}

function parseSessionId(refreshToken: string): string | undefined {
  return z.uuid().safeParse(refreshToken.split('.')[0]).data;
}

export async function issueSession(
  context: Context,
  { authSubject }: Pick<UserRow, 'authSubject'>
): Promise<SessionTokens> {
  const id = randomUUID();
  const refreshToken = `${id}.${generateToken()}`;
  await runTransaction(context.database, async (transaction) => {
    // The row lock orders this insert before or after a concurrent `revokeAllSessions`.
    const [user] = await transaction
      .select({ id: users.id })
      .from(users)
      .where(eq(users.authSubject, authSubject))
      .for('share');
    if (!user) throw new ApiError('sign_in_failed', 'authSubject was revoked during sign-in');
    await transaction.insert(sessions).values({
      id,
      userId: user.id,
      tokenHash: hashToken(refreshToken),
      expiresAt: getSessionExpiry(context),
    });
  });
  return { accessToken: signAccessToken(context, authSubject), refreshToken };
}

/**
 * Replaces `refreshToken` with a successor derived from it. Until the successor is used, repeating
 * the request returns it again, so a lost response does not end the session. Any older token
 * indicates a copied token and revokes the session.
 */
export async function refreshSession(
  context: Context,
  refreshToken: string
): Promise<SessionTokens> {
  const sessionId = parseSessionId(refreshToken);
  if (!sessionId) throw new ApiError('unauthorized', 'refreshToken is malformed');
  const nextSecret = createHmac('sha256', deriveKey(context.config, 'refresh-token'))
    .update(refreshToken)
    .digest('base64url');
  const nextToken = `${sessionId}.${nextSecret}`;
  const isTokenSession = and(
    eq(sessions.id, sessionId),
    inArray(sessions.tokenHash, [hashToken(refreshToken), hashToken(nextToken)]),
    gt(sessions.expiresAt, context.getCurrentTime())
  );
  const [user] = await context.database
    .update(sessions)
    .set({ tokenHash: hashToken(nextToken), expiresAt: getSessionExpiry(context) })
    .from(users)
    .where(and(isTokenSession, eq(users.id, sessions.userId)))
    .returning({ authSubject: users.authSubject });
  if (!user) {
    if (await context.database.$count(sessions, and(isTokenSession, isNull(sessions.userId)))) {
      throw new ApiError('account_deleted', 'The account of refreshToken is deleted');
    }
    await revokeSession(context, refreshToken);
    throw new ApiError('unauthorized', 'refreshToken is expired, superseded or revoked');
  }
  return { accessToken: signAccessToken(context, user.authSubject), refreshToken: nextToken };
}

/** Accepts any token of the session, superseded ones included. */
export async function revokeSession({ database }: Context, refreshToken: string): Promise<void> {
  const sessionId = parseSessionId(refreshToken);
  if (sessionId) await database.delete(sessions).where(eq(sessions.id, sessionId));
}

/**
 * Removes `userId` from its sessions, whose refresh then fails with `account_deleted`. That tells
 * a device to delete its local data, which it keeps after any other revocation.
 */
export async function detachSessions(
  { getCurrentTime }: Context,
  transaction: Queryable,
  userId: string
): Promise<void> {
  const expiresAt = addMilliseconds(getCurrentTime(), DETACHED_SESSION_LIFETIME_MS);
  await transaction
    .update(sessions)
    .set({ userId: null, expiresAt })
    .where(eq(sessions.userId, userId));
}

/** A new `authSubject` also invalidates the user's access tokens and authorization codes. */
export async function revokeAllSessions(transaction: Queryable, userId: string): Promise<void> {
  await transaction.update(users).set({ authSubject: randomUUID() }).where(eq(users.id, userId));
  await transaction.delete(sessions).where(eq(sessions.userId, userId));
}
