import { randomUUID } from 'node:crypto';

import { logins } from '../../src/shared/database/tables/auth.js';
import { collections } from '../../src/shared/database/tables/collections.js';
import { users } from '../../src/shared/database/tables/users.js';

const FAR_FUTURE = new Date('2100-01-01T00:00:00Z');

export async function createUser(server, overrides = {}) {
  const isPaid = (overrides.plan ?? 'free') !== 'free';
  const [user] = await server.context.database
    .insert(users)
    .values({
      authSubject: randomUUID(),
      handle: `user_${randomUUID().slice(0, 8)}`,
      displayName: 'Sample User',
      planExpiresAt: isPaid ? FAR_FUTURE : null,
      ...overrides,
    })
    .returning();
  await server.context.database
    .insert(logins)
    .values({ userId: user.id, email: `${user.id}@example.com`, passwordHash: 'unused' });
  return user;
}

export async function createCollection(server, owner, overrides = {}) {
  const [collection] = await server.context.database
    .insert(collections)
    .values({ ownerId: owner.id, name: 'Shelf', ...overrides })
    .returning();
  return collection;
}
