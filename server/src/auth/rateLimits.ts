import { createHmac } from 'node:crypto';

import { getTableName } from 'drizzle-orm';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import type { Context } from '../context.js';
import { deriveKey } from '../shared/config/deriveKey.js';
import { rateLimits } from '../shared/database/tables/rateLimits.js';
import { ApiError } from '../shared/errors/ApiError.js';

const RATE_LIMITS = {
  authorization: { requestCount: 300, windowMinutes: 15 },
  signInByAddress: { requestCount: 50, windowMinutes: 15 },
  signInByEmail: { requestCount: 10, windowMinutes: 15 },
  accountCreation: { requestCount: 20, windowMinutes: 60 },
  passwordResetByAddress: { requestCount: 20, windowMinutes: 60 },
  passwordResetByEmail: { requestCount: 3, windowMinutes: 60 },
  purchase: { requestCount: 60, windowMinutes: 15 },
  report: { requestCount: 20, windowMinutes: 60 },
  resize: { requestCount: 30, windowMinutes: 15 },
  // Counts chunks of at most 512 KiB.
  upload: { requestCount: 600, windowMinutes: 15 },
  previewImage: { requestCount: 60, windowMinutes: 1 },
};

type RateLimitName = keyof typeof RATE_LIMITS;

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Counted for each user, or for each client address on a public route. */
    rateLimit?: RateLimitName;
  }
}

/** Returns an IPv4 address, or the /64 prefix of an IPv6 address: one subscriber has all of it. */
function getClientAddress({ ip }: FastifyRequest): string {
  if (!ipaddr.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}

function createLimiter({ config, database }: Context, name: RateLimitName): RateLimiterPostgres {
  const { requestCount, windowMinutes } = RATE_LIMITS[name];
  return new RateLimiterPostgres({
    storeClient: database.$client,
    tableName: getTableName(rateLimits),
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: requestCount * config.RATE_LIMIT_MULTIPLIER,
    duration: windowMinutes * 60,
  });
}

/** Keeps email addresses, client addresses and user ids out of the table. */
function hashSubject({ config }: Context, subject: string): string {
  return createHmac('sha256', deriveKey(config, 'rate-limit')).update(subject).digest('hex');
}

export async function resetRateLimit(
  context: Context,
  name: RateLimitName,
  subject: string
): Promise<void> {
  await createLimiter(context, name).delete(hashSubject(context, subject));
}

/** Counts one request of `subject` in PostgreSQL, and throws `rate_limited` above the limit. */
export async function consumeRateLimit(
  context: Context,
  name: RateLimitName,
  subject: string
): Promise<void> {
  try {
    await createLimiter(context, name).consume(hashSubject(context, subject));
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    throw new ApiError('rate_limited', `The ${name} rate limit is exceeded`, {
      retryAfterSeconds: Math.ceil(rejection.msBeforeNext / 1000),
    });
  }
}

/** Applies each route's `config.rateLimit`. Must be called after `registerAuthentication`. */
export function registerRateLimits(app: FastifyInstance, context: Context): void {
  app.addHook('onRequest', async (request) => {
    const { access, rateLimit } = request.routeOptions.config;
    if (!rateLimit) return;
    const subject = access === 'public' ? getClientAddress(request) : request.user.id;
    await consumeRateLimit(context, rateLimit, subject);
  });
}
