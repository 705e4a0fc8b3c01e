import { and, eq, gt, inArray, type SQL, sql } from 'drizzle-orm';

import type { Context } from '../context.js';
import { logins, passwordResets } from '../shared/database/tables/auth.js';
import { runTransaction } from '../shared/database/transaction.js';
import type { MailMessage } from '../shared/mail/Mailer.js';
import { addMilliseconds, MS_PER_MINUTE } from '../shared/time.js';
import { generateToken, hashToken } from './opaqueTokens.js';
import { hashPassword } from './passwords.js';
import { consumeRateLimit, resetRateLimit } from './rateLimits.js';
import { revokeAllSessions } from './sessions.service.js';

export const RESET_LIFETIME_MINUTES = 60;

function createResetMail({ config }: Context, email: string, token: string): MailMessage {
  return {
    to: email,
    subject: 'Reset your Brickorbit password',
    text: [
      'Open this link to choose a new password for your Brickorbit account:',
      `${config.PUBLIC_URL}/reset-password/${token}`,
      `The link works once, for the next ${RESET_LIFETIME_MINUTES} minutes.`,
      "If you didn't ask for it, ignore this email. Your password stays the same.",
      config.OPERATOR_NAME,
    ].join('\n\n'),
  };
}

/** Runs the same statement for an unknown `email`, and does not wait for the SMTP server. */
export async function requestPasswordReset(context: Context, email: string): Promise<void> {
  const { database, logger, mailer, getCurrentTime } = context;
  await consumeRateLimit(context, 'passwordResetByEmail', email);
  const token = generateToken();
  const expiresAt = addMilliseconds(getCurrentTime(), RESET_LIFETIME_MINUTES * MS_PER_MINUTE);
  const { rowCount } = await database.insert(passwordResets).select(
    database
      .select({
        tokenHash: sql`${hashToken(token)}`.as('token_hash'),
        userId: logins.userId,
        expiresAt: sql`${expiresAt.toISOString()}::timestamptz`.as('expires_at'),
      })
      .from(logins)
      .where(eq(logins.email, email))
  );
  if (!rowCount) return;
  mailer
    .sendMail(createResetMail(context, email, token))
    .catch((error) => logger.error({ err: error }, 'Password reset mail was not sent'));
}

function matchValidReset({ getCurrentTime }: Context, token: string): SQL | undefined {
  return and(
    eq(passwordResets.tokenHash, hashToken(token)),
    gt(passwordResets.expiresAt, getCurrentTime())
  );
}

/** Returns the email of the login that `token` can reset. Does not consume `token`. */
export async function findResetEmail(context: Context, token: string): Promise<string | undefined> {
  const [login] = await context.database
    .select({ email: logins.email })
    .from(passwordResets)
    .innerJoin(logins, eq(logins.userId, passwordResets.userId))
    .where(matchValidReset(context, token));
  return login?.email;
}

/** Consumes all the user's reset tokens and sessions. Returns false when `token` is not valid. */
export async function resetPassword(
  context: Context,
  token: string,
  password: string
): Promise<boolean> {
  const passwordHash = await hashPassword(password);
  const login = await runTransaction(context.database, async (transaction) => {
    const tokenOwner = transaction
      .select({ userId: passwordResets.userId })
      .from(passwordResets)
      .where(matchValidReset(context, token));
    const [reset] = await transaction
      .delete(passwordResets)
      .where(inArray(passwordResets.userId, tokenOwner))
      .returning();
    if (!reset) return undefined;
    await revokeAllSessions(transaction, reset.userId);
    const [updatedLogin] = await transaction
      .update(logins)
      .set({ passwordHash })
      .where(eq(logins.userId, reset.userId))
      .returning();
    return updatedLogin;
  });
  if (!login) return false;
  await resetRateLimit(context, 'signInByEmail', login.email);
  return true;
}
