import { eq } from 'drizzle-orm';

import { signAccessToken } from '../src/auth/accessTokens.js';
import { closeContext } from '../src/context.js';
import { users } from '../src/shared/database/tables/users.js';
import { createDevContext } from './devContext.js';
import { TEST_LOGINS } from './seed/seedData.js';

const [handle = ''] = process.argv.slice(2);
const context = createDevContext();
const [user] = await context.database.select().from(users).where(eq(users.handle, handle));
if (user) {
  console.log(signAccessToken(context, user.authSubject));
} else {
  const testHandles = TEST_LOGINS.map((login) => login.handle).join(', ');
  console.error(`No user has the handle "${handle}". The test logins are ${testHandles}.`);
  process.exitCode = 1;
}
await closeContext(context);
