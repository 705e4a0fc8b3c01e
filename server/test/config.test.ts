import { readFileSync } from 'node:fs';

import { describe, expect, it } from 'vitest';

import { parseConfig } from '../src/shared/config/config.js';

const REQUIRED_SETTINGS = {
  DATABASE_URL: 'postgres://database.example/brickorbit',
  PUBLIC_URL: 'https://brickorbit.example/',
  SECRET_KEY: 'k'.repeat(32),
  OPERATOR_NAME: 'Studs Ltd',
  SUPPORT_EMAIL: 'help@example.com',
  SMTP_URL: 'smtps://mail.example',
  MEDIA_DIRECTORY: 'media',
};

describe('parseConfig', () => {
  it.each(Object.keys(REQUIRED_SETTINGS))('names %s when it is empty', (name) => {
    expect(() => parseConfig({ ...REQUIRED_SETTINGS, [name]: '' })).toThrow(name);
  });

  it('rejects an S3 bucket without credentials', () => {
    expect(() =>
      parseConfig({ ...REQUIRED_SETTINGS, S3_BUCKET_URL: 'https://s3.example/media' })
    ).toThrow('S3_ACCESS_KEY_ID');
  });

  it('splits a list at commas and trims its items', () => {
    const config = parseConfig({ ...REQUIRED_SETTINGS, TRUSTED_PROXIES: '10.0.0.0/8, ::1' });

    expect(config.TRUSTED_PROXIES).toEqual(['10.0.0.0/8', '::1']);
  });

  it('accepts every setting that has a value in .env.example', () => {
    const text = readFileSync(new URL('../.env.example', import.meta.url), 'utf8');
    const examples = Object.fromEntries(
      Array.from(text.matchAll(/^# (\w+)=(.+)$/gm), (match) => match.slice(1))
    );

    const config = parseConfig({
      ...REQUIRED_SETTINGS,
      ...examples,
      S3_ACCESS_KEY_ID: 'id',
      S3_SECRET_ACCESS_KEY: 'key',
    });

    expect(Object.keys(config)).toEqual(expect.arrayContaining(Object.keys(examples)));
  });
});
