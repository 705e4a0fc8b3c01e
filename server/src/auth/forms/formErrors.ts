import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';

import { ApiError } from '../../shared/errors/ApiError.js';
import { prepareErrorReply } from '../../shared/errors/handleError.js';

const submittedEmailSchema = z.object({ email: z.string() });

/** `text` is shown to the user beside `field`. */
export function createFieldError(field: 'email' | 'password', text: string): ApiError {
  return new ApiError('invalid_request', `${field} is rejected`, { fields: { [field]: text } });
}

/** Renders `template` again with the errors and the submitted email. A password is never echoed. */
export function createFormErrorHandler(
  template: string
): (error: FastifyError, request: FastifyRequest, reply: FastifyReply) => Promise<string> {
  return (error, request, reply) => {
    const { code, details } = prepareErrorReply(error, reply);
    return reply.viewAsync(template, {
      ...submittedEmailSchema.safeParse(request.body).data,
      error: { code, ...details },
    });
  };
}
