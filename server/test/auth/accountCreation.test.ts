import { describe, expect, it } from 'vitest';

import { accountFormSchema } from '../../src/auth/forms/forms.schemas.js';
import { users } from '../../src/shared/database/tables/users.js';
import {
  createBrowser,
  createUserWithPassword,
  EMAIL,
  fetchGrantAccount,
} from '../support/authFactories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

describe('account creation page', () => {
  it('signs in to a new free account that has no profile', async () => {
    const { grant } = await createBrowser(server.app).createAccount();

    expect(await fetchGrantAccount(server, grant)).toMatchObject({
      email: EMAIL,
      plan: { id: 'free' },
      quota: { limit: 3, remaining: 3 },
      profile: null,
    });
  });

  it('shows an error when the email has an account with another password', async () => {
    await createUserWithPassword(server);

    const { response } = await createBrowser(server.app).createAccount({
      email: 'Mira@Example.com',
      password: 'another password',
    });

    expect(response.body).toContain('This email already has an account.');
  });

  it('creates one account when the form is submitted twice at once', async () => {
    const results = await Promise.all([
      createBrowser(server.app).createAccount(),
      createBrowser(server.app).createAccount(),
    ]);

    expect(results.map(({ response }) => response.statusCode)).toEqual([303, 303]);
    expect(await server.context.database.$count(users)).toBe(1);
  });

  it('shows an error beside a password of 7 characters', async () => {
    const { response } = await createBrowser(server.app).createAccount({ password: '1234567' });

    expect(response.body).toMatch(/id="password-error"[^>]*>Use at least 8 characters\./);
  });

  it('accepts a password whose accents are composed differently at sign-in', async () => {
    await createBrowser(server.app).createAccount({ password: 'crème brûlée'.normalize('NFC') });

    const { grant } = await createBrowser(server.app).signIn({
      password: 'crème brûlée'.normalize('NFD'),
    });

    expect((await fetchGrantAccount(server, grant)).email).toBe(EMAIL);
  });
});

describe('email field', () => {
  it.each([
    [' Mira@Example.COM ', 'mira@example.com'],
    ['\u202Amira@example.com\u200B\u00A0', 'mira@example.com'],
    ['ｍｉｒａ＠example.com', 'mira@example.com'],
    ['o’neil+bricks@example.co.uk', "o'neil+bricks@example.co.uk"],
    ['mira@bücher.example', 'mira@xn--bcher-kva.example'],
  ])('normalizes %j to %j', (email, expected) => {
    expect(accountFormSchema.shape.email.parse(email)).toBe(expected);
  });

  it.each([
    '',
    'mira',
    'mira@example',
    'a@example.com,b@example.com',
    'mi\0ra@example.com',
    'mira@example.com\nBcc: b',
  ])('rejects %j with the expected format', (email) => {
    const { error } = accountFormSchema.shape.email.safeParse(email);

    expect(error.issues.at(-1).message).toBe('Enter an email address like name@example.com.');
  });
});
