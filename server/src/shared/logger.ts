import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { type DestinationStream, type LevelWithSilent, type Logger, pino } from 'pino';

/** Logs the route pattern, because paths and query strings hold link tokens and media grants. */
function serializeRequest(request: FastifyRequest): object {
  return { method: request.method, route: request.routeOptions.url };
}

/** Drops query parameters and row values, which Drizzle and pg attach to their errors. */
function serializeError(error: unknown): object {
  if (error instanceof DrizzleQueryError)
    return { ...serializeError(error.cause), query: error.query };
  if (!(error instanceof Error)) return { message: String(error) };
  const { name, message, code, stack, cause }: NodeJS.ErrnoException = error;
  return {
    type: name,
    message,
    code,
    stack,
    cause: cause instanceof Error ? serializeError(cause) : undefined,
  };
}

export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { req: serializeRequest, err: serializeError } }, destination);
}
