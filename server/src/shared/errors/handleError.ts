import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';

import { ApiError, type ErrorCode } from './ApiError.js';

const ERROR_CODE_BY_FRAMEWORK_STATUS: Partial<Record<number, ErrorCode>> = {
  404: 'not_found',
  413: 'payload_too_large',
  415: 'unsupported_media_type',
  429: 'rate_limited',
};

export function convertToApiError(error: FastifyError): ApiError {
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

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply
): void {
  const { statusCode, code, message, details } = convertToApiError(error);
  if (statusCode >= 500) request.log.error({ err: error }, 'Request failed');
  reply.status(statusCode).send({ code, message, ...details });
}
