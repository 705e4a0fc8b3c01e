import { describe, expect, it } from 'vitest';

import { getDatabaseAdvice } from '../../dev/databaseAdvice.js';
import { SEED_USERS } from '../../dev/seed/seedData.js';
import { seedUsers } from '../../dev/seed/seedUsers.js';
import { verifyCredentials } from '../../src/auth/logins.service.js';
import { users } from '../../src/shared/database/tables/users.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

describe('seedUsers', () => {
  it('creates test logins that pass the real password check', async () => {
    await seedUsers(server.context, SEED_USERS);

    const credentials = { email: 'dev_master@brickorbit.example', password: 'brickorbit' };
    expect(await verifyCredentials(server.context, credentials)).toEqual(expect.any(String));
  });

  it('adds no user in a second run', async () => {
    await seedUsers(server.context, SEED_USERS);

    await seedUsers(server.context, SEED_USERS);

    expect(await server.context.database.$count(users)).toBe(9);
  });
});

describe('buildApp', () => {
  it('registers no dev route', async () => {
    const response = await server.sendRequest(null, 'POST', '/dev/users', {});

    expect(response.statusCode).toBe(404);
  });
});

describe('getDatabaseAdvice', () => {
  const DATABASE_URL = 'postgres://alex:secret@localhost:5432/brickorbit_dev';

  it.each([
    ['ECONNREFUSED', 'PostgreSQL does not answer at localhost:5432.'],
    ['28P01', 'PostgreSQL at localhost:5432 rejected the login of "alex".'],
    ['42501', 'PostgreSQL role "alex" may not create databases.'],
  ])('names the cause of error code %s', (code, expectedCause) => {
    expect(getDatabaseAdvice({ code, message: '' }, DATABASE_URL)).toContain(expectedCause);
  });

  it('returns null for an error that is not a setup problem', () => {
    expect(getDatabaseAdvice({ code: '42601', message: 'syntax error' }, DATABASE_URL)).toBeNull();
  });
});
