const UNREACHABLE_CODES = [
  'ECONNREFUSED',
  'ENOTFOUND',
  'EAI_AGAIN',
  'EHOSTUNREACH',
  'ETIMEDOUT',
  'ENOENT',
];
const REJECTED_LOGIN_CODES = ['28000', '28P01'];
const INSUFFICIENT_PRIVILEGE_CODE = '42501';
const URL_FORMAT = 'postgres://USER:PASSWORD@HOST:PORT/brickorbit_dev';

/** Returns one line that says what to do, or null when `error` is not a setup problem. */
export function getDatabaseAdvice(
  { code = '', message }: NodeJS.ErrnoException,
  databaseUrl: string
): string | null {
  const { host, username } = new URL(databaseUrl);
  // pg gives no code to a connection timeout or to a missing password.
  if (UNREACHABLE_CODES.includes(code) || message === 'timeout expired') {
    return `PostgreSQL does not answer at ${host}. Start it, or set DATABASE_URL=${URL_FORMAT}`;
  }
  if (REJECTED_LOGIN_CODES.includes(code) || message.startsWith('SASL')) {
    return `PostgreSQL at ${host} rejected the login of "${username}". Set DATABASE_URL=${URL_FORMAT}`;
  }
  if (code === INSUFFICIENT_PRIVILEGE_CODE) {
    return `PostgreSQL role "${username}" may not create databases. Grant it CREATEDB, or set DATABASE_URL=${URL_FORMAT}`;
  }
  return null;
}
