import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';

import { ApiError, type ErrorCode } from './ApiError.js';

const ERROR_CODE_BY_FRAMEWORK_STATUS: Partial<Record<number, ErrorCode>> = {
  404: 'not_found',
  413: 'payload_too_large',
  415: 'unsupported_media_type',
  429: 'rate_limited',
};

function convertToApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) return error;
  const { statusCode = 500, message } = error;
  if (hasZodFastifySchemaValidationErrors(error)) {
    const fields = Object.fromEntries(
      error.validation.map((issue) => [issue.instancePath.slice(1), issue.message ?? 'invalid'])
    );
    return new ApiError('invalid_request', message, { fields });
  }
  if (statusCode < 500)
    return new ApiError(ERROR_CODE_BY_FRAMEWORK_STATUS[statusCode] ?? 'invalid_request', message);
  return new ApiError('internal_error', 'Internal server error');
}

/** Sets the status and headers of the reply to `error`, and logs a server error. */
export function prepareErrorReply(error: FastifyError, reply: FastifyReply): ApiError {
  const apiError = convertToApiError(error);
  const { statusCode, details } = apiError;
  if (statusCode >= 500) reply.log.error({ err: error }, 'Request failed');
  if (details.retryAfterSeconds) reply.header('retry-after', details.retryAfterSeconds);
  reply.status(statusCode);
  return apiError;
}

export function handleError(
  error: FastifyError,
  _request: FastifyRequest,
  reply: FastifyReply
): void {
  const { code, message, details } = prepareErrorReply(error, reply);
  reply.send({ code, message, ...details });
}
