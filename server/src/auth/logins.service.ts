import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';

import type { Context } from '../context.js';
import { logins } from '../shared/database/tables/auth.js';
import { type UserRow, users } from '../shared/database/tables/users.js';
import { runTransaction } from '../shared/database/transaction.js';
import { hashPassword, verifyPassword } from './passwords.js';
import { consumeRateLimit, resetRateLimit } from './rateLimits.js';

export interface Credentials {
  /** Normalized by `emailSchema`. */
  email: string;
  password: string;
}

/** Creates a user without a profile. Returns null when `email` already has a login. */
export async function createLogin(
  { database }: Context,
  { email, password }: Credentials
): Promise<UserRow | null> {
  const passwordHash = await hashPassword(password);
  return runTransaction(database, async (transaction) => {
    const [user] = await transaction
      .insert(users)
      .values({ authSubject: randomUUID() })
      .returning();
    const { rowCount } = await transaction
      .insert(logins)
      .values({ userId: user.id, email, passwordHash })
      .onConflictDoNothing({ target: logins.email });
    if (rowCount) return user;
    await transaction.delete(users).where(eq(users.id, user.id));
    return null;
  });
}

/** Returns the user's `authSubject`, or null when the email or the password is wrong. */
export async function verifyCredentials(
  context: Context,
  { email, password }: Credentials
): Promise<string | null> {
  await consumeRateLimit(context, 'signInByEmail', email);
  const [login] = await context.database
    .select({ passwordHash: logins.passwordHash, authSubject: users.authSubject })
    .from(logins)
    .innerJoin(users, eq(users.id, logins.userId))
    .where(eq(logins.email, email));
  if (!login) {
    // An unknown email takes as long to reject as a wrong password.
    await hashPassword(password);
    return null;
  }
  if (!(await verifyPassword(password, login.passwordHash))) return null;
  await resetRateLimit(context, 'signInByEmail', email);
  return login.authSubject;
}
