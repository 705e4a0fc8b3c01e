import { eq } from 'drizzle-orm';

import { getPlanColumns, setModelsUsed } from '../../dev/devUsers.js';
import { users } from '../../src/shared/database/tables/users.js';
import { createUser } from './factories.js';

export async function createUserWithUsage(server, plan, modelsUsed) {
  const user = await createUser(server, { plan });
  await setModelsUsed(server.context, user, modelsUsed);
  return user;
}

export async function changePlan(server, user, plan) {
  await server.context.database
    .update(users)
    .set(getPlanColumns(plan))
    .where(eq(users.id, user.id));
}
