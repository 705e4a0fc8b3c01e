import { createHash } from 'node:crypto';

import { eq, inArray } from 'drizzle-orm';

import { purgeDeletedAccounts } from '../../src/accounts/accountDeletion.service.js';
import type { Context } from '../../src/context.js';
import { collections } from '../../src/shared/database/tables/collections.js';
import { follows } from '../../src/shared/database/tables/relationships.js';
import { users } from '../../src/shared/database/tables/users.js';
import { getDevEmail, insertDevUser } from '../devUsers.js';
import type { SeedUser } from './seedData.js';

/** Returns the same UUID for the same names, so that a restart recognizes edited seed rows. */
export function createSeedId(...names: string[]): string {
  const hex = createHash('sha256').update(names.join('/')).digest('hex');
  return `${hex.slice(0, 8)}-0000-4000-8000-${hex.slice(8, 20)}`;
}

async function insertSeedUser(context: Context, seedUser: SeedUser): Promise<void> {
  const { database } = context;
  const { handle } = seedUser;
  const id = createSeedId(handle);
  await insertDevUser(context, getDevEmail(handle), { ...seedUser.profile, id, handle });
  for (const { name, visibility } of seedUser.collections) {
    await database
      .insert(collections)
      .values({ id: createSeedId(handle, name), ownerId: id, name, visibility });
  }
  const followees = await database
    .select()
    .from(users)
    .where(inArray(users.handle, seedUser.followedHandles));
  for (const followee of followees) {
    await database.insert(follows).values({ followerId: id, followeeId: followee.id });
  }
}

/** Creates the seed users that are missing, including one whose account was deleted. */
export async function seedUsers(context: Context, expectedUsers: SeedUser[]): Promise<void> {
  await purgeDeletedAccounts(context);
  for (const seedUser of expectedUsers) {
    const existingCount = await context.database.$count(
      users,
      eq(users.id, createSeedId(seedUser.handle))
    );
    if (existingCount === 0) await insertSeedUser(context, seedUser);
  }
}
