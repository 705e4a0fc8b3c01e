import { lt } from 'drizzle-orm';

import type { Context } from '../context.js';
import { oidcRecords, passwordResets, sessions } from '../shared/database/tables/auth.js';
import { rateLimits } from '../shared/database/tables/rateLimits.js';

export async function deleteExpiredAuthRecords(context: Context): Promise<void> {
  const { database } = context;
  const currentTime = context.getCurrentTime();
  for (const table of [oidcRecords, passwordResets, sessions])
    await database.delete(table).where(lt(table.expiresAt, currentTime));
  await database.delete(rateLimits).where(lt(rateLimits.expire, currentTime.getTime()));
}
